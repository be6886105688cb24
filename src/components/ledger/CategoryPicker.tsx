import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { CategoryKind } from '@/domain/ledger/categories';
import { useCategoryOptions } from './useCategoryOptions';

interface CategoryPickerProps {
  kind: CategoryKind;
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Shows every category at once, so that choosing takes one tap. A second tap clears the choice. */
export function CategoryPicker({ kind, value, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation('ledger');
  const options = useCategoryOptions(kind);
  return (
    <View role="radiogroup" aria-label={t('entry.category')} style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          iconColor={option.iconColor}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
