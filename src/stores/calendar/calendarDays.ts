import { buildCalendarDays, type CalendarDay } from '@/domain/calendar/calendarDays';
import type { AmountMode } from '@/domain/calendar/dueAmounts';
import { filterSchedule } from '@/domain/calendar/scheduleFilter';
import { addDays, getMonthRange, type DateRange, type YearMonth } from '@/domain/dates';
import { MAX_SHIFT_DAYS } from '@/domain/dueDates/dueDate';
import type { DueItemKind } from '@/domain/schedule';
import { collectSchedule, getOutlookPeak } from '@/stores/schedule/schedule';
import type { ScheduleSources } from '@/stores/schedule/scheduleSources';

export interface CalendarFilters {
  amountMode: AmountMode;
  hiddenKinds: readonly DueItemKind[];
}

export const NO_FILTERS: CalendarFilters = { amountMode: 'full', hiddenKinds: [] };

export function getCalendarDays(
  sources: ScheduleSources,
  range: DateRange,
  { amountMode, hiddenKinds }: CalendarFilters,
): CalendarDay[] {
  // An item that shifts out of `range` still marks its nominal date.
  const endDate = addDays(range.endDate, MAX_SHIFT_DAYS);
  const schedule = filterSchedule(collectSchedule(sources, { ...range, endDate }), hiddenKinds);
  const options = { amountMode, rates: sources.rates, peakDayTotal: getOutlookPeak(sources) };
  return buildCalendarDays(schedule, range, options);
}

export type MonthReader = (month: YearMonth) => CalendarDay[];

/** Returns a function that computes each month once, for as long as its arguments are current. */
export function createMonthReader(sources: ScheduleSources, filters: CalendarFilters): MonthReader {
  const daysByMonth = new Map<YearMonth, CalendarDay[]>();
  return (month) => {
    const days = daysByMonth.get(month) ?? getCalendarDays(sources, getMonthRange(month), filters);
    daysByMonth.set(month, days);
    return days;
  };
}
