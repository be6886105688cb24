import { groupBy } from '@/domain/collections';
import {
  addMonths,
  getMonthRange,
  getYearMonth,
  type DateRange,
  type YearMonth,
} from '@/domain/dates';
import type { CalendarDay } from './calendarDays';

/** Returns the range of `monthCount` whole months from `firstMonth`. */
export function getMonthSpan(firstMonth: YearMonth, monthCount: number): DateRange {
  return {
    startDate: getMonthRange(firstMonth).startDate,
    endDate: getMonthRange(addMonths(firstMonth, monthCount - 1)).endDate,
  };
}

export function splitByMonth(days: readonly CalendarDay[]): [YearMonth, CalendarDay[]][] {
  return [...groupBy(days, ({ date }) => getYearMonth(date))];
}
