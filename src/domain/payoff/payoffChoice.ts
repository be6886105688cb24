import { MINOR_UNITS_PER_MAJOR_UNIT } from '@duemap/contracts';
import { addMonths, getYearMonth, type IsoDate, type YearMonth } from '@/domain/dates';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import { sumBy, type Currency, type MinorUnits } from '@/domain/money';
import {
  calculateMinimumsPlan,
  calculatePayoffPlan,
  type PayoffDebt,
  type PayoffMethod,
  type PayoffPlan,
  type PayoffStrategy,
} from './payoffPlan';

/** The plan that the user follows. Its dates are always recomputed from today's balances. */
export interface PayoffChoice {
  method: PayoffMethod;
  extraPayment: MinorUnits;
  currency: Currency;
  isDemo: boolean;
}

/** Returns `null` when the choice is in a former home currency that has no rate. */
export function getHomeExtraPayment(choice: PayoffChoice, rates: ExchangeRates): MinorUnits | null {
  const extra = { amount: choice.extraPayment, currency: choice.currency };
  return convertAmount(extra, rates.homeCurrency, rates);
}

export function calculateMethodPlan<Debt extends PayoffDebt>(
  debts: readonly Debt[],
  method: PayoffMethod,
  extraPayment: MinorUnits,
): PayoffPlan<Debt> {
  if (method === 'minimums') return calculateMinimumsPlan(debts);
  return calculatePayoffPlan({ debts, extraPayment, strategy: method });
}

/** A plan's month 1 is next month. */
export function getPlanMonth(today: IsoDate, monthNumber: number): YearMonth {
  return addMonths(getYearMonth(today), monthNumber);
}

/** Returns the smallest extra payment, in whole currency units, with which the debts end. */
export function findRequiredExtraPayment(
  debts: readonly PayoffDebt[],
  strategy: PayoffStrategy,
): MinorUnits {
  let low = 0;
  // One month's interest is below the balance at any rate that the forms accept.
  let high = Math.ceil((2 * sumBy(debts, ({ balance }) => balance)) / MINOR_UNITS_PER_MAJOR_UNIT);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const extraPayment = middle * MINOR_UNITS_PER_MAJOR_UNIT;
    if (calculatePayoffPlan({ debts, extraPayment, strategy }).monthCount === null)
      low = middle + 1;
    else high = middle;
  }
  return high * MINOR_UNITS_PER_MAJOR_UNIT;
}

/** Returns the end of the slider: the smallest 1, 2 or 5 times a power of ten above the minimums. */
export function getSuggestedMaxExtra(debts: readonly PayoffDebt[]): MinorUnits {
  const floor = Math.max(
    200 * MINOR_UNITS_PER_MAJOR_UNIT,
    sumBy(debts, ({ minimumPayment }) => minimumPayment),
    sumBy(debts, ({ balance }) => balance) / 50,
  );
  const magnitude = 10 ** Math.floor(Math.log10(floor));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= floor) ?? 10);
}
