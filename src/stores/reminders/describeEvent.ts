import type { i18n as I18n } from 'i18next';
import { getListedAmount } from '@/domain/calendar/dueAmounts';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { getQuotedDate, type ReminderEvent } from '@/domain/reminders/reminderEvents';
import type { Formatter } from '@/i18n/formatter';

interface TextContext {
  i18n: I18n;
  format: Formatter;
  /** For a list that is read before `fireDate`, where "today" and "overdue" would mislead. */
  isPreview?: boolean;
}

function describeDate(
  { i18n, format, isPreview }: TextContext,
  date: IsoDate,
  fireDate: IsoDate,
): string {
  const dayCount = countDaysBetween(fireDate, date);
  if (!isPreview && dayCount === 0) return i18n.t('reminders:when.today');
  if (!isPreview && dayCount === 1) return i18n.t('reminders:when.tomorrow');
  return i18n.t('reminders:when.date', { date: format.shortWeekdayDate(date) });
}

function describeSubject(context: TextContext, event: ReminderEvent, fireDate: IsoDate): string {
  const {
    i18n: { t },
    format,
  } = context;
  const when = describeDate(context, getQuotedDate(event, fireDate), fireDate);
  if (event.kind === 'expiry') {
    return t('reminders:events.expiry', { points: format.number(event.entry.amount), when });
  }

  const { kind, entry } = event;
  const amount = format.amount(getListedAmount(entry, 'full'), entry.currency);
  if (fireDate > event.date) {
    const key = context.isPreview ? 'ifUnpaid' : 'overdue';
    return t(`reminders:events.${key}`, { amount, date: format.monthDay(event.date) });
  }
  if (kind !== 'payment') return t(`reminders:events.${kind}`, { amount, when });
  if (entry.kind === 'subscription') return t('reminders:events.renewal', { amount, when });
  const text = t(`reminders:events.${entry.isEstimate ? 'estimate' : 'payment'}`, { amount, when });
  return entry.isAutopay ? `${text} · ${t('reminders:events.autopay')}` : text;
}

/** Returns what a reminder says on `fireDate`, such as `$1,250.00 due tomorrow`. */
export function describeEvent(
  context: TextContext,
  event: ReminderEvent,
  fireDate: IsoDate,
): string {
  const text = describeSubject(context, event, fireDate);
  if (getQuotedDate(event, fireDate) === event.date) return text;
  const date = context.format.shortWeekdayDate(event.date);
  return `${text} · ${context.i18n.t('reminders:events.shifted', { date })}`;
}
