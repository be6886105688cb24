import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { useCategoryOptions } from '@/components/ledger/useCategoryOptions';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Footnote } from '@/components/ui/Section';
import { SelectRow } from '@/components/ui/SelectRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Category } from '@/domain/ledger/categories';
import { useAction } from '@/hooks/useAction';
import { useCategoryName } from '@/hooks/useLedger';
import { useStores } from '@/hooks/useStores';
import { deleteCategory } from '@/stores/ledger/categoryActions';

interface DeleteCategorySheetProps {
  category: Category;
  onClose: () => void;
}

export function DeleteCategorySheet({ category, onClose }: DeleteCategorySheetProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const getCategoryName = useCategoryName();
  const { run, isRunning } = useAction();
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const options = [
    { value: null, label: t('uncategorized'), ...getCategoryAppearance(undefined) },
    ...useCategoryOptions(category.kind).filter(({ value }) => value !== category.id),
  ];

  async function deleteAndClose(): Promise<void> {
    await deleteCategory(stores, category, replacementId);
    onClose();
  }

  return (
    <Sheet
      title={t('common:delete.title', { name: getCategoryName(category.id) })}
      onClose={onClose}
    >
      <Footnote>{t('categories.deleteMessage')}</Footnote>
      <RowGroup>
        <SelectRow
          title={t('categories.moveTo')}
          options={options}
          value={replacementId}
          onChange={setReplacementId}
        />
      </RowGroup>
      <Button
        label={t('common:actions.delete')}
        variant="destructive"
        isBusy={isRunning}
        onPress={() => void run(deleteAndClose)}
      />
    </Sheet>
  );
}
