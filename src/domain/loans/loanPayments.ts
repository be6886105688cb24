import type { IsoDate } from '@/domain/dates';
import { sumBy, type MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import {
  findInstallment,
  findOpenInstallment,
  getEndIndex,
  getProjectedIndex,
} from './installments';
import { getUnpaidInterest, trackLoan, type Installment, type TrackedLoan } from './trackLoan';

export interface LoanPaymentDraft {
  amount: MinorUnits;
  date: IsoDate;
  /** An extra payment goes to principal and leaves the installments due. */
  isExtra: boolean;
  /** The installment that the payment covers. The default is the earliest unpaid one. */
  cycleKey?: string | null;
}

export function findCoveredInstallment(
  tracked: TrackedLoan,
  { isExtra, cycleKey }: Pick<LoanPaymentDraft, 'isExtra' | 'cycleKey'>,
): Installment | null {
  if (isExtra) return null;
  return cycleKey ? findInstallment(tracked, Number(cycleKey)) : findOpenInstallment(tracked);
}

/** Returns the payment that ends the debt: the balance, and a covered installment's interest. */
export function getPayoffAmount(
  tracked: TrackedLoan,
  draft: Pick<LoanPaymentDraft, 'isExtra' | 'cycleKey'>,
): MinorUnits {
  const installment = findCoveredInstallment(tracked, draft);
  return tracked.balance + (installment ? getUnpaidInterest(installment) : 0);
}

/** Decides what a payment counts toward. */
export function allocatePayment(
  tracked: TrackedLoan,
  draft: LoanPaymentDraft,
): Pick<Payment, 'kind' | 'cycleKey'> {
  const installment = findCoveredInstallment(tracked, draft);
  if (!installment) {
    const cycleKey = draft.cycleKey ?? String(getProjectedIndex(tracked, draft.date));
    return { kind: 'extra', cycleKey };
  }
  const kind = draft.amount === installment.remainingAmount ? 'full' : 'other';
  return { kind, cycleKey: String(installment.index) };
}

/** Returns the loan as it would be without the payment, which is how an edit of it is judged. */
export function omitPayment(tracked: TrackedLoan, paymentId: string): TrackedLoan {
  const payments = tracked.payments.filter(({ id }) => id !== paymentId);
  return payments.length === tracked.payments.length
    ? tracked
    : trackLoan({ ...tracked, payments });
}

interface PaymentPreview {
  balance: MinorUnits;
  /** What the covered installment would still lack. */
  stillDueAmount: MinorUnits;
  savedInterest: MinorUnits;
  savedPaymentCount: number;
}

function sumInterest({ history, projection }: TrackedLoan): MinorUnits {
  return sumBy(history, ({ interest }) => interest) + projection.totalInterest;
}

export function previewPayment(tracked: TrackedLoan, draft: LoanPaymentDraft): PaymentPreview {
  const payment: Payment = {
    ...allocatePayment(tracked, draft),
    id: 'preview',
    targetType: 'loan',
    targetId: tracked.loan.id,
    date: draft.date,
    amount: draft.amount,
    isAutomatic: false,
    createdAt: 0,
    isDemo: false,
  };
  const result = trackLoan({ ...tracked, payments: [...tracked.payments, payment] });
  const dueAmount = findCoveredInstallment(tracked, draft)?.remainingAmount ?? 0;
  const isComparable = tracked.projection.outcome === 'paidOff';
  return {
    balance: result.balance,
    stillDueAmount: Math.max(0, dueAmount - draft.amount),
    savedInterest: isComparable ? sumInterest(tracked) - sumInterest(result) : 0,
    savedPaymentCount: isComparable ? getEndIndex(tracked) - getEndIndex(result) : 0,
  };
}
