import type { StoreApi } from 'zustand/vanilla';
import { listRewards } from '@/database/repositories/rewards';
import { rewards } from '@/database/schema';
import type { RewardsState } from '@/domain/rewards/reward';
import type { CoreStores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';

export function createRewardsStore({ database }: CoreStores): Promise<StoreApi<RewardsState>> {
  return createQueryStore<RewardsState>(database, {
    tables: [rewards],
    load: async (db) => ({ rewards: await listRewards(db) }),
  });
}
