import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateSheet, type DateSheetProps } from '@/components/ui/DateSheet';
import { Row } from '@/components/ui/Row';
import type { IsoDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useStores';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output, IsoDate | null>,
    Pick<DateSheetProps, 'minDate' | 'maxDate' | 'isOptional'> {}

export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...sheetProps
}: DateFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: IsoDate | null = field.value;
  const emptyLabel = t(sheetProps.isOptional ? 'fields.optional' : 'fields.choose');

  return (
    <FieldFrame error={fieldState.error} hint={hint}>
      <Row
        title={label}
        value={date ? format.date(date) : emptyLabel}
        showsChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          {...sheetProps}
          title={label}
          value={date}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
