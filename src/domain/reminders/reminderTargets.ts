import type { CardsState } from '@/domain/cards/card';
import { isLoanFinished, type LoansState } from '@/domain/loans/loanSummary';
import type { RewardsState } from '@/domain/rewards/reward';
import type { SubscriptionsState } from '@/domain/subscriptions/subscription';
import type { LimitedItem } from '@/domain/tiers/tierLimits';
import type { Reminder, ReminderTarget, ReminderTargetType } from './reminder';

export interface NamedTarget {
  name: string;
  target: ReminderTarget;
}

interface TargetSources {
  cards: CardsState;
  loans: LoansState;
  subscriptions: SubscriptionsState;
  rewards: RewardsState;
}

function toNamedTarget(
  targetType: ReminderTargetType,
  { id, name, isDemo }: { id: string; name: string; isDemo: boolean },
): NamedTarget {
  return { name, target: { targetType, targetId: id, isDemo } };
}

/** Lists the items that can have a reminder. A finished debt cannot, so it counts toward no limit. */
export function listReminderTargets({
  cards,
  loans,
  subscriptions,
  rewards,
}: TargetSources): NamedTarget[] {
  const openLoans = loans.loans.filter((tracked) => !isLoanFinished(tracked));
  return [
    ...cards.records.map(({ card }) => toNamedTarget('card', card)),
    ...openLoans.map(({ loan }) => toNamedTarget(loan.kind === 'plan' ? 'plan' : 'loan', loan)),
    ...subscriptions.subscriptions.map((subscription) =>
      toNamedTarget('subscription', subscription),
    ),
    ...rewards.rewards.map((reward) =>
      toNamedTarget('reward', { ...reward, name: reward.program }),
    ),
  ];
}

/** `id` is the item's id. */
export type CountedReminder = Reminder & LimitedItem;

/** Lists the reminders that count toward the tier's limit: the user's own that are on. */
export function listCountedReminders(
  sources: TargetSources,
  remindersByTargetId: ReadonlyMap<string, Reminder>,
): CountedReminder[] {
  return listReminderTargets(sources).flatMap(({ target: { targetId, isDemo } }) => {
    const reminder = remindersByTargetId.get(targetId);
    return reminder?.enabled && !isDemo ? [{ ...reminder, id: targetId }] : [];
  });
}
