import { MINOR_UNITS_PER_MAJOR_UNIT } from '@duemap/contracts';
import { countDaysInMonth, getDayOfMonth, type IsoDate, type YearMonth } from '@/domain/dates';
import { convertAmount, sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import type { CategorySum } from '@/domain/ledger/totals';
import { sumBy, type Currency, type MinorUnits } from '@/domain/money';

export const DEFAULT_ALERT_PERCENT = 80;
export const SUGGESTION_MONTH_COUNT = 3;
const SUGGESTION_STEP = 10 * MINOR_UNITS_PER_MAJOR_UNIT;

/** In rising order. */
export const BUDGET_LEVELS = ['under', 'threshold', 'limit'] as const;
export type BudgetLevel = (typeof BUDGET_LEVELS)[number];

export interface Budget {
  categoryId: string;
  monthlyLimit: MinorUnits;
  currency: Currency;
  alertAtPct: number;
  /** The highest level that was announced in `alertedMonth`. */
  alertedLevel: BudgetLevel;
  alertedMonth: YearMonth | null;
  isDemo: boolean;
}

export interface CategorySpending {
  spent: MinorUnits;
  /** Currencies that `spent` leaves out for lack of a rate. */
  missingCurrencies: Currency[];
}

export interface BudgetProgress extends CategorySpending {
  budget: Budget;
  /** Negative when the budget is exceeded. */
  remaining: MinorUnits;
  level: BudgetLevel;
}

/** Adds a category's sums in `currency`, which need not be the home currency. */
export function getCategorySpending(
  { categoryId, currency }: Pick<Budget, 'categoryId' | 'currency'>,
  sums: readonly CategorySum[],
  rates: ExchangeRates,
): CategorySpending {
  const categorySums = sums.filter((sum) => sum.categoryId === categoryId);
  const localSums = categorySums.filter((sum) => sum.currency === currency);
  const foreignSums = categorySums.filter((sum) => sum.currency !== currency);
  const { total, missingCurrencies } = sumInHomeCurrency(foreignSums, rates);
  const converted = convertAmount({ amount: total, currency: rates.homeCurrency }, currency, rates);
  const isUnconvertible = converted === null && total !== 0;
  return {
    spent: sumBy(localSums, (sum) => sum.amount) + (converted ?? 0),
    missingCurrencies: isUnconvertible ? [...missingCurrencies, currency] : missingCurrencies,
  };
}

function getBudgetLevel({ monthlyLimit, alertAtPct }: Budget, spent: MinorUnits): BudgetLevel {
  if (spent >= monthlyLimit) return 'limit';
  return spent * 100 >= monthlyLimit * alertAtPct ? 'threshold' : 'under';
}

export function getBudgetProgress(
  budget: Budget,
  sums: readonly CategorySum[],
  rates: ExchangeRates,
): BudgetProgress {
  const spending = getCategorySpending(budget, sums, rates);
  return {
    ...spending,
    budget,
    remaining: budget.monthlyLimit - spending.spent,
    level: getBudgetLevel(budget, spending.spent),
  };
}

/** Counts `today` as a day that is left. */
export function countDaysLeft(today: IsoDate): number {
  return countDaysInMonth(today) - getDayOfMonth(today) + 1;
}

/** Rounds down, so that spending it every day stays within the limit. */
export function getDailyAllowance(remaining: MinorUnits, today: IsoDate): MinorUnits {
  return Math.floor(Math.max(0, remaining) / countDaysLeft(today));
}

/** Returns a positive number when `left` is the higher level. */
export function compareLevels(left: BudgetLevel, right: BudgetLevel): number {
  return BUDGET_LEVELS.indexOf(left) - BUDGET_LEVELS.indexOf(right);
}

export function isAlertDue({ budget, level }: BudgetProgress, month: YearMonth): boolean {
  return compareLevels(level, budget.alertedMonth === month ? budget.alertedLevel : 'under') > 0;
}

/** Returns the monthly mean of three months' spending, rounded up to a multiple of 10, or `null`. */
export function suggestMonthlyLimit(totalSpent: MinorUnits): MinorUnits | null {
  if (totalSpent <= 0) return null;
  return Math.ceil(totalSpent / (SUGGESTION_MONTH_COUNT * SUGGESTION_STEP)) * SUGGESTION_STEP;
}
