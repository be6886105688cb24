import { addDays, type DateRange, type IsoDate } from '@/domain/dates';
import { getNextOccurrenceDate, listOccurrenceDates, type Recurrence } from '@/domain/recurrence';
import type { TransactionTemplate } from './transactions';

export const INTERVAL_UNITS = ['day', 'month'] as const;

export interface RecurringTiming {
  intervalUnit: (typeof INTERVAL_UNITS)[number];
  intervalCount: number;
  /** The day that a monthly rule returns to after a short month. */
  monthlyDay: number;
  /** The first occurrence that is not yet posted. */
  nextDate: IsoDate;
  endDate: IsoDate | null;
}

export interface RecurringRule extends TransactionTemplate, RecurringTiming {
  id: string;
  createdAt: number;
  isDemo: boolean;
}

function getRecurrence(timing: RecurringTiming): Recurrence {
  const { nextDate: startDate, intervalCount } = timing;
  return timing.intervalUnit === 'day'
    ? { startDate, everyDays: intervalCount }
    : { startDate, everyMonths: intervalCount, anchorDay: timing.monthlyDay };
}

/** Returns the occurrences in `range` that are not yet posted. */
export function listPendingDates(timing: RecurringTiming, range: DateRange): IsoDate[] {
  const endDate = timing.endDate && timing.endDate < range.endDate ? timing.endDate : range.endDate;
  return listOccurrenceDates(getRecurrence(timing), { ...range, endDate });
}

/** Returns the occurrences to post by `today`. */
export function listElapsedDates(timing: RecurringTiming, today: IsoDate): IsoDate[] {
  return listPendingDates(timing, { startDate: timing.nextDate, endDate: today });
}

export function getOccurrenceAfter(timing: RecurringTiming, date: IsoDate): IsoDate {
  return getNextOccurrenceDate(getRecurrence(timing), addDays(date, 1));
}

export function hasRuleEnded({ nextDate, endDate }: RecurringTiming): boolean {
  return endDate !== null && nextDate > endDate;
}
