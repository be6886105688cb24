import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '@/components/form/FormSheet';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import { reminderField } from '@/domain/reminders/reminderForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { useZodForm } from '@/hooks/useZodForm';
import { updateReminder } from '@/stores/reminders/reminderActions';
import { ReminderControls } from './ReminderControls';
import { useReminder } from './useReminderAccess';
import { useReminderDefaults } from './useReminderDefaults';

const formSchema = z.object({ reminder: reminderField });

interface ReminderSheetProps {
  title: string;
  target: ReminderTarget;
  onClose: () => void;
}

export function ReminderSheet({ title, target, onClose }: ReminderSheetProps): ReactElement {
  const stores = useStores();
  const navigation = useAppNavigation();
  const enabled = useReminder(target.targetId)?.enabled ?? false;
  const form = useZodForm(formSchema, { reminder: { ...useReminderDefaults(target), enabled } });

  function openPlans(): void {
    onClose();
    navigation.navigate('Plans', { reachedLimit: 'reminders' });
  }

  return (
    <FormSheet
      title={title}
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
