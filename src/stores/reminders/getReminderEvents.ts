import { listReminderEvents, type ReminderEvent } from '@/domain/reminders/reminderEvents';
import { getEventRange } from '@/domain/reminders/reminderPlan';
import type { Stores } from '@/stores/createStores';
import { getSchedule } from '@/stores/schedule/getSchedule';

export function getReminderEvents(stores: Stores): ReminderEvent[] {
  const { today } = stores.today.getState();
  const { remindersByTargetId } = stores.reminders.getState();
  if (remindersByTargetId.size === 0) return [];
  return listReminderEvents(getSchedule(stores, getEventRange(today)), remindersByTargetId, today);
}
