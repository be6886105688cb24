import type { LimitedResource } from '@duemap/contracts';
import type { DebtSegment } from '@/constants/routes/loans';
import { getLimitUsage, type LimitedItem } from '@/domain/tiers/tierLimits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAddCard } from '@/hooks/useCardSummaries';
import { useStores } from '@/hooks/useStores';
import type { Stores } from '@/stores/createStores';
import { listLimitedPlans } from '@/stores/loans/loanActions';
import { getTierLimit } from '@/stores/tiers/tierGuards';

interface SegmentLimit {
  resource: LimitedResource;
  listItems(stores: Stores): readonly LimitedItem[];
}

const SEGMENT_LIMITS: Partial<Record<DebtSegment, SegmentLimit>> = {
  plan: { resource: 'plans', listItems: ({ loans }) => listLimitedPlans(loans.getState().loans) },
  subscriptions: {
    resource: 'subscriptions',
    listItems: ({ subscriptions }) => subscriptions.getState().subscriptions,
  },
};

function isLimitReached(stores: Stores, { resource, listItems }: SegmentLimit): boolean {
  return !getLimitUsage(listItems(stores), getTierLimit(stores, resource)).canAdd;
}

/** Returns a function that opens the segment's form, or Plans at the tier's limit. */
export function useAddItem(segment: DebtSegment): () => void {
  const stores = useStores();
  const navigation = useAppNavigation();
  const addCard = useAddCard();
  if (segment === 'cards') return addCard;
  return () => {
    const limit = SEGMENT_LIMITS[segment];
    if (limit && isLimitReached(stores, limit)) {
      navigation.navigate('Plans', { reachedLimit: limit.resource });
    } else if (segment === 'subscriptions') navigation.navigate('SubscriptionForm');
    else if (segment === 'rewards') navigation.navigate('RewardForm');
    else navigation.navigate('LoanForm', { kind: segment });
  };
}
