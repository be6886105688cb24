import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import type { ReminderFormValues } from '@/domain/reminders/reminderForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ZodForm } from '@/hooks/useZodForm';
import { ReminderControls } from './ReminderControls';

interface ReminderFieldsProps<Input extends { reminder: ReminderFormValues }, Output> {
  form: ZodForm<Input, Output>;
  target: ReminderTarget;
}

/** The reminder section of an item's form, whose schema has `reminder: reminderField`. */
export function ReminderFields<Input extends { reminder: ReminderFormValues }, Output>({
  form,
  target,
}: ReminderFieldsProps<Input, Output>): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  return (
    <Section title={t('title')}>
      <FormProvider {...form}>
        <ReminderControls
          target={target}
          onOpenPlans={() => navigation.navigate('Plans', { reachedLimit: 'reminders' })}
        />
      </FormProvider>
    </Section>
  );
}
