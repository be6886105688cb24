import type { IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import { findInstallment, findOpenInstallment, getProjectedIndex } from './installments';
import { trackLoan, type Installment, type TrackedLoan } from './trackLoan';

export interface LoanPaymentDraft {
  amount: MinorUnits;
  date: IsoDate;
  /** An extra payment goes to principal and leaves the installments due. */
  isExtra: boolean;
  /** The installment that the payment covers. The default is the earliest unpaid one. */
  cycleKey?: string | null;
}

function findCoveredInstallment(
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
  const unpaidInterest = installment ? installment.interest - installment.paidAmount : 0;
  return tracked.balance + Math.max(0, unpaidInterest);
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
