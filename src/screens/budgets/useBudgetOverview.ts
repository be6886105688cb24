import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  getBudgetProgress,
  getCategorySpending,
  type BudgetProgress,
} from '@/domain/budgets/budgets';
import { getYearMonth } from '@/domain/dates';
import type { Category } from '@/domain/ledger/categories';
import type { MinorUnits } from '@/domain/money';
import { useLedger } from '@/hooks/useLedger';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRates, useStores, useToday } from '@/hooks/useStores';
import { createCategorySumsQuery } from '@/stores/ledger/ledgerQueries';

export interface BudgetOverview {
  /** The most used budget first. */
  budgeted: BudgetProgress[];
  /** The largest spending first, in the home currency. */
  unbudgeted: { category: Category; spent: MinorUnits }[];
}

/** Returns `undefined` until the spending has loaded. */
export function useBudgetOverview(): BudgetOverview | undefined {
  const { budgets } = useStore(useStores().budgets);
  const { categories } = useLedger();
  const rates = useRates();
  const month = getYearMonth(useToday());
  const sums = useLiveQuery(useMemo(() => createCategorySumsQuery([month]), [month]));

  return useMemo(() => {
    if (!sums) return undefined;
    const currency = rates.homeCurrency;
    return {
      budgeted: budgets
        .map((budget) => getBudgetProgress(budget, sums, rates))
        .sort((left, right) => right.ratio - left.ratio),
      unbudgeted: categories
        .filter(
          ({ id, kind }) =>
            kind === 'expense' && !budgets.some(({ categoryId }) => categoryId === id),
        )
        .map((category) => ({
          category,
          ...getCategorySpending({ categoryId: category.id, currency }, sums, rates),
        }))
        .sort((left, right) => right.spent - left.spent),
    };
  }, [sums, budgets, categories, rates]);
}
