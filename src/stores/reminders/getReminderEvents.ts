import { listReminderEvents, type ReminderEvent } from '@/domain/reminders/reminderEvents';
import { getEventRange } from '@/domain/reminders/reminderPlan';
import type { Stores } from '@/stores/createStores';
import { collectSchedule } from '@/stores/schedule/schedule';
import { getScheduleSources, memoizeBySources } from '@/stores/schedule/scheduleSources';

/** Notifications, email rows and the Reminders screen share one schedule. */
export const getReminderSchedule = memoizeBySources((sources) =>
  collectSchedule(sources, getEventRange(sources.today)),
);

export function getReminderEvents(stores: Stores): ReminderEvent[] {
  const sources = getScheduleSources(stores);
  const { remindersByTargetId } = stores.reminders.getState();
  return listReminderEvents(getReminderSchedule(sources), remindersByTargetId, sources.today);
}
