import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  MONTHS_PER_YEAR,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import type { ExchangeRates } from '@/domain/exchangeRates';
import { getNextOccurrenceDate, listOccurrenceDates, type Recurrence } from '@/domain/recurrence';
import type { Account } from './accounts';
import { getCashFlow, type CashFlow } from './totals';
import type { EntryInput, TransactionTemplate } from './transactions';

const DAYS_PER_YEAR = 52 * DAYS_PER_WEEK;

export const INTERVAL_UNITS = ['day', 'month'] as const;

export interface RecurringInterval {
  intervalUnit: (typeof INTERVAL_UNITS)[number];
  intervalCount: number;
}

export interface RecurringTiming extends RecurringInterval {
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

export interface RecurringInput extends EntryInput, Omit<RecurringTiming, 'monthlyDay'> {
  id: string;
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

/** Also the id of the posted transaction, so that no occurrence can be posted twice. */
export function getOccurrenceId(rule: RecurringRule, date: IsoDate): string {
  return `${rule.id}:${date}`;
}

export function hasRuleEnded({ nextDate, endDate }: RecurringTiming): boolean {
  return endDate !== null && nextDate > endDate;
}

/** An edit that leaves the next date alone keeps the 31st, although that date may be Feb 28. */
export function getMonthlyDay(nextDate: IsoDate, previous: RecurringTiming | undefined): number {
  const isUnchanged = previous?.nextDate === nextDate && previous.intervalUnit === 'month';
  return isUnchanged ? previous.monthlyDay : getDayOfMonth(nextDate);
}

/** Returns the unrounded, unsigned amount per month. A year counts 52 weeks, as for subscriptions. */
function getMonthlyEquivalent({ amount, intervalUnit, intervalCount }: RecurringRule): number {
  const unitsPerMonth = intervalUnit === 'month' ? 1 : DAYS_PER_YEAR / MONTHS_PER_YEAR;
  return (Math.abs(amount) * unitsPerMonth) / intervalCount;
}

/** Returns what the running rules bring in and spend in an average month. */
export function getRecurringCashFlow(
  rules: readonly RecurringRule[],
  accounts: readonly Account[],
  rates: ExchangeRates,
): CashFlow {
  const totals = accounts.flatMap(({ id, currency }) =>
    rules
      .filter((rule) => rule.accountId === id && !hasRuleEnded(rule))
      .map((rule) => ({
        currency,
        income: rule.type === 'income' ? getMonthlyEquivalent(rule) : 0,
        expense: rule.type === 'expense' ? getMonthlyEquivalent(rule) : 0,
      })),
  );
  return getCashFlow(totals, rates);
}
