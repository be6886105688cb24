import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useStores } from '@/hooks/useStores';
import { describeServerError } from './describeServerError';

interface ServerAction {
  run(action: () => Promise<unknown>): void;
  isRunning: boolean;
  /** Why the last run failed. It stays until the next run, unlike a toast. */
  errorMessage: string | null;
}

export function useServerAction(): ServerAction {
  const { i18n } = useStores();
  const { run, isRunning } = useAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAndReport(action: () => Promise<unknown>): Promise<void> {
    setErrorMessage(null);
    await action().catch((error: unknown) => setErrorMessage(describeServerError(i18n, error)));
  }

  return { run: (action) => void run(() => runAndReport(action)), isRunning, errorMessage };
}
