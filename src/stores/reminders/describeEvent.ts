import { countDaysBetween, type IsoDate } from '@/domain/dates';
import {
  getAmountDue,
  getQuotedDate,
  type ReminderEvent,
} from '@/domain/reminders/reminderEvents';
import { getFormatter } from '@/i18n/formatter';
import type { CoreStores } from '@/stores/createStores';

type TextStores = Pick<CoreStores, 'i18n' | 'settings'>;

function describeDate({ i18n, settings }: TextStores, date: IsoDate, fireDate: IsoDate): string {
  const dayCount = countDaysBetween(fireDate, date);
  if (dayCount === 0) return i18n.t('reminders:when.today');
  if (dayCount === 1) return i18n.t('reminders:when.tomorrow');
  const format = getFormatter(settings.getState());
  return i18n.t('reminders:when.date', { date: format.shortWeekdayDate(date) });
}

function describeSubject(stores: TextStores, event: ReminderEvent, fireDate: IsoDate): string {
  const { t } = stores.i18n;
  const format = getFormatter(stores.settings.getState());
  const when = describeDate(stores, getQuotedDate(event, fireDate), fireDate);
  if (event.kind === 'expiry') {
    return t('reminders:events.expiry', { points: format.number(event.entry.amount), when });
  }

  const { kind, entry } = event;
  const amount = format.amount(getAmountDue(entry), entry.currency);
  if (fireDate > event.date) {
    return t('reminders:events.overdue', { amount, date: format.monthDay(event.date) });
  }
  if (kind !== 'payment') return t(`reminders:events.${kind}`, { amount, when });
  if (entry.kind === 'subscription') return t('reminders:events.renewal', { amount, when });
  const text = t(`reminders:events.${entry.isEstimate ? 'estimate' : 'payment'}`, { amount, when });
  return entry.isAutopay ? `${text} · ${t('reminders:events.autopay')}` : text;
}

/** Returns what a reminder says on `fireDate`, such as `$1,250.00 due tomorrow`. */
export function describeEvent(stores: TextStores, event: ReminderEvent, fireDate: IsoDate): string {
  const text = describeSubject(stores, event, fireDate);
  if (getQuotedDate(event, fireDate) === event.date) return text;
  const date = getFormatter(stores.settings.getState()).shortWeekdayDate(event.date);
  return `${text} · ${stores.i18n.t('reminders:events.shifted', { date })}`;
}
