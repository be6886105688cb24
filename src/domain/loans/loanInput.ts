import { getDayOfMonth, type IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import { findOpenInstallment, getProjectedIndex } from './installments';
import type { Loan, LoanAdjustment, LoanRecords, LoanTerms } from './loan';
import { getNominalDate, type TrackedLoan } from './trackLoan';

/** A loan as the user states it: what is owed today and what happens from the next due date. */
export interface LoanInput
  extends
    Omit<Loan, 'openingBalance' | 'autopayStartDate' | 'createdAt' | 'isDemo'>,
    Pick<LoanTerms, 'frequency' | 'annualRatePercent' | 'paymentAmount'> {
  balance: MinorUnits;
  /** The nominal date of the next installment. */
  nextDueDate: IsoDate;
  isAutopay: boolean;
}

export function hasLoanActivity({ payments, adjustments }: LoanRecords): boolean {
  return payments.length + adjustments.length > 0;
}

/** Returns the installment from which an edit applies: the first after the last paid one. */
function getEditIndex(tracked: TrackedLoan, today: IsoDate): number {
  const lastPaid = tracked.history.findLast(({ remainingAmount }) => remainingAmount === 0);
  const index = findOpenInstallment(tracked, lastPaid?.index)?.index;
  return Math.max(tracked.terms.firstIndex, index ?? getProjectedIndex(tracked, today));
}

export function toLoanInput(tracked: TrackedLoan, today: IsoDate): LoanInput {
  const { openingBalance, autopayStartDate, createdAt, isDemo, ...details } = tracked.loan;
  const { frequency, annualRatePercent, paymentAmount } = tracked.terms;
  return {
    ...details,
    frequency,
    annualRatePercent,
    paymentAmount,
    balance: tracked.balance,
    nextDueDate: getNominalDate(tracked.terms, getEditIndex(tracked, today)),
    isAutopay: autopayStartDate !== null,
  };
}

interface RecordContext {
  today: IsoDate;
  createdAt: number;
  isDemo: boolean;
}

export function createLoanRecords(
  input: LoanInput,
  { today, createdAt, isDemo }: RecordContext,
): LoanRecords & { termsHistory: [LoanTerms] } {
  const { balance, nextDueDate, isAutopay, frequency, annualRatePercent, paymentAmount, ...rest } =
    input;
  const earliestDate = nextDueDate < today ? nextDueDate : today;
  const autopayStartDate = isAutopay ? earliestDate : null;
  const terms: LoanTerms = {
    loanId: input.id,
    firstIndex: 0,
    firstDueDate: nextDueDate,
    anchorDay: getDayOfMonth(nextDueDate),
    frequency,
    annualRatePercent,
    paymentAmount,
    isDemo,
  };
  return {
    loan: { ...rest, openingBalance: balance, autopayStartDate, createdAt, isDemo },
    termsHistory: [terms],
    payments: [],
    adjustments: [],
  };
}

/** Applies `input` from the next installment on. A changed balance becomes a correction. */
export function editLoanRecords(
  tracked: TrackedLoan,
  input: LoanInput,
  { today, correctionId }: { today: IsoDate; correctionId: string },
): LoanRecords {
  const { loan, terms, payments, adjustments } = tracked;
  const stated = createLoanRecords(input, { ...loan, today });
  const autopayStartDate = input.isAutopay ? (loan.autopayStartDate ?? today) : null;
  const editIndex = getEditIndex(tracked, today);
  const keepsDates =
    input.frequency === terms.frequency && input.nextDueDate === getNominalDate(terms, editIndex);
  const newTerms = { ...stated.termsHistory[0], ...(keepsDates && { anchorDay: terms.anchorDay }) };
  if (!hasLoanActivity(tracked)) {
    return { ...stated, loan: { ...stated.loan, autopayStartDate }, termsHistory: [newTerms] };
  }

  const correction: LoanAdjustment = {
    id: correctionId,
    loanId: loan.id,
    kind: 'correction',
    date: today,
    amount: input.balance - tracked.balance + tracked.overpaidAmount,
    installmentIndex: Math.max(editIndex, tracked.projectionIndex),
    isDemo: loan.isDemo,
  };
  const { openingBalance, currency } = loan;
  return {
    loan: { ...stated.loan, openingBalance, currency, autopayStartDate },
    termsHistory: [
      ...tracked.termsHistory.filter(({ firstIndex }) => firstIndex < editIndex),
      { ...newTerms, firstIndex: editIndex },
    ],
    payments,
    adjustments: input.balance === tracked.balance ? adjustments : [...adjustments, correction],
  };
}
