import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface ChipsFieldProps<Value> {
  /** The path of an array in the surrounding `FormProvider`. */
  name: string;
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
}

/** Selects any of `options`, and keeps the selection in their order. */
export function ChipsField<Value extends string | number>({
  name,
  label,
  hint,
  options,
}: ChipsFieldProps<Value>): ReactElement {
  const { field, fieldState } = useController({ name });
  const selection: Value[] = field.value;

  function toggleValue(toggledValue: Value): void {
    const values = options.map((option) => option.value);
    field.onChange(
      values.filter((value) => selection.includes(value) !== (value === toggledValue)),
    );
  }

  return (
    <FieldFrame error={fieldState.error} hint={hint}>
      <View role="group" aria-label={label} style={styles.field}>
        <Text aria-hidden weight="medium">
          {label}
        </Text>
        <View style={styles.chips}>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              selectionRole="checkbox"
              isSelected={selection.includes(option.value)}
              onPress={() => toggleValue(option.value)}
            />
          ))}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, padding: 14, paddingBottom: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
