import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationChannel, PushPermission } from '@/services/push';
import type { Stores } from '@/stores/createStores';

export interface PermissionState {
  /** `null` until the system has been asked for it. */
  status: PushPermission | null;
  /** The feature whose explanation is on screen, ahead of the system prompt. */
  promptReason: NotificationChannel | null;
}

export function createPermissionStore(): StoreApi<PermissionState> {
  return createStore<PermissionState>(() => ({ status: null, promptReason: null }));
}

export async function refreshNotificationPermission(stores: Stores): Promise<PushPermission> {
  const status = await stores.services.push.getPermission();
  stores.reminders.permission.setState({ status });
  return status;
}

/**
 * Explains `reason` and then shows the system prompt, unless the user has already decided. Resolves
 * when the explanation closes, to `undetermined` if the user postponed it.
 */
export async function requestNotificationPermission(
  stores: Stores,
  reason: NotificationChannel,
): Promise<PushPermission> {
  const initialStatus = await refreshNotificationPermission(stores);
  if (initialStatus !== 'undetermined') return initialStatus;

  const { permission } = stores.reminders;
  permission.setState({ promptReason: reason });
  return new Promise((resolve) => {
    const unsubscribe = permission.subscribe(({ status, promptReason }) => {
      if (promptReason !== null) return;
      unsubscribe();
      resolve(status ?? initialStatus);
    });
  });
}

export async function showSystemPermissionPrompt(stores: Stores): Promise<void> {
  const status = await stores.services.push.requestPermission();
  stores.reminders.permission.setState({ status, promptReason: null });
}

export function dismissPermissionPrompt(stores: Stores): void {
  stores.reminders.permission.setState({ promptReason: null });
}
