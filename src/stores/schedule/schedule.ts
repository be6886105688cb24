import { getPeakDayTotal, isOverdue } from '@/domain/calendar/dueAmounts';
import { getMonthSpan } from '@/domain/calendar/monthSpan';
import { getCardSchedule } from '@/domain/cards/cardSchedule';
import {
  addMonths,
  getMonthRange,
  getYearMonth,
  MONTHS_PER_YEAR,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { getRecurringSchedule } from '@/domain/ledger/recurringSchedule';
import { getLoanSchedule } from '@/domain/loans/loanSchedule';
import { getRewardSchedule } from '@/domain/rewards/reward';
import { compareDueItems, type Schedule } from '@/domain/schedule';
import { getSubscriptionSchedule } from '@/domain/subscriptions/subscriptionSchedule';
import type { Stores } from '@/stores/createStores';
import { getScheduleSources, memoizeBySources, type ScheduleSources } from './scheduleSources';

const EARLIEST_DATE = '1970-01-01';

function mergeSchedules(schedules: readonly Schedule[]): Schedule {
  // `concat` copies whole arrays, which is several times faster than `flatMap` for a year's items.
  return schedules.reduce((merged, { dueItems, milestones }) => ({
    dueItems: merged.dueItems.concat(dueItems),
    milestones: merged.milestones.concat(milestones),
  }));
}

/** Returns everything that is dated in `range`, in no particular order. */
export function collectSchedule(sources: ScheduleSources, range: DateRange): Schedule {
  const query = { range, today: sources.today, region: sources.region };
  return mergeSchedules([
    getCardSchedule(sources.cards, query),
    getLoanSchedule(sources.loans, query),
    getSubscriptionSchedule(sources.subscriptions, query),
    getRewardSchedule(sources.rewards, query),
    getRecurringSchedule(sources.ledger, query),
  ]);
}

/** Returns everything that is dated in `range`, with the due items in date order. */
export function getSchedule(stores: Stores, range: DateRange): Schedule {
  const { dueItems, milestones } = collectSchedule(getScheduleSources(stores), range);
  return { dueItems: dueItems.sort(compareDueItems), milestones };
}

/** Returns the twelve months that start with the month of `today`. */
export function getOutlookRange(today: IsoDate): DateRange {
  return getMonthSpan(getYearMonth(today), MONTHS_PER_YEAR);
}

export const getOutlook = memoizeBySources((sources) =>
  collectSchedule(sources, getOutlookRange(sources.today)),
);

export const getOutlookPeak = memoizeBySources((sources) =>
  getPeakDayTotal(getOutlook(sources).dueItems, sources.rates),
);

/** Returns every overdue item, oldest first, including a future one that the user marked overdue. */
export const listOverdueItems = memoizeBySources((sources) => {
  const { today, region } = sources;
  const endDate = getMonthRange(addMonths(getYearMonth(today), -1)).endDate;
  const query = { range: { startDate: EARLIEST_DATE, endDate }, today, region };
  return [
    getCardSchedule(sources.cards, query),
    getLoanSchedule(sources.loans, query),
    getOutlook(sources),
  ]
    .flatMap(({ dueItems }) => dueItems.filter(isOverdue))
    .sort(compareDueItems);
});
