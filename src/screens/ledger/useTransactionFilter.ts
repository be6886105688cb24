import { useDeferredValue, useMemo } from 'react';
import type { TransactionFilter } from '@/database/repositories/transactions';
import { getMonthRange } from '@/domain/dates';
import { useSetting } from '@/hooks/useStores';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { parseSearchTerms } from '@/domain/ledger/search';
import type { LedgerParams } from './useLedgerParams';

/** A `searchText` other than `null` searches every month. */
export function useTransactionFilter(
  { month, accountId, categoryId }: LedgerParams,
  searchText: string | null,
): TransactionFilter {
  const region = useSetting('region');
  const { categories } = useLedger();
  const getCategoryName = useCategoryName();
  const deferredText = useDeferredValue(searchText);
  const searchTerms = useMemo(() => {
    if (deferredText === null) return undefined;
    const names = categories.map(({ id }) => ({ id, name: getCategoryName(id) }));
    return parseSearchTerms(deferredText, names, region);
  }, [deferredText, categories, getCategoryName, region]);

  return useMemo(
    () => ({
      range: searchTerms ? undefined : getMonthRange(month),
      accountId,
      categoryId,
      searchTerms,
    }),
    [month, accountId, categoryId, searchTerms],
  );
}
