import { DAYS_PER_WEEK, isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import { sumBy, type Currency, type MinorUnits } from '@/domain/money';
import type { CalendarDay } from './calendarDays';

export interface PeriodTotals {
  /** `outstandingTotal` plus `paidTotal`. */
  dueTotal: MinorUnits;
  outstandingTotal: MinorUnits;
  paidTotal: MinorUnits;
  missingCurrencies: Currency[];
}

export type DayTotal = Pick<CalendarDay, 'date' | 'outstandingTotal'>;

export interface WeekTotal extends DateRange {
  total: MinorUnits;
}

/** Adds the rounded day totals, so that a period always equals the sum of the days on screen. */
export function sumDays(days: readonly CalendarDay[]): PeriodTotals {
  const outstandingTotal = sumBy(days, (day) => day.outstandingTotal);
  const paidTotal = sumBy(days, (day) => day.paidTotal);
  return {
    dueTotal: outstandingTotal + paidTotal,
    outstandingTotal,
    paidTotal,
    missingCurrencies: [...new Set(days.flatMap((day) => day.missingCurrencies))],
  };
}

/** Returns the earliest entry with the largest positive value, or `null`. */
function findLargest<Entry>(
  entries: readonly Entry[],
  getValue: (entry: Entry) => number,
): Entry | null {
  const largestValue = Math.max(0, ...entries.map(getValue));
  return entries.find((entry) => largestValue > 0 && getValue(entry) === largestValue) ?? null;
}

export function findBusiestDay(days: readonly CalendarDay[]): CalendarDay | null {
  return findLargest(days, (day) => day.outstandingTotal);
}

/** Prefers `chosenDate`, then today, then the day with the most due, which no payment changes. */
export function findSelectedDay(
  days: readonly CalendarDay[],
  chosenDate: IsoDate | null,
  today: IsoDate,
): CalendarDay | undefined {
  return (
    days.find((day) => day.date === chosenDate) ??
    days.find((day) => day.date === today) ??
    findLargest(days, (day) => day.outstandingTotal + day.paidTotal) ??
    days[0]
  );
}

/** Returns the outstanding total of the seven days that start on each of the consecutive `days`. */
export function listWeekTotals(days: readonly DayTotal[]): WeekTotal[] {
  return days.map((firstDay, index) => {
    const weekDays = days.slice(index, index + DAYS_PER_WEEK);
    return {
      startDate: firstDay.date,
      endDate: (weekDays.at(-1) ?? firstDay).date,
      total: sumBy(weekDays, (day) => day.outstandingTotal),
    };
  });
}

/** A week is any seven days that start with a payment: a Saturday and a Monday hurt together. */
export function findBusiestWeek(days: readonly DayTotal[]): WeekTotal | null {
  const weeks = listWeekTotals(days).filter((_, index) => days[index]?.outstandingTotal !== 0);
  return findLargest(weeks, (week) => week.total);
}

/** Returns the card with the largest remainder in `week`. */
export function findLargestCardId(
  days: readonly CalendarDay[],
  week: DateRange,
): string | undefined {
  const cardItems = days
    .filter(({ date }) => isDateInRange(date, week))
    .flatMap(({ dueItems }) => dueItems.filter(({ kind }) => kind === 'card'));
  return findLargest(cardItems, (item) => item.remainingAmount)?.targetId;
}
