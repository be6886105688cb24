import { getPeakDayTotal, isOverdue } from '@/domain/calendar/dueAmounts';
import { getMonthSpan } from '@/domain/calendar/monthSpan';
import { getCardSchedule } from '@/domain/cards/cardSchedule';
import {
  addMonths,
  compareDates,
  getMonthRange,
  getYearMonth,
  MONTHS_PER_YEAR,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { getRecurringSchedule } from '@/domain/ledger/recurringSchedule';
import { getLoanSchedule } from '@/domain/loans/loanSchedule';
import { getRewardSchedule } from '@/domain/rewards/reward';
import type { DueItem, Schedule } from '@/domain/schedule';
import { getSubscriptionSchedule } from '@/domain/subscriptions/subscriptionSchedule';
import type { Stores } from '@/stores/createStores';
import { getScheduleSources, memoizeBySources, type ScheduleSources } from './scheduleSources';

const EARLIEST_DATE = '1970-01-01';

/** Orders by the scheduled amount within a day, so that a row stays in position when it is paid. */
function compareDueItems(left: DueItem, right: DueItem): number {
  return compareDates(left.date, right.date) || right.scheduledAmount - left.scheduledAmount;
}

function mergeSchedules(schedules: readonly Schedule[]): Schedule {
  return {
    dueItems: schedules.flatMap(({ dueItems }) => dueItems).sort(compareDueItems),
    milestones: schedules
      .flatMap(({ milestones }) => milestones)
      .sort((left, right) => compareDates(left.date, right.date)),
  };
}

/** Returns everything that is dated in `range`, in date order. */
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

export function getSchedule(stores: Stores, range: DateRange): Schedule {
  return collectSchedule(getScheduleSources(stores), range);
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
