import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import { StackScreen } from '@/components/ui/HeaderScreens';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CATEGORY_KINDS, type Category, type CategoryKind } from '@/domain/ledger/categories';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { CategorySheet } from './CategorySheet';
import { DeleteCategorySheet } from './DeleteCategorySheet';

type OpenSheet = { task: 'edit'; category?: Category } | { task: 'delete'; category: Category };

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('ledger');
  const getCategoryName = useCategoryName();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const categories = useLedger().categories.filter((category) => category.kind === kind);

  return (
    <StackScreen
      title={t('categories.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('categories.new')}
          onPress={() => setSheet({ task: 'edit' })}
        />
      }
    >
      <SegmentedControl
        label={t('entry.kind')}
        options={CATEGORY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <RowGroup>
        {categories.map((category) => (
          <Row
            key={category.id}
            {...getCategoryAppearance(category)}
            title={getCategoryName(category.id)}
            showsChevron
            onPress={() => setSheet({ task: 'edit', category })}
          />
        ))}
      </RowGroup>
      {sheet?.task === 'edit' && (
        <CategorySheet
          kind={kind}
          category={sheet.category}
          onDelete={(category) => setSheet({ task: 'delete', category })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.task === 'delete' && (
        <DeleteCategorySheet category={sheet.category} onClose={() => setSheet(null)} />
      )}
    </StackScreen>
  );
}
