import { useCallback } from 'react';
import type { DueItem, Milestone } from '@/domain/schedule';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the card, loan, subscription, reward or rule behind an entry. */
export function useOpenScheduleEntry(): (entry: DueItem | Milestone) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ kind, targetId }) => {
      switch (kind) {
        case 'card':
        case 'statementClosing':
          return navigation.navigate('CardDetail', { cardId: targetId });
        case 'installment':
        case 'line':
        case 'plan':
        case 'debtEnd':
          return navigation.navigate('LoanDetail', { loanId: targetId });
        case 'subscription':
        case 'trialEnd':
          return navigation.navigate('SubscriptionDetail', { subscriptionId: targetId });
        case 'rewardExpiry':
          return navigation.navigate('RewardDetail', { rewardId: targetId });
        case 'bill':
        case 'payday':
          return navigation.navigate('RecurringForm', { recurringId: targetId });
      }
    },
    [navigation],
  );
}
