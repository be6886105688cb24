import { MINOR_UNITS_PER_MAJOR_UNIT } from '@duemap/contracts';
import { addMonths, listMonths, type YearMonth } from '@/domain/dates';
import type { ExchangeRates } from '@/domain/exchangeRates';
import type { CategorySum } from '@/domain/ledger/totals';
import { roundAmount, type Currency, type MinorUnits } from '@/domain/money';
import { getCategorySpending } from './budgets';

const AVERAGED_MONTH_COUNT = 3;
const HISTORY_MONTH_COUNT = 12;
const LIMIT_STEP = 10 * MINOR_UNITS_PER_MAJOR_UNIT;

/** Amounts are in `currency`, the home currency. */
export interface BudgetSuggestion {
  categoryId: string;
  currency: Currency;
  monthlyMean: MinorUnits;
  monthlyLimit: MinorUnits;
  missingCurrencies: Currency[];
  isDemo: boolean;
}

/** Returns the months whose sums `suggestBudgets` needs. */
export function listHistoryMonths(currentMonth: YearMonth): YearMonth[] {
  return listMonths(addMonths(currentMonth, -HISTORY_MONTH_COUNT), HISTORY_MONTH_COUNT);
}

/**
 * Suggests the mean of the last three full months, rounded up to a multiple of 10. The ledger must
 * have spending in each of them, and a category's own history must reach back to the first.
 */
export function suggestBudgets(
  sums: readonly CategorySum[],
  currentMonth: YearMonth,
  rates: ExchangeRates,
): BudgetSuggestion[] {
  const firstMonth = addMonths(currentMonth, -AVERAGED_MONTH_COUNT);
  const recentSums = sums.filter(({ month }) => month >= firstMonth && month < currentMonth);
  if (new Set(recentSums.map(({ month }) => month)).size < AVERAGED_MONTH_COUNT) return [];

  const currency = rates.homeCurrency;
  const categoryIds = sums.flatMap(({ month, categoryId }) =>
    month <= firstMonth && categoryId !== null ? categoryId : [],
  );
  return [...new Set(categoryIds)]
    .map((categoryId) => {
      const { spent, missingCurrencies } = getCategorySpending(
        { categoryId, currency },
        recentSums,
        rates,
      );
      const mean = spent / AVERAGED_MONTH_COUNT;
      return {
        categoryId,
        currency,
        monthlyMean: roundAmount(mean),
        monthlyLimit: Math.ceil(mean / LIMIT_STEP) * LIMIT_STEP,
        missingCurrencies,
        isDemo: recentSums.some((sum) => sum.categoryId === categoryId && sum.isDemo),
      };
    })
    .filter(({ monthlyLimit }) => monthlyLimit > 0)
    .sort((left, right) => right.monthlyLimit - left.monthlyLimit);
}
