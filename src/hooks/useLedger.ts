import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getCategoryName } from '@/stores/ledger/categoryNames';
import type { LedgerState } from '@/stores/ledger/ledgerStore';
import { useStores } from './useStores';

export function useLedger(): LedgerState {
  return useStore(useStores().ledger);
}

/** Returns a function from a category's id to its name. `null` gives "Uncategorized". */
export function useCategoryName(): (categoryId: string | null) => string {
  const { i18n } = useTranslation();
  const { categories } = useLedger();
  return useCallback(
    (categoryId) =>
      getCategoryName(
        i18n,
        categories.find(({ id }) => id === categoryId),
      ),
    [i18n, categories],
  );
}
