import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option, OptionValue } from '@/components/ui/OptionSheet';
import { SelectRow } from '@/components/ui/SelectRow';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface SelectFieldProps<Input extends FieldValues, Output, Value> extends FieldProps<
  Input,
  Output,
  OptionValue
> {
  options: readonly Option<Value>[];
  isDisabled?: boolean;
  /** Called after the form has taken the new value. */
  onChange?: (value: Value) => void;
}

export function SelectField<Input extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  label,
  hint,
  onChange,
  ...rowProps
}: SelectFieldProps<Input, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame error={fieldState.error} hint={hint}>
      <SelectRow {...rowProps} title={label} value={field.value} onChange={handleChange} />
    </FieldFrame>
  );
}
