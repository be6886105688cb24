import { useCallback } from 'react';
import type { Settings } from '@/domain/settings';
import { showErrorToast } from '@/stores/toasts/toastStore';
import { useStores } from './useStores';

/** Returns a function that saves settings and shows a failure as a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const stores = useStores();
  return useCallback(
    (changes) => {
      stores.settings.update(changes).catch((error: unknown) => showErrorToast(stores, error));
    },
    [stores],
  );
}
