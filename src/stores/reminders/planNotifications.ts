import { createLink } from '@/constants/links';
import { toLocalInstant } from '@/domain/dates';
import { planNotificationQueue } from '@/domain/reminders/notificationQueue';
import { REMINDER_HOUR } from '@/domain/reminders/reminder';
import { isManualPayment } from '@/domain/reminders/reminderEvents';
import type { ReminderDay } from '@/domain/reminders/reminderPlan';
import { getFormatter } from '@/i18n/formatter';
import type { NotificationBody, ScheduledNotification } from '@/services/push';
import type { Stores } from '@/stores/createStores';
import { getDueItemLink } from '@/stores/schedule/dueItemLink';
import { describeEvent } from './describeEvent';
import { getReminderEvents } from './getReminderEvents';
import { hasPushReminder } from './reminderUsage';

/** What an expanded notification shows without being cut off. */
const MAX_LISTED_EVENTS = 4;

function createDayBody(stores: Stores, { date, events }: ReminderDay): NotificationBody {
  const context = { i18n: stores.i18n, format: getFormatter(stores.settings.getState()) };
  const [event] = events;
  if (event && events.length === 1) {
    return {
      channel: 'reminders',
      title: event.entry.name,
      text: describeEvent(context, event, date),
      url:
        event.kind === 'expiry'
          ? createLink('RewardDetail', event.entry.targetId)
          : getDueItemLink(event.entry),
      ...(isManualPayment(event) && { dueItemId: event.entry.id }),
    };
  }

  const { t } = stores.i18n;
  const lines = events
    .slice(0, MAX_LISTED_EVENTS)
    .map((listed) => `${listed.entry.name}: ${describeEvent(context, listed, date)}`);
  if (events.length > lines.length) {
    lines.push(t('reminders:notification.more', { number: events.length - lines.length }));
  }
  return {
    channel: 'reminders',
    title: t('reminders:notification.groupTitle', { count: events.length }),
    text: lines.join('\n'),
    url: createLink('Calendar'),
  };
}

/** Returns the notifications from today on, in the device's time zone. A date keeps its id. */
export function planNotifications(stores: Stores): ScheduledNotification[] {
  if (!hasPushReminder(stores)) return [];
  const { t } = stores.i18n;
  const { today } = stores.today.getState();
  const { days, refreshDate } = planNotificationQueue(getReminderEvents(stores), today);
  return [
    ...days.map((day) => ({
      id: `reminder-${day.date}`,
      when: toLocalInstant(day.date, REMINDER_HOUR),
      body: createDayBody(stores, day),
    })),
    {
      id: 'reminder-refresh',
      when: toLocalInstant(refreshDate, REMINDER_HOUR),
      body: {
        channel: 'reminders',
        title: t('reminders:notification.refreshTitle'),
        text: t('reminders:notification.refreshText'),
        url: createLink('Reminders'),
      },
    },
  ];
}
