import { useStore } from 'zustand';
import type { LimitUsage } from '@/domain/tiers/tierLimits';
import { useLimitUsage } from './useLimitUsage';
import { useStores } from './useStores';

/** The subscriptions against the tier's limit. */
export function useSubscriptionUsage(): LimitUsage {
  return useLimitUsage('subscriptions', useStore(useStores().subscriptions).subscriptions);
}
