import { useState } from 'react';
import type { ReminderTarget } from '@/domain/reminders/reminder';
import { toReminderFormValues, type ReminderFormValues } from '@/domain/reminders/reminderForm';
import { useStores } from '@/hooks/useStores';
import { getReminderSettings } from '@/stores/reminders/reminderActions';

/** Returns the initial value of a form's `reminder` field, for a new or an existing item. */
export function useReminderDefaults(target: ReminderTarget): ReminderFormValues {
  const stores = useStores();
  const [defaults] = useState(() => toReminderFormValues(getReminderSettings(stores, target)));
  return defaults;
}
