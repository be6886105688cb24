import { toBillingResult, type BillingService } from '@/services/billing';
import type { ServerClient } from '@/services/server';

/** No store is connected, so nothing can be bought. docs/server.md says what a store must add. */
export function createDeviceBilling(server: ServerClient): BillingService {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => ({ status: 'unavailable' }),
    currentTier: () => toBillingResult(server.getEntitlement()),
  };
}
