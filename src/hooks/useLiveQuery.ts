import { useEffect, useState } from 'react';
import type { LiveQuery } from '@/database/database';
import { showErrorToast } from '@/stores/toasts/toastStore';
import { useStores } from './useStores';

/**
 * Follows a SQL query, which the caller memoizes. Returns `undefined` until the first result, and the
 * previous result while a changed query loads.
 */
export function useLiveQuery<Result>(query: LiveQuery<Result>): Result | undefined {
  const stores = useStores();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    let isCurrent = true;
    stores.database.read(query.load).then(
      (firstResult) => isCurrent && setResult(firstResult),
      (error: unknown) => showErrorToast(stores, error),
    );
    const unsubscribe = stores.database.observe(query, setResult);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [stores, query]);

  return result;
}
