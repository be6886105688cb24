import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  selectLoggedPrices,
  selectOwnProducts,
  selectPriceDrops,
  selectStoredOffers,
  selectWatches,
} from '@/database/repositories/deals';
import {
  loggedPrices,
  ownProducts,
  priceDrops,
  productWatches,
  storedOffers,
} from '@/database/schema';
import type { StoredOffer } from '@/domain/deals/offer';
import {
  listOwnProducts,
  type LoggedPrice,
  type OwnProduct,
  type Product,
} from '@/domain/deals/product';
import type { PriceDrop, ProductWatch } from '@/domain/deals/watch';
import { createCoalescingQueue, type CoalescingQueue } from '@/stores/coalescingQueue';
import type { CoreStores, Stores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';
import { createFeedStore, type FeedState } from './feedStore';

/** Separate stores, so that a star does not sort the catalog again. */
interface DealsStores {
  feed: StoreApi<FeedState>;
  own: StoreApi<{ products: OwnProduct[]; prices: LoggedPrice[] }>;
  watches: StoreApi<{ byProductId: ReadonlyMap<string, ProductWatch> }>;
  drops: StoreApi<{ drops: PriceDrop[] }>;
  offers: StoreApi<{ offers: StoredOffer[] }>;
  /** Whether the server still lacks a change to the targets or to the opt-in. */
  upload: StoreApi<{ isPending: boolean }>;
  enqueueRefresh: CoalescingQueue;
  enqueueUpload: CoalescingQueue;
}

export async function createDealsStore(core: CoreStores): Promise<DealsStores> {
  const { database } = core;
  return {
    feed: await createFeedStore(core),
    own: await createQueryStore(database, {
      tables: [ownProducts, loggedPrices],
      load: async (db) => ({
        products: await selectOwnProducts(db),
        prices: await selectLoggedPrices(db),
      }),
    }),
    watches: await createQueryStore(database, {
      tables: [productWatches],
      load: async (db) => ({
        byProductId: new Map((await selectWatches(db)).map((watch) => [watch.productId, watch])),
      }),
    }),
    drops: await createQueryStore(database, {
      tables: [priceDrops],
      load: async (db) => ({ drops: await selectPriceDrops(db) }),
    }),
    offers: await createQueryStore(database, {
      tables: [storedOffers],
      load: async (db) => ({ offers: await selectStoredOffers(db) }),
    }),
    upload: createStore<{ isPending: boolean }>(() => ({ isPending: false })),
    enqueueRefresh: createCoalescingQueue(),
    enqueueUpload: createCoalescingQueue(),
  };
}

export function getOwnProducts({ deals, today }: Stores): Product[] {
  const { products, prices } = deals.own.getState();
  return listOwnProducts(products, prices, today.getState().today);
}
