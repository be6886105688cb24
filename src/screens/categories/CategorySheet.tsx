import Circle from 'lucide-react-native/icons/circle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { CATEGORY_ICONS } from '@/components/ledger/categoryAppearance';
import { useCategoryOptions } from '@/components/ledger/useCategoryOptions';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { getItemColor, ITEM_COLORS } from '@/constants/theme';
import { CATEGORY_ICON_NAMES, type Category, type CategoryKind } from '@/domain/ledger/categories';
import { createCategorySchema } from '@/domain/ledger/categoryForm';
import { useFormId } from '@/hooks/useFormId';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useCategoryName } from '@/hooks/useLedger';
import { useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { saveCategory } from '@/stores/ledger/categoryActions';
import { TileGrid } from './TileGrid';

interface CategorySheetProps {
  kind: CategoryKind;
  category: Category | undefined;
  onDelete: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({
  kind,
  category,
  onDelete,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const stores = useStores();
  const isNarrow = useIsNarrow();
  const getCategoryName = useCategoryName();
  const id = useFormId(category?.id);
  const siblings = useCategoryOptions(kind).filter(({ value }) => value !== id);
  const form = useZodForm(createCategorySchema(siblings.map(({ label }) => label)), {
    name: category ? getCategoryName(category.id) : '',
    icon: category?.icon ?? 'shapes',
    colorIndex: category?.colorIndex ?? siblings.length % ITEM_COLORS.length,
  });
  const { control, setValue } = form;
  const [icon, colorIndex] = useWatch({ control, name: ['icon', 'colorIndex'] });
  const color = getItemColor(colorIndex);

  return (
    <FormSheet
      title={t(category ? 'categories.edit' : 'categories.new')}
      form={form}
      onSubmit={(values) => saveCategory(stores, { ...values, id, kind })}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('common:fields.name')}
          placeholder={t('categories.namePlaceholder')}
        />
      </RowGroup>
      <TileGrid
        label={t('categories.color')}
        values={ITEM_COLORS}
        value={color}
        // Seven touch targets do not fit in one narrow row, and the last would wrap alone.
        tileWidth={isNarrow ? '25%' : undefined}
        onChange={(name) => setValue('colorIndex', ITEM_COLORS.indexOf(name))}
        getTileLabel={(name) => t(`categories.colors.${name}`)}
        renderTile={(name) => <Icon icon={Circle} color={name} size={26} isFilled />}
      />
      <TileGrid
        label={t('categories.icon')}
        values={CATEGORY_ICON_NAMES}
        value={icon}
        onChange={(value) => setValue('icon', value)}
        getTileLabel={(name) => t(`categories.icons.${name}`)}
        renderTile={(name) => (
          <Icon icon={CATEGORY_ICONS[name]} color={name === icon ? color : 'textSecondary'} />
        )}
      />
      {category && siblings.length > 0 && (
        <Button
          label={t('categories.delete')}
          icon={Trash}
          variant="destructive"
          onPress={() => onDelete(category)}
        />
      )}
    </FormSheet>
  );
}
