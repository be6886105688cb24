import type { CardSummary } from '@/domain/cards/cardSummary';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import type { LoanKind } from '@/domain/loans/loan';
import type { LoanSummary } from '@/domain/loans/loanSummary';
import type { Currency, MinorUnits } from '@/domain/money';
import type { PayoffDebt } from './payoffPlan';

export interface DebtIdentity {
  id: string;
  kind: 'card' | LoanKind;
  name: string;
  isDemo: boolean;
}

/** Amounts are in the home currency. */
export interface NamedDebt extends PayoffDebt, DebtIdentity {}

/** A debt in its own currency. */
export interface SourceDebt extends DebtIdentity {
  currency: Currency;
  balance: MinorUnits;
  annualRatePercent: number | null;
  minimumPayment: MinorUnits;
}

export interface ExcludedDebt extends SourceDebt {
  reason: 'noInterestRate' | 'noExchangeRate';
}

export interface PayoffDebts {
  debts: NamedDebt[];
  excludedDebts: ExcludedDebt[];
}

export function toCardDebt({ card, balance }: CardSummary): SourceDebt {
  const { id, name, isDemo, currency, aprPercent, minimumDue } = card;
  const terms = { annualRatePercent: aprPercent, minimumPayment: minimumDue };
  return { id, kind: 'card', name, isDemo, currency, balance, ...terms };
}

export function toLoanDebt({ loan, balance, terms, monthlyPayment }: LoanSummary): SourceDebt {
  const { id, kind, name, isDemo, currency } = loan;
  const { annualRatePercent } = terms;
  return {
    id,
    kind,
    name,
    isDemo,
    currency,
    balance,
    annualRatePercent,
    minimumPayment: monthlyPayment,
  };
}

/** Converts the open debts to the home currency, and sets aside those whose cost is unknown. */
export function collectPayoffDebts(
  sources: readonly SourceDebt[],
  rates: ExchangeRates,
): PayoffDebts {
  const result: PayoffDebts = { debts: [], excludedDebts: [] };
  for (const source of sources.filter(({ balance }) => balance > 0)) {
    const { currency, annualRatePercent, ...debt } = source;
    const balance = convertAmount({ amount: debt.balance, currency }, rates.homeCurrency, rates);
    const minimum = { amount: debt.minimumPayment, currency };
    const minimumPayment = convertAmount(minimum, rates.homeCurrency, rates);
    if (annualRatePercent === null) {
      result.excludedDebts.push({ ...source, reason: 'noInterestRate' });
    } else if (balance === null || minimumPayment === null) {
      result.excludedDebts.push({ ...source, reason: 'noExchangeRate' });
    } else {
      result.debts.push({ ...debt, balance, annualRatePercent, minimumPayment });
    }
  }
  return result;
}
