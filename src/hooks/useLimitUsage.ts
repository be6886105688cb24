import type { LimitedResource } from '@duemap/contracts';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getLimitUsage, type LimitedItem, type LimitUsage } from '@/domain/tiers/tierLimits';
import { getTierLimit } from '@/stores/tiers/tierGuards';
import { useStores } from './useStores';

/** `items` are all the items that count toward the limit of `resource`. */
export function useLimitUsage(
  resource: LimitedResource,
  items: readonly LimitedItem[],
): LimitUsage {
  const stores = useStores();
  const limit = useStore(stores.settings, () => getTierLimit(stores, resource));
  return useMemo(() => getLimitUsage(items, limit), [items, limit]);
}
