import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DebtSegment } from '@/constants/routes/loans';
import { useCardSummaries, useDateContext } from '@/hooks/useCardSummaries';
import { useLoanSummaries } from '@/hooks/useLoanSummaries';
import { useStores } from '@/hooks/useStores';
import {
  listCardRows,
  listLoanRows,
  listRewardRows,
  listSubscriptionRows,
  type SegmentRow,
} from './segmentRows';

export function useSegmentRows(segment: DebtSegment): SegmentRow[] {
  const stores = useStores();
  const context = useDateContext();
  const cards = useCardSummaries();
  const loans = useLoanSummaries();
  const { subscriptions } = useStore(stores.subscriptions);
  const { rewards } = useStore(stores.rewards);

  return useMemo(() => {
    if (segment === 'cards') return listCardRows(cards);
    if (segment === 'subscriptions') return listSubscriptionRows(subscriptions, context);
    if (segment === 'rewards') return listRewardRows(rewards, context.today);
    return listLoanRows(loans.filter(({ loan }) => loan.kind === segment));
  }, [segment, context, cards, loans, subscriptions, rewards]);
}
