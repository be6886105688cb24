import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteAccount } from '@/stores/account/accountActions';
import { combineStopFunctions } from '@/stores/combineStopFunctions';
import type { CoreStores, Stores } from '@/stores/createStores';

/** Holds the id of the account whose deletion has not yet reached the server. */
export const PENDING_DELETION_KEY = 'pendingAccountDeletion';

export async function createDeletionStore({
  services,
}: CoreStores): Promise<StoreApi<{ isPending: boolean }>> {
  const pendingUserId = await services.keyValueStore.getItem(PENDING_DELETION_KEY);
  return createStore(() => ({ isPending: pendingUserId !== null }));
}

/** Records the request, which `startPendingDeletion` sends once the device's data is gone. */
export async function requestAccountDeletion({ services }: Stores): Promise<void> {
  const session = await services.server.getSession();
  if (session) await services.keyValueStore.setItem(PENDING_DELETION_KEY, session.userId);
}

async function finishAccountDeletion(stores: Stores): Promise<void> {
  const { server, keyValueStore } = stores.services;
  const session = await server.getSession();
  // An account that signed in after the request must not be deleted.
  if (session?.userId === (await keyValueStore.getItem(PENDING_DELETION_KEY))) {
    await deleteAccount(stores);
  }
  await keyValueStore.removeItem(PENDING_DELETION_KEY);
  stores.deletion.setState({ isPending: false });
}

/** Sends a pending deletion at launch, and again whenever the app or the network returns. */
export function startPendingDeletion(stores: Stores): () => void {
  function attemptDeletion(): void {
    // A failure leaves the deletion pending, which its banner reports.
    if (stores.deletion.getState().isPending) finishAccountDeletion(stores).catch(() => undefined);
  }

  const { activity } = stores.services;
  const stopFunctions = [
    activity.onForeground(attemptDeletion),
    activity.onReconnect(attemptDeletion),
  ];
  attemptDeletion();
  return combineStopFunctions(stopFunctions);
}
