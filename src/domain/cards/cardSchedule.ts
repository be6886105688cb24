import {
  addMonths,
  countMonthsBetween,
  getYearMonth,
  isDateInRange,
  listMonths,
  type IsoDate,
} from '@/domain/dates';
import { roundAmount, sumBy, type MinorUnits } from '@/domain/money';
import type { DueItem, Milestone, Schedule, ScheduleQuery } from '@/domain/schedule';
import type { Card, CardRecord, CardsState } from './card';
import { getTargetUtilizationPayment } from './cardBalance';
import type { CardCycle } from './cardCycles';
import { changeCardTerms } from './cardEdits';
import { summarizeCard, summarizeCards, type CardSummary } from './cardSummary';
import { getCycleDates, MAX_DUE_MONTH_OFFSET, type CycleDates } from './cycleDates';

const ESTIMATE_CYCLE_COUNT = 3;

function createEstimateItem(card: Card, dates: CycleDates, amount: MinorUnits): DueItem {
  return {
    id: `card:${card.id}:${dates.cycleKey}`,
    kind: 'card',
    targetId: card.id,
    name: card.name,
    isDemo: card.isDemo,
    cycleKey: dates.cycleKey,
    nominalDate: dates.dueDate.nominalDate,
    date: dates.dueDate.date,
    currency: card.currency,
    status: 'unpaid',
    scheduledAmount: amount,
    paidAmount: 0,
    remainingAmount: amount,
    remainingMinimum: card.minimumDue,
    isEstimate: true,
    isAutopay: card.autopay !== 'off',
    isPayable: false,
    billedToCardId: null,
    installment: null,
  };
}

function createCycleItem({ card, overdueCycle }: CardSummary, cycle: CardCycle): DueItem {
  const { status, paidAmount, remainingAmount, remainingMinimum, statement } = cycle;
  const missedMinimum = cycle === overdueCycle ? cycle.missedMinimum : 0;
  const isAwaitingConfirmation = status === 'unpaid' && statement?.balance === 0;
  return {
    ...createEstimateItem(card, cycle, paidAmount + remainingAmount),
    status,
    paidAmount,
    remainingAmount,
    remainingMinimum,
    missedMinimum,
    isEstimate: statement === null && status !== 'paid',
    isPayable: remainingAmount > 0 || missedMinimum > 0 || isAwaitingConfirmation,
  };
}

/** Returns the mean paid over the last completed cycles, or the minimum when there are none. */
function estimatePayment({ card, cycles }: CardSummary, today: IsoDate): MinorUnits {
  const recentCycles = cycles
    .filter((cycle) => cycle.statement && (cycle.status === 'paid' || cycle.dueDate.date < today))
    .slice(-ESTIMATE_CYCLE_COUNT);
  if (recentCycles.length === 0) return card.minimumDue;
  return roundAmount(sumBy(recentCycles, (cycle) => cycle.paidAmount) / recentCycles.length);
}

/** Lists the cycles after `summary.cycles` that can close or fall due in `query.range`. */
function listFutureCycles(summary: CardSummary, { range, region }: ScheduleQuery): CycleDates[] {
  const { card, statements } = summary;
  const firstKey = addMonths(card.openCycleKey, statements.length === 0 ? 1 : 0);
  const rangeKey = addMonths(getYearMonth(range.startDate), -MAX_DUE_MONTH_OFFSET);
  const startKey = rangeKey > firstKey ? rangeKey : firstKey;
  const monthCount = countMonthsBetween(startKey, getYearMonth(range.endDate)) + 1;
  return listMonths(startKey, monthCount).map((cycleKey) => getCycleDates(card, cycleKey, region));
}

function createClosingMilestone({ card, balance }: CardSummary, dates: CycleDates): Milestone {
  const isNextClosing = dates.cycleKey === card.openCycleKey;
  return {
    id: `statementClosing:${card.id}:${dates.cycleKey}`,
    kind: 'statementClosing',
    targetId: card.id,
    name: card.name,
    isDemo: card.isDemo,
    date: dates.closingDate,
    amount: isNextClosing ? getTargetUtilizationPayment(balance, card.creditLimit) : 0,
    currency: card.currency,
  };
}

function getSummarySchedule(summary: CardSummary, query: ScheduleQuery): Schedule {
  const { card, cycles, balance } = summary;
  const futureCycles = listFutureCycles(summary, query);
  const estimate = estimatePayment(summary, query.today);
  const unbilledBalance = balance - sumBy(cycles, (cycle) => cycle.remainingAmount);
  const isDueInRange = ({ dueDate }: CycleDates): boolean =>
    isDateInRange(dueDate.date, query.range);

  const estimateItems = futureCycles.filter(isDueInRange).map((dates) => {
    const isNext = dates.cycleKey === card.openCycleKey;
    return createEstimateItem(card, dates, isNext ? Math.max(estimate, unbilledBalance) : estimate);
  });
  return {
    dueItems: [
      ...cycles.filter(isDueInRange).map((cycle) => createCycleItem(summary, cycle)),
      ...estimateItems,
    ],
    milestones: [...cycles, ...futureCycles]
      .filter(({ closingDate }) => isDateInRange(closingDate, query.range))
      .map((dates) => createClosingMilestone(summary, dates)),
  };
}

export function getCardSchedule(state: CardsState, query: ScheduleQuery): Schedule {
  const schedules = summarizeCards(state, query).map((summary) =>
    getSummarySchedule(summary, query),
  );
  return {
    dueItems: schedules.flatMap((schedule) => schedule.dueItems),
    milestones: schedules.flatMap((schedule) => schedule.milestones),
  };
}

/** Returns the schedule that one card would have after a change to `dueDay`. */
export function getScheduleWithDueDay(
  record: CardRecord,
  dueDay: number,
  query: ScheduleQuery,
): Schedule {
  const summary = summarizeCard(changeCardTerms(record, { dueDay }, query), query);
  return getSummarySchedule(summary, query);
}
