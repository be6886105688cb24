import type { AppServices } from '@/services/services';
import { PENDING_DELETION_KEY } from './accountDeletion';

/**
 * The Firebase session outlives the erasure because it authorizes the account's deletion. `device:`
 * keys describe the phone, not the user.
 */
const KEPT_KEY = /^(firebase|device):/;

/** Removes the closed database, the settings, the caches, the files and the notifications. */
export async function eraseDeviceData(services: AppServices): Promise<void> {
  await services.databaseFile.remove();
  for (const key of await services.keyValueStore.getAllKeys()) {
    const isKept = key === PENDING_DELETION_KEY || KEPT_KEY.test(key);
    if (!isKept) await services.keyValueStore.removeItem(key);
  }
  await services.mediaStore.clear();
  await services.push.clear();
}
