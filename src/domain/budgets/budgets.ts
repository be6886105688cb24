import { countDaysInMonth, getDayOfMonth, type IsoDate, type YearMonth } from '@/domain/dates';
import { convertAmount, sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import { getWholePercentRatio, type CategorySum } from '@/domain/ledger/totals';
import { sumBy, type Currency, type MinorUnits } from '@/domain/money';

export const DEFAULT_ALERT_PERCENT = 80;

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

export interface BudgetInput extends Pick<Budget, 'categoryId' | 'monthlyLimit' | 'currency'> {
  /** Defaults to the budget's present threshold. */
  alertAtPct?: number;
  /** Applies to a new budget only. */
  isDemo?: boolean;
}

interface CategorySpending {
  spent: MinorUnits;
  /** Currencies that `spent` leaves out for lack of a rate. */
  missingCurrencies: Currency[];
}

export interface BudgetProgress extends CategorySpending {
  budget: Budget;
  /** Negative when the budget is exceeded. */
  remaining: MinorUnits;
  /** `spent` as a ratio of the limit. */
  ratio: number;
  level: BudgetLevel;
}

export function createBudget(input: BudgetInput, existing?: Budget): Budget {
  return {
    categoryId: input.categoryId,
    monthlyLimit: input.monthlyLimit,
    currency: input.currency,
    alertAtPct: input.alertAtPct ?? existing?.alertAtPct ?? DEFAULT_ALERT_PERCENT,
    alertedLevel: existing?.alertedLevel ?? 'under',
    alertedMonth: existing?.alertedMonth ?? null,
    isDemo: existing?.isDemo ?? input.isDemo ?? false,
  };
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
    ratio: getWholePercentRatio(spending.spent, budget.monthlyLimit),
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
function compareLevels(left: BudgetLevel, right: BudgetLevel): number {
  return BUDGET_LEVELS.indexOf(left) - BUDGET_LEVELS.indexOf(right);
}

export function isAlertDue({ budget, level }: BudgetProgress, month: YearMonth): boolean {
  return compareLevels(level, budget.alertedMonth === month ? budget.alertedLevel : 'under') > 0;
}

/** Returns the announced level that a changed budget keeps: a raised limit re-arms its alerts. */
export function getRearmedLevel({ budget, level }: BudgetProgress): BudgetLevel {
  return compareLevels(level, budget.alertedLevel) < 0 ? level : budget.alertedLevel;
}

interface BudgetTotals {
  limit: MinorUnits;
  spent: MinorUnits;
  missingCurrencies: Currency[];
}

/** Adds the budgets in the home currency. */
export function sumBudgets(
  allProgress: readonly BudgetProgress[],
  rates: ExchangeRates,
): BudgetTotals {
  const limits = allProgress.map(({ budget }) => ({
    amount: budget.monthlyLimit,
    currency: budget.currency,
  }));
  const spending = allProgress.map(({ budget, spent }) => ({
    amount: spent,
    currency: budget.currency,
  }));
  const { total: limit, missingCurrencies } = sumInHomeCurrency(limits, rates);
  return {
    limit,
    spent: sumInHomeCurrency(spending, rates).total,
    missingCurrencies: [
      ...missingCurrencies,
      ...allProgress.flatMap((item) => item.missingCurrencies),
    ],
  };
}
