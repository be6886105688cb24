import type { BillingTerm, Entitlement, PaidTier } from '@duemap/contracts';
import type { BillingResult } from '@/services/billing';
import type { Stores } from '@/stores/createStores';

export async function cacheEntitlement(
  { settings }: Stores,
  { tier, expiresAt }: Entitlement,
): Promise<void> {
  const cached = settings.getState();
  if (cached.tier === tier && cached.tierExpiresAt === expiresAt) return;
  await settings.update({ tier, tierExpiresAt: expiresAt });
}

/** Any result but `ok` leaves the tier unchanged. */
async function applyBillingResult(stores: Stores, result: BillingResult): Promise<BillingResult> {
  if (result.status === 'ok') await cacheEntitlement(stores, result);
  return result;
}

export async function refreshEntitlement(stores: Stores): Promise<void> {
  await applyBillingResult(stores, await stores.services.billing.currentTier());
}

export function purchasePlan(
  stores: Stores,
  tier: PaidTier,
  term: BillingTerm,
): Promise<BillingResult> {
  return stores.account.runExclusively(async () =>
    applyBillingResult(stores, await stores.services.billing.purchase(tier, term)),
  );
}

export function restorePurchases(stores: Stores): Promise<BillingResult> {
  return stores.account.runExclusively(async () =>
    applyBillingResult(stores, await stores.services.billing.restore()),
  );
}
