import { TIER_LIMITS, type LimitedResource, type Tier } from '@duemap/contracts';
import { getEffectiveTier, getLimitUsage, type LimitedItem } from '@/domain/tiers/tierLimits';
import { UserError } from '@/domain/userError';
import type { CoreStores } from '@/stores/createStores';

export function getCurrentTier({ settings, services }: CoreStores): Tier {
  return getEffectiveTier(settings.getState(), services.clock.now().getTime());
}

export function getTierLimit(stores: CoreStores, resource: LimitedResource): number {
  return TIER_LIMITS[getCurrentTier(stores)][resource];
}

/** Throws when `itemId` is read-only, or is new while `items` already fill the tier's limit. */
export function assertItemWritable(
  stores: CoreStores,
  resource: LimitedResource,
  items: readonly LimitedItem[],
  itemId: string,
): void {
  const { canAdd, readOnlyIds } = getLimitUsage(items, getTierLimit(stores, resource));
  if (readOnlyIds.has(itemId)) throw new UserError('common:readOnly.message');
  const isNew = !items.some((item) => item.id === itemId);
  if (isNew && !canAdd) throw new UserError('common:errors.limitReached');
}
