import { MONTHS_PER_YEAR } from '@/domain/dates';
import { MAX_PROJECTION_YEARS } from '@/domain/loans/amortization';
import { calculateInterest, sumBy, type MinorUnits } from '@/domain/money';

export type PayoffStrategy = 'avalanche' | 'snowball';

/** `minimums` pays each debt its own minimum and rolls nothing over. */
export const PAYOFF_METHODS = ['avalanche', 'snowball', 'minimums'] as const;
export type PayoffMethod = (typeof PAYOFF_METHODS)[number];

const MAX_MONTH_COUNT = MAX_PROJECTION_YEARS * MONTHS_PER_YEAR;

export interface PayoffDebt {
  id: string;
  balance: MinorUnits;
  annualRatePercent: number;
  minimumPayment: MinorUnits;
}

export interface PayoffMonth {
  /** What each debt receives, in the order of the plan's `debts`. */
  payments: MinorUnits[];
  interest: MinorUnits;
  /** The total that is owed after this month's payments. */
  balance: MinorUnits;
}

export interface PlannedDebt<Debt extends PayoffDebt = PayoffDebt> {
  debt: Debt;
  /** The month of the last payment, counted from 1. `null` when the plan does not end the debt. */
  monthCount: number | null;
}

export interface PayoffPlan<Debt extends PayoffDebt = PayoffDebt> {
  /** `null` when the debts do not end within 100 years. */
  monthCount: number | null;
  /** The interest over `months`. */
  totalInterest: MinorUnits;
  /** In the order in which they receive the extra payment. */
  debts: PlannedDebt<Debt>[];
  months: PayoffMonth[];
}

interface DebtState<Debt extends PayoffDebt> extends PlannedDebt<Debt> {
  balance: MinorUnits;
}

/** The sort is stable, so tied debts keep the order of the input. */
const COMPARATORS: Record<PayoffStrategy, (left: PayoffDebt, right: PayoffDebt) => number> = {
  avalanche: (left, right) => right.annualRatePercent - left.annualRatePercent,
  snowball: (left, right) => left.balance - right.balance,
};

/** Adds interest, pays the minimums, then sends the rest of `budget` down the order. */
function simulateMonth(states: DebtState<PayoffDebt>[], budget: MinorUnits): PayoffMonth {
  const month: PayoffMonth = { payments: [], interest: 0, balance: 0 };
  let surplus = budget;
  for (const state of states) {
    const { annualRatePercent, minimumPayment } = state.debt;
    const interest = calculateInterest(state.balance, annualRatePercent, MONTHS_PER_YEAR);
    const payment = Math.min(minimumPayment, state.balance + interest);
    state.balance += interest - payment;
    surplus -= payment;
    month.interest += interest;
    month.payments.push(payment);
  }
  states.forEach((state, index) => {
    const payment = Math.min(Math.max(0, surplus), state.balance);
    state.balance -= payment;
    surplus -= payment;
    month.payments[index] = (month.payments[index] ?? 0) + payment;
    month.balance += state.balance;
  });
  return month;
}

function simulatePlan<Debt extends PayoffDebt>(
  orderedDebts: readonly Debt[],
  budget: MinorUnits,
): PayoffPlan<Debt> {
  const states = orderedDebts.map((debt): DebtState<Debt> => ({
    debt,
    balance: debt.balance,
    monthCount: null,
  }));
  const months: PayoffMonth[] = [];
  let balance = sumBy(states, (state) => state.balance);
  // A balance that compounds past the safe integers can no longer be counted, let alone repaid.
  while (balance > 0 && balance <= Number.MAX_SAFE_INTEGER && months.length < MAX_MONTH_COUNT) {
    const month = simulateMonth(states, budget);
    months.push(month);
    balance = month.balance;
    for (const state of states) {
      if (state.balance === 0) state.monthCount ??= months.length;
    }
  }
  return {
    monthCount: balance === 0 ? months.length : null,
    totalInterest: sumBy(months, ({ interest }) => interest),
    debts: states.map(({ debt, monthCount }) => ({ debt, monthCount })),
    months,
  };
}

function listOpenDebts<Debt extends PayoffDebt>(debts: readonly Debt[]): Debt[] {
  return debts.filter(({ balance }) => balance > 0);
}

interface PayoffInput<Debt> {
  debts: readonly Debt[];
  extraPayment: MinorUnits;
  strategy: PayoffStrategy;
}

/** The monthly total stays at the starting minimums plus `extraPayment`. */
export function calculatePayoffPlan<Debt extends PayoffDebt>({
  debts,
  extraPayment,
  strategy,
}: PayoffInput<Debt>): PayoffPlan<Debt> {
  const orderedDebts = listOpenDebts(debts).sort(COMPARATORS[strategy]);
  const minimumTotal = sumBy(orderedDebts, ({ minimumPayment }) => minimumPayment);
  return simulatePlan(orderedDebts, minimumTotal + extraPayment);
}

/** Pays each debt its own minimum until it ends, and orders the debts by when they end. */
export function calculateMinimumsPlan<Debt extends PayoffDebt>(
  debts: readonly Debt[],
): PayoffPlan<Debt> {
  const endedDebts = simulatePlan(listOpenDebts(debts), 0).debts.sort(
    (left, right) => (left.monthCount ?? MAX_MONTH_COUNT) - (right.monthCount ?? MAX_MONTH_COUNT),
  );
  return simulatePlan(
    endedDebts.map(({ debt }) => debt),
    0,
  );
}
