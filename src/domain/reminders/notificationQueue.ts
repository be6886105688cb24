import type { IsoDate } from '@/domain/dates';
import type { ReminderEvent } from './reminderEvents';
import { getPlanEndDate, planReminderDays, usesChannel, type ReminderDay } from './reminderPlan';

/** iOS keeps 64 pending notifications per app and drops the rest. */
const MAX_PENDING_NOTIFICATIONS = 60;

export const MAX_QUEUED_DAYS = MAX_PENDING_NOTIFICATIONS - 1;

interface NotificationQueue {
  /** One notification each. */
  days: ReminderDay[];
  /** The date of the last notification, which asks the user to open the app. */
  refreshDate: IsoDate;
}

/** The last notification takes the place of the first day that does not fit. */
export function planNotificationQueue(
  events: readonly ReminderEvent[],
  today: IsoDate,
): NotificationQueue {
  const endDate = getPlanEndDate(today);
  const pushEvents = events.filter((event) => usesChannel(event, 'push'));
  const days = planReminderDays(pushEvents, { startDate: today, endDate });
  return {
    days: days.slice(0, MAX_QUEUED_DAYS),
    refreshDate: days[MAX_QUEUED_DAYS]?.date ?? endDate,
  };
}
