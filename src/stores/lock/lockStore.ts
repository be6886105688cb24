import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreStores, Stores } from '@/stores/createStores';

export interface LockState {
  isLocked: boolean;
}

export function createLockStore({ settings }: CoreStores): StoreApi<LockState> {
  return createStore<LockState>(() => ({ isLocked: settings.getState().appLock }));
}

export function waitUntilUnlocked({ lock }: Stores): Promise<void> {
  return new Promise((resolve) => {
    if (!lock.getState().isLocked) return resolve();
    const unsubscribe = lock.subscribe(({ isLocked }) => {
      if (isLocked) return;
      unsubscribe();
      resolve();
    });
  });
}
