import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores, Stores } from '@/stores/createStores';

interface LockState {
  isLocked: boolean;
  /** True in the background, so that no content is on screen when the app returns to lock. */
  isCovered: boolean;
}

export function isContentHidden({ isLocked, isCovered }: LockState): boolean {
  return isLocked || isCovered;
}

export function createLockStore({ settings }: CoreStores): StoreApi<LockState> {
  return createStore<LockState>(() => ({
    isLocked: settings.getState().appLock,
    isCovered: false,
  }));
}

/** Also waits while the app is covered, because it may lock as it returns to the foreground. */
export function waitUntilUnlocked({ lock }: Stores): Promise<void> {
  return new Promise((resolve) => {
    if (!isContentHidden(lock.getState())) return resolve();
    const unsubscribe = lock.subscribe((state) => {
      if (isContentHidden(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
