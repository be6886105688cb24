import { FREE_ENTITLEMENT } from '@duemap/contracts';
import type { Stores } from '@/stores/createStores';
import { cacheEntitlement, refreshEntitlement } from '@/stores/tiers/entitlement';

/** Removes what the device remembers of an account whose session has ended. */
export async function clearAccountState(stores: Stores): Promise<void> {
  await stores.account.saveUploadRecord(null);
  await cacheEntitlement(stores, FREE_ENTITLEMENT);
  await stores.settings.update({ email: null });
  stores.account.setState({ isUploadPending: false });
}

/** Brings `settings.email` and the cached tier in step with the session. */
export async function refreshSession(stores: Stores): Promise<void> {
  const session = await stores.services.server.getSession();
  const email = session?.email ?? null;
  if (email !== stores.settings.getState().email) {
    await (email === null ? clearAccountState(stores) : stores.settings.update({ email }));
  }
  if (session) await refreshEntitlement(stores);
}
