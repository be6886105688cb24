import type { YearMonth } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import type { Currency, MinorUnits, Money } from '@/domain/money';

/** One month's income and spending in one currency. Refunds lower `expense`. */
export interface MonthlyTotal {
  month: YearMonth;
  currency: Currency;
  income: MinorUnits;
  expense: MinorUnits;
}

/** A category's spending less refunds in one month and currency. Demo rows are summed apart. */
export interface CategorySum extends Money {
  month: YearMonth;
  categoryId: string | null;
  isDemo: boolean;
}

export interface CashFlow {
  income: MinorUnits;
  expense: MinorUnits;
  /** (income − expense) ÷ income, or `null` without income. */
  savingsRate: number | null;
  missingCurrencies: Currency[];
}

/** Adds `totals` in the home currency. */
export function getCashFlow(
  totals: readonly Omit<MonthlyTotal, 'month'>[],
  rates: ExchangeRates,
): CashFlow {
  const income = sumInHomeCurrency(
    totals.map((total) => ({ amount: total.income, currency: total.currency })),
    rates,
  );
  const expense = sumInHomeCurrency(
    totals.map((total) => ({ amount: total.expense, currency: total.currency })),
    rates,
  );
  return {
    income: income.total,
    expense: expense.total,
    savingsRate: income.total > 0 ? (income.total - expense.total) / income.total : null,
    missingCurrencies: [...new Set([...income.missingCurrencies, ...expense.missingCurrencies])],
  };
}

/** Rounds down to a whole percent, so that 100% never shows before `part` reaches `whole`. */
export function getWholePercentRatio(part: MinorUnits, whole: MinorUnits): number {
  return Math.floor((Math.max(0, part) * 100) / whole) / 100;
}
