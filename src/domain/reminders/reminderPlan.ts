import { groupBy } from '@/domain/collections';
import {
  addDays,
  addMonths,
  compareDates,
  fromEpochDay,
  getMonthRange,
  getYearMonth,
  MONTHS_PER_YEAR,
  toEpochDay,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { MAX_SHIFT_DAYS } from '@/domain/dueDates/dueDate';
import { REMINDER_OFFSETS, type ReminderChannel } from './reminder';
import { isManualPayment, type ReminderEvent } from './reminderEvents';

/** An unpaid item with no later cycle stops repeating this long after its date. */
const MAX_OVERDUE_DAYS = 90;

const LOOKAHEAD_DAYS = Math.max(...REMINDER_OFFSETS) + MAX_SHIFT_DAYS;

/** Everything that fires at 09:00 on one date, with at most one event per item. */
export interface ReminderDay {
  date: IsoDate;
  events: ReminderEvent[];
}

/** Returns the last date that is planned. It moves once a month, so that plans rarely change. */
export function getPlanEndDate(today: IsoDate): IsoDate {
  return getMonthRange(addMonths(getYearMonth(today), MONTHS_PER_YEAR)).endDate;
}

/** Returns the due dates whose reminders can fire from `today` to the end of the plan. */
export function getEventRange(today: IsoDate): DateRange {
  return {
    startDate: addDays(today, -MAX_OVERDUE_DAYS),
    endDate: addDays(getPlanEndDate(today), LOOKAHEAD_DAYS),
  };
}

/** Demo items use no channel. */
export function usesChannel({ reminder, entry }: ReminderEvent, channel: ReminderChannel): boolean {
  return !entry.isDemo && reminder.channels.includes(channel);
}

function getFirstFireDay({ nominalDate, reminder }: ReminderEvent): number {
  return toEpochDay(nominalDate) - Math.max(...reminder.offsetDays);
}

/** Returns epoch days. A repeat runs from the first offset until `nextEvent` takes over. */
function listFireDays(event: ReminderEvent, nextEvent: ReminderEvent | undefined): number[] {
  const { offsetDays, repeatEveryDays } = event.reminder;
  const nominalDay = toEpochDay(event.nominalDate);
  const fireDays = offsetDays.map((offset) => nominalDay - offset);
  if (repeatEveryDays === null) return fireDays;

  const lastDay = Math.min(
    toEpochDay(event.date) + (isManualPayment(event) ? MAX_OVERDUE_DAYS : 0),
    nextEvent ? getFirstFireDay(nextEvent) - 1 : Infinity,
  );
  for (let day = getFirstFireDay(event); day <= lastDay; day += repeatEveryDays) fireDays.push(day);
  return fireDays;
}

/** Returns the days in `range` on which something fires, soonest first. */
export function planReminderDays(
  events: readonly ReminderEvent[],
  range: DateRange,
): ReminderDay[] {
  const startDay = toEpochDay(range.startDate);
  const endDay = toEpochDay(range.endDate);
  const eventsByDay = new Map<number, ReminderEvent[]>();

  for (const [targetId, targetEvents] of groupBy(events, (event) => event.entry.targetId)) {
    targetEvents.sort((left, right) => compareDates(left.date, right.date));
    targetEvents.forEach((event, index) => {
      for (const day of listFireDays(event, targetEvents[index + 1])) {
        if (day < startDay || day > endDay) continue;
        const dayEvents = eventsByDay.get(day) ?? [];
        if (dayEvents.at(-1)?.entry.targetId !== targetId) dayEvents.push(event);
        eventsByDay.set(day, dayEvents);
      }
    });
  }

  return [...eventsByDay]
    .sort(([leftDay], [rightDay]) => leftDay - rightDay)
    .map(([day, dayEvents]) => ({
      date: fromEpochDay(day),
      events: dayEvents.sort((left, right) => compareDates(left.date, right.date)),
    }));
}
