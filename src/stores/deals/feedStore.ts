import { offerFeedSchema, rateFeedSchema, REGIONS, type RateFeed } from '@duemap/contracts';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { listFeedQuotes } from '@/domain/deals/feedRates';
import type { RegionalOfferFeed } from '@/domain/deals/offer';
import type { ProductCatalog } from '@/domain/deals/product';
import type { CoreStores, Stores } from '@/stores/createStores';
import { readProductCache } from './productCache';
import { readStoredJson } from '@/stores/storedJson';

export const OFFER_CACHE_KEY = 'feed:offers';
export const RATE_CACHE_KEY = 'feed:rates';

const offerCacheSchema = offerFeedSchema.extend({ region: z.enum(REGIONS) });

export interface FeedState {
  catalog: ProductCatalog | null;
  offerFeed: RegionalOfferFeed | null;
  rateFeed: RateFeed | null;
  isCacheLoaded: boolean;
  isRefreshing: boolean;
  /** Whether any part of the last refresh failed. */
  hasFailed: boolean;
  /** A failed fetch turns `dismissed` into `repeated`, which only the Deals tab shows. */
  offlineBanner: 'first' | 'dismissed' | 'repeated';
}

/** Launch waits only for the cached rates, which are tiny and which the first totals need. */
export async function createFeedStore({
  services,
  rates,
}: CoreStores): Promise<StoreApi<FeedState>> {
  const rateFeed = await readStoredJson(services.keyValueStore, RATE_CACHE_KEY, rateFeedSchema);
  if (rateFeed) rates.setFeedQuotes(listFeedQuotes(rateFeed));
  return createStore<FeedState>(() => ({
    catalog: null,
    offerFeed: null,
    rateFeed,
    isCacheLoaded: false,
    isRefreshing: false,
    hasFailed: false,
    offlineBanner: 'first',
  }));
}

export async function loadFeedCache({ services, deals }: Stores): Promise<void> {
  if (deals.feed.getState().isCacheLoaded) return;
  const offerFeed = await readStoredJson(services.keyValueStore, OFFER_CACHE_KEY, offerCacheSchema);
  const catalog = await readProductCache(services.keyValueStore);
  deals.feed.setState({ catalog, offerFeed, isCacheLoaded: true });
}

export function dismissOfflineBanner({ deals }: Stores): void {
  deals.feed.setState({ offlineBanner: 'dismissed' });
}
