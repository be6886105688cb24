import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/FormSheet';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import { reminderField } from '@/domain/reminders/reminderForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { updateReminder } from '@/stores/reminders/reminderActions';
import { ReminderControls } from './ReminderControls';
import { useReminderDefaults } from './useReminderDefaults';

const formSchema = z.object({ reminder: reminderField });

interface ReminderSheetProps {
  target: ReminderTarget;
  onClose: () => void;
}

export function ReminderSheet({ target, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation('reminders');
  const stores = useStores();
  const navigation = useAppNavigation();
  const form = useZodForm(formSchema, { reminder: useReminderDefaults(target) });

  function openPlans(): void {
    onClose();
    navigation.navigate('Plans', { reachedLimit: 'reminders' });
  }

  return (
    <FormSheet
      title={t('title')}
      form={form}
      onSubmit={({ reminder }) => updateReminder(stores, target, reminder)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ReminderControls target={target} onOpenPlans={openPlans} />
      </FormProvider>
    </FormSheet>
  );
}
