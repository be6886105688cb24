import { createLink } from '@/constants/links';
import { isLoanFinished } from '@/domain/loans/loanSummary';
import type { ReminderTarget, ReminderTargetType } from '@/domain/reminders/reminder';
import type { Stores } from '@/stores/createStores';

export interface NamedTarget {
  name: string;
  target: ReminderTarget;
}

const DETAIL_ROUTES = {
  card: 'CardDetail',
  loan: 'LoanDetail',
  plan: 'LoanDetail',
  subscription: 'SubscriptionDetail',
  reward: 'RewardDetail',
} as const;

export function getTargetLink({ targetType, targetId }: ReminderTarget): string {
  return createLink(DETAIL_ROUTES[targetType], targetId);
}

function toNamedTarget(
  targetType: ReminderTargetType,
  { id, name, isDemo }: { id: string; name: string; isDemo: boolean },
): NamedTarget {
  return { name, target: { targetType, targetId: id, isDemo } };
}

/** Lists the items that can have a reminder. A finished debt cannot, so it frees its place. */
export function listReminderTargets({ cards, loans, subscriptions, rewards }: Stores): NamedTarget[] {
  const openLoans = loans.getState().loans.filter((tracked) => !isLoanFinished(tracked));
  return [
    ...cards.getState().records.map(({ card }) => toNamedTarget('card', card)),
    ...openLoans.map(({ loan }) => toNamedTarget(loan.kind === 'plan' ? 'plan' : 'loan', loan)),
    ...subscriptions.getState().subscriptions.map((item) => toNamedTarget('subscription', item)),
    ...rewards
      .getState()
      .rewards.map((reward) => toNamedTarget('reward', { ...reward, name: reward.program })),
  ];
}
