import { DAYS_PER_WEEK, type IsoDate } from '@/domain/dates';
import type { Currency, MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import type { Recurrence } from '@/domain/recurrence';
import type { LoanFrequency, RepaymentTerms } from './amortization';

export const LOAN_KINDS = ['installment', 'line', 'plan'] as const;
export type LoanKind = (typeof LOAN_KINDS)[number];

export interface Loan {
  id: string;
  kind: LoanKind;
  name: string;
  currency: Currency;
  /** The amount first borrowed. For a line, its credit limit. */
  principal: MinorUnits;
  /** What was owed when the loan was added. */
  openingBalance: MinorUnits;
  /** The payments made before the loan was added. They only offset the installment numbers. */
  priorPaymentCount: number;
  shiftsToBusinessDay: boolean;
  /** Autopay logs the installments due on or after this date. `null` while autopay is off. */
  autopayStartDate: IsoDate | null;
  paymentAccountId: string | null;
  createdAt: number;
  isDemo: boolean;
}

/** The terms from one installment on. An edit adds a row, so paid installments keep their figures. */
export interface LoanTerms {
  loanId: string;
  /** Installments are indexed from 0, the first one due after the loan was added. */
  firstIndex: number;
  firstDueDate: IsoDate;
  anchorDay: number;
  frequency: LoanFrequency;
  /** `null` when unknown. The schedule then shows no interest. */
  annualRatePercent: number | null;
  paymentAmount: MinorUnits;
  isDemo: boolean;
}

export const LOAN_ADJUSTMENT_KINDS = ['draw', 'correction'] as const;

/** A change of the balance that is not a payment. */
export interface LoanAdjustment {
  id: string;
  loanId: string;
  kind: (typeof LOAN_ADJUSTMENT_KINDS)[number];
  date: IsoDate;
  /** Positive when the balance rises. */
  amount: MinorUnits;
  /** The first installment whose interest the change affects. */
  installmentIndex: number;
  isDemo: boolean;
}

/** Everything that is stored about one loan. */
export interface LoanRecords {
  loan: Loan;
  /** Ordered by `firstIndex`, starting at 0. */
  termsHistory: readonly LoanTerms[];
  /**
   * Ordered by date. `cycleKey` is an installment's index: the one that the payment covers, or for
   * an extra payment the first one whose interest it affects.
   */
  payments: readonly Payment[];
  adjustments: readonly LoanAdjustment[];
}

/** Returns the number that the lender gives the installment at `index`, counted from 1. */
export function getPaymentNumber({ priorPaymentCount }: Loan, index: number): number {
  return priorPaymentCount + index + 1;
}

export function getTermsAt({ loan, termsHistory }: LoanRecords, index: number): LoanTerms {
  const terms = termsHistory.findLast(({ firstIndex }) => firstIndex <= index);
  if (!terms) throw new Error(`Loan ${loan.id} has no terms for installment index ${index}`);
  return terms;
}

export function toRepaymentTerms(
  terms: Pick<LoanTerms, 'annualRatePercent' | 'frequency' | 'paymentAmount'>,
): RepaymentTerms {
  const { annualRatePercent, frequency, paymentAmount } = terms;
  return { annualRatePercent: annualRatePercent ?? 0, frequency, paymentAmount };
}

export function getLoanRecurrence(
  terms: Pick<LoanTerms, 'firstDueDate' | 'anchorDay' | 'frequency'>,
): Recurrence {
  const { firstDueDate: startDate, anchorDay, frequency } = terms;
  if (frequency === 'monthly') return { startDate, everyMonths: 1, anchorDay };
  return { startDate, everyDays: frequency === 'weekly' ? DAYS_PER_WEEK : 2 * DAYS_PER_WEEK };
}
