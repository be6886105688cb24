import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listOffers, type Offer } from '@/domain/deals/offer';
import { useSetting, useStores, useToday } from './useStores';

/** The region's active offers, the samples, and every saved offer whatever its `status`. */
export function useOffers(): Offer[] {
  const { deals } = useStores();
  const storedOffers = useStore(deals.offers, (state) => state.offers);
  const offerFeed = useStore(deals.feed, (state) => state.offerFeed);
  const region = useSetting('region');
  const today = useToday();
  return useMemo(
    () => listOffers(storedOffers, offerFeed, region, today),
    [storedOffers, offerFeed, region, today],
  );
}
