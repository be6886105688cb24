import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import type { ZodForm } from '@/hooks/useZodForm';

interface FormSheetProps<Input extends FieldValues, Output> extends Omit<SheetProps, 'footer'> {
  form: ZodForm<Input, Output>;
  onSubmit: (values: Output) => Promise<unknown>;
  submitLabel?: string;
}

/** A short form in a sheet. It saves once, and closes after a successful submit. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  ...sheetProps
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning } = useAction();

  const submitForm = form.handleSubmit(async (values) => {
    await onSubmit(values);
    sheetProps.onClose();
  });

  const footer = (
    <Button
      label={submitLabel ?? t('actions.save')}
      isBusy={isRunning}
      onPress={() => void run(submitForm)}
    />
  );

  return <Sheet {...sheetProps} footer={footer} />;
}
