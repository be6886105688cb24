import { useMemo } from 'react';
import {
  listHistoryMonths,
  suggestBudgets,
  type BudgetSuggestion,
} from '@/domain/budgets/suggestions';
import { getYearMonth } from '@/domain/dates';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRates, useToday } from '@/hooks/useStores';
import { createCategorySumsQuery } from '@/stores/ledger/ledgerQueries';

/** Returns `undefined` until the past months' spending has loaded. */
export function useBudgetSuggestions(): BudgetSuggestion[] | undefined {
  const rates = useRates();
  const month = getYearMonth(useToday());
  const sums = useLiveQuery(
    useMemo(() => createCategorySumsQuery(listHistoryMonths(month)), [month]),
  );
  return useMemo(() => sums && suggestBudgets(sums, month, rates), [sums, month, rates]);
}
