import { useCallback, useRef, useState } from 'react';
import { showErrorToast } from '@/stores/toasts/toastStore';
import { useStores } from './useStores';

interface ActionRunner {
  /** Runs `action` unless one is running, and shows a failure as a toast. Resolves to its success. */
  run(action: () => Promise<unknown>): Promise<boolean>;
  isRunning: boolean;
}

export function useAction(): ActionRunner {
  const stores = useStores();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before React renders `isRunning`.
  const isLockedRef = useRef(false);

  const run = useCallback<ActionRunner['run']>(
    async (action) => {
      if (isLockedRef.current) return false;
      isLockedRef.current = true;
      setIsRunning(true);
      try {
        await action();
        return true;
      } catch (error) {
        showErrorToast(stores, error);
        return false;
      } finally {
        isLockedRef.current = false;
        setIsRunning(false);
      }
    },
    [stores],
  );

  return { run, isRunning };
}
