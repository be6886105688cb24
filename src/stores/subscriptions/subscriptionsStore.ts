import type { StoreApi } from 'zustand/vanilla';
import { loadSubscriptions } from '@/database/repositories/subscriptions';
import { accounts, subscriptionCharges, subscriptions } from '@/database/schema';
import type { SubscriptionsState } from '@/domain/subscriptions/subscription';
import type { CoreStores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';

export function createSubscriptionsStore(core: CoreStores): Promise<StoreApi<SubscriptionsState>> {
  return createQueryStore(core.database, {
    tables: [subscriptions, subscriptionCharges, accounts],
    load: loadSubscriptions,
  });
}
