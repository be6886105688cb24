import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getClampedDate,
  getYearMonth,
  type DateRange,
  type IsoDate,
} from './dates';

/** A repeating date. Monthly rules keep `anchorDay` after a short month: Jan 31, Feb 28, Mar 31. */
export type Recurrence =
  | { startDate: IsoDate; everyDays: number }
  | { startDate: IsoDate; everyMonths: number; anchorDay: number };

/** Returns the date of the occurrence at zero-based `index`. */
export function getOccurrenceDate(recurrence: Recurrence, index: number): IsoDate {
  if ('everyDays' in recurrence) return addDays(recurrence.startDate, index * recurrence.everyDays);
  const yearMonth = addMonths(getYearMonth(recurrence.startDate), index * recurrence.everyMonths);
  return getClampedDate(yearMonth, recurrence.anchorDay);
}

/** Returns the index of the first occurrence on or after both `date` and the start date. */
export function getNextOccurrenceIndex(recurrence: Recurrence, date: IsoDate): number {
  const { startDate } = recurrence;
  const earliestDate = date > startDate ? date : startDate;
  const elapsedPeriods =
    'everyDays' in recurrence
      ? countDaysBetween(startDate, earliestDate) / recurrence.everyDays
      : countMonthsBetween(startDate, earliestDate) / recurrence.everyMonths;
  const index = Math.floor(elapsedPeriods);
  return getOccurrenceDate(recurrence, index) < earliestDate ? index + 1 : index;
}

export function getNextOccurrenceDate(recurrence: Recurrence, date: IsoDate): IsoDate {
  return getOccurrenceDate(recurrence, getNextOccurrenceIndex(recurrence, date));
}

export function listOccurrenceDates(recurrence: Recurrence, range: DateRange): IsoDate[] {
  const firstIndex = getNextOccurrenceIndex(recurrence, range.startDate);
  const endIndex = getNextOccurrenceIndex(recurrence, addDays(range.endDate, 1));
  return Array.from({ length: Math.max(0, endIndex - firstIndex) }, (_, offset) =>
    getOccurrenceDate(recurrence, firstIndex + offset),
  );
}
