import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackScreen, type HeaderScreenProps } from '@/components/ui/HeaderScreens';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ZodForm } from '@/hooks/useZodForm';

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<
  HeaderScreenProps,
  'footer'
> {
  form: ZodForm<Input, Output>;
  onSubmit: (values: Output) => Promise<unknown>;
  submitLabel?: string;
  /** Replaces going back after a successful submit. */
  onSubmitted?: () => void;
}

/** A form with a Save button above the keyboard. It saves once, and asks before discarding edits. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  onSubmitted,
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run, isRunning } = useAction();
  const { isDirty } = useFormState({ control: form.control });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSubmitted, ({ data }) => setBlockedAction(data.action));

  // Leaving waits for the render that lifts the guard above.
  const leaveScreen = useEffectEvent(() => (onSubmitted ?? navigation.goBack)());
  useEffect(() => {
    if (isSubmitted) leaveScreen();
  }, [isSubmitted]);

  const submitForm = form.handleSubmit(async (values) => {
    await onSubmit(values);
    setIsSubmitted(true);
  });

  const footer = (
    <Button
      label={submitLabel ?? t('actions.save')}
      isBusy={isRunning || isSubmitted}
      onPress={() => void run(submitForm)}
    />
  );

  return (
    <StackScreen {...screenProps} footer={footer}>
      {children}
      {blockedAction && (
        <ConfirmSheet
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </StackScreen>
  );
}
