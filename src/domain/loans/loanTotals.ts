import { compareDates } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates, type HomeTotal } from '@/domain/exchangeRates';
import type { MinorUnits } from '@/domain/money';
import { getMonthlyPayment } from './amortization';
import type { LoanSummary } from './loanSummary';

/** Orders debts by their next due date, with those that owe nothing last. */
export function compareByNextDueDate(left: LoanSummary, right: LoanSummary): number {
  if (left.nextInstallment && right.nextInstallment) {
    return compareDates(left.nextInstallment.date, right.nextInstallment.date);
  }
  return Number(left.nextInstallment === null) - Number(right.nextInstallment === null);
}

export function sumLoanTotals(
  summaries: readonly LoanSummary[],
  rates: ExchangeRates,
): Record<'balance' | 'monthlyPayment' | 'availableCredit', HomeTotal> {
  function sumAmounts(getAmount: (summary: LoanSummary) => MinorUnits): HomeTotal {
    return sumInHomeCurrency(
      summaries.map((summary) => ({ amount: getAmount(summary), currency: summary.loan.currency })),
      rates,
    );
  }

  return {
    balance: sumAmounts(({ balance }) => balance),
    monthlyPayment: sumAmounts(({ balance, terms }) =>
      balance > 0 ? getMonthlyPayment(terms) : 0,
    ),
    availableCredit: sumAmounts(({ loan, balance }) =>
      loan.kind === 'line' ? Math.max(0, loan.principal - balance) : 0,
    ),
  };
}
