import type { DebtSegment } from '@/constants/routes/loans';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAddCard } from '@/hooks/useCardSummaries';
import { usePlanUsage } from '@/hooks/usePlanUsage';
import { useSubscriptionUsage } from '@/hooks/useSubscriptionUsage';

/** Returns a function that opens the segment's form, or Plans at the tier's limit. */
export function useAddItem(segment: DebtSegment): () => void {
  const navigation = useAppNavigation();
  const addCard = useAddCard();
  const canAddPlan = usePlanUsage().canAdd;
  const canAddSubscription = useSubscriptionUsage().canAdd;

  return () => {
    switch (segment) {
      case 'cards':
        return addCard();
      case 'installment':
      case 'line':
        return navigation.navigate('LoanForm', { kind: segment });
      case 'plan':
        return canAddPlan
          ? navigation.navigate('LoanForm', { kind: segment })
          : navigation.navigate('Plans', { reachedLimit: 'plans' });
      case 'subscriptions':
        return canAddSubscription
          ? navigation.navigate('SubscriptionForm')
          : navigation.navigate('Plans', { reachedLimit: 'subscriptions' });
      case 'rewards':
        return navigation.navigate('RewardForm');
    }
  };
}
