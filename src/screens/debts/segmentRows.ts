import type { CardSummary } from '@/domain/cards/cardSummary';
import { sortCardsByUrgency } from '@/domain/cards/cardTotals';
import type { DateContext } from '@/domain/dateContext';
import { compareDates, type IsoDate } from '@/domain/dates';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import { compareByNextDueDate } from '@/domain/loans/loanTotals';
import { compareRewards, getRewardStatus, type Reward } from '@/domain/rewards/reward';
import type { Subscription } from '@/domain/subscriptions/subscription';
import { getNextCharge } from '@/domain/subscriptions/subscriptionSchedule';

type HeadingKey = 'debts:finished' | 'subscriptions:status.paused' | 'rewards:status.expired';

type ItemRow = { key: string } & (
  | { type: 'card'; summary: CardSummary }
  | { type: 'loan'; summary: LoanSummary }
  | { type: 'subscription'; subscription: Subscription; nextDate: IsoDate }
  | { type: 'reward'; reward: Reward }
);

export type SegmentRow =
  { type: 'heading'; key: HeadingKey } | (ItemRow & { isFirst: boolean; isLast: boolean });

/** Marks the ends of a group. Its heading, if any, is listed only when it has `rows`. */
function listGroupRows(rows: readonly ItemRow[], headingKey?: HeadingKey): SegmentRow[] {
  const itemRows = rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  if (headingKey === undefined || rows.length === 0) return itemRows;
  return [{ type: 'heading', key: headingKey }, ...itemRows];
}

export function listCardRows(summaries: readonly CardSummary[]): SegmentRow[] {
  return listGroupRows(
    sortCardsByUrgency(summaries).map((summary) => ({
      type: 'card',
      key: summary.card.id,
      summary,
    })),
  );
}

export function listLoanRows(summaries: readonly LoanSummary[]): SegmentRow[] {
  const rows = [...summaries]
    .sort(compareByNextDueDate)
    .map((summary) => ({ type: 'loan', key: summary.loan.id, summary }) as const);
  const openRows = rows.filter(({ summary }) => summary.status !== 'finished');
  const finishedRows = rows.filter(({ summary }) => summary.status === 'finished');
  return [...listGroupRows(openRows), ...listGroupRows(finishedRows, 'debts:finished')];
}

export function listSubscriptionRows(
  subscriptions: readonly Subscription[],
  { today, region }: DateContext,
): SegmentRow[] {
  const rows = subscriptions
    .map((subscription) => {
      const nextDate = getNextCharge(subscription, today, region).date;
      return { type: 'subscription', key: subscription.id, subscription, nextDate } as const;
    })
    .sort((left, right) => compareDates(left.nextDate, right.nextDate));
  const activeRows = rows.filter(({ subscription }) => !subscription.isPaused);
  const pausedRows = rows.filter(({ subscription }) => subscription.isPaused);
  return [
    ...listGroupRows(activeRows),
    ...listGroupRows(pausedRows, 'subscriptions:status.paused'),
  ];
}

export function listRewardRows(rewards: readonly Reward[], today: IsoDate): SegmentRow[] {
  const rows = [...rewards]
    .sort(compareRewards)
    .map((reward) => ({ type: 'reward', key: reward.id, reward }) as const);
  const validRows = rows.filter(({ reward }) => getRewardStatus(reward, today) !== 'expired');
  const expiredRows = rows.filter(({ reward }) => getRewardStatus(reward, today) === 'expired');
  return [...listGroupRows(validRows), ...listGroupRows(expiredRows, 'rewards:status.expired')];
}
