import { AMOUNT_MASK } from '@duemap/contracts';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { SPACING } from '@/constants/theme';
import type { Currency } from '@/domain/money';
import { useFormat, useSetting } from '@/hooks/useStores';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface TextFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output, string>, Omit<TextInputProps, 'value' | 'ref'> {
  /** Says so while the field is empty, in place of the placeholder and the unit. */
  isOptional?: boolean;
  /** A unit after the value, such as `%`. */
  unit?: string;
  /** Masks the value until the field has the focus. */
  isMasked?: boolean;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional = false,
  unit,
  placeholder,
  isMasked = false,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const showsUnit = unit !== undefined && !(isOptional && value === '');
  const labelColor = isFocused ? 'accent' : 'text';

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <FieldFrame error={fieldState.error} hint={hint}>
      <View style={styles.row}>
        <Text aria-hidden weight="medium" color={labelColor} style={styles.label}>
          {label}
        </Text>
        <TextInput
          enterKeyHint="done"
          {...inputProps}
          ref={ref}
          aria-label={label}
          align="end"
          placeholder={isOptional ? t('fields.optional') : placeholder}
          value={isMasked && !isFocused && value !== '' ? AMOUNT_MASK : value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
        />
        {showsUnit && <Text color="textSecondary">{unit}</Text>}
      </View>
    </FieldFrame>
  );
}

interface AmountFieldProps<Input extends FieldValues, Output> extends TextFieldProps<
  Input,
  Output
> {
  currency: Currency;
}

export function AmountField<Input extends FieldValues, Output>({
  currency,
  ...props
}: AmountFieldProps<Input, Output>): ReactElement {
  const format = useFormat();
  const privacyMode = useSetting('privacyMode');
  return (
    <TextField
      inputMode="decimal"
      placeholder={format.amountInput(0)}
      unit={currency}
      isMasked={privacyMode}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
  input: { minWidth: '30%' },
  label: { flexShrink: 1, maxWidth: '55%', marginEnd: 6, paddingVertical: SPACING.sm },
});
