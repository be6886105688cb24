import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output, boolean>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} isOn={field.value} onChange={field.onChange} />;
}
