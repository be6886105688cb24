import { isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import { sumBy, type MinorUnits } from '@/domain/money';
import { getNextOccurrenceIndex } from '@/domain/recurrence';
import { buildAmortizationRow } from './amortization';
import { getLoanRecurrence, toRepaymentTerms } from './loan';
import { getNominalDate, getUnpaidInterest, type Installment, type TrackedLoan } from './trackLoan';

/** Returns the index after the last installment, or `Infinity` for a debt that does not end. */
export function getEndIndex({ projection, projectionIndex, history }: TrackedLoan): number {
  if (projection.outcome !== 'paidOff') return Infinity;
  if (projection.rows.length > 0) return projectionIndex + projection.rows.length;
  return (history.at(-1)?.index ?? -1) + 1;
}

/** Returns the first index after the history whose nominal date is on or after `date`. */
export function getProjectedIndex({ terms, projectionIndex }: TrackedLoan, date: IsoDate): number {
  const index = terms.firstIndex + getNextOccurrenceIndex(getLoanRecurrence(terms), date);
  return Math.max(projectionIndex, index);
}

/** Returns `null` for an index on which nothing is due. */
export function findInstallment(tracked: TrackedLoan, index: number): Installment | null {
  const { terms, history, projection, projectionIndex, projectionBalance } = tracked;
  if (index < projectionIndex) return history.find((entry) => entry.index === index) ?? null;
  // A debt that does not end has no rows, and its next payment stands for all that follow.
  const row =
    projection.outcome === 'paidOff'
      ? projection.rows[index - projectionIndex]
      : buildAmortizationRow(projectionBalance, toRepaymentTerms(terms), 1);
  if (!row) return null;
  return {
    index,
    nominalDate: getNominalDate(terms, index),
    interest: row.interest,
    paidAmount: 0,
    remainingAmount: row.paymentAmount,
    balance: row.balance,
    lastPaymentDate: null,
  };
}

/** Lists the installments whose nominal date is in `range`. */
export function listInstallments(tracked: TrackedLoan, range: DateRange): Installment[] {
  const installments = tracked.history.filter(({ nominalDate }) =>
    isDateInRange(nominalDate, range),
  );
  let installment = findInstallment(tracked, getProjectedIndex(tracked, range.startDate));
  while (installment && installment.nominalDate <= range.endDate) {
    installments.push(installment);
    installment = findInstallment(tracked, installment.index + 1);
  }
  return installments;
}

/** Returns the earliest installment after `previousIndex` that is not paid in full. */
export function findOpenInstallment(tracked: TrackedLoan, previousIndex = -1): Installment | null {
  return (
    tracked.history.find(
      ({ index, remainingAmount }) => index > previousIndex && remainingAmount > 0,
    ) ?? findInstallment(tracked, Math.max(tracked.projectionIndex, previousIndex + 1))
  );
}

/** Counts what is still to pay on a debt that ends. */
export function getRemainingTotals({ history, projection }: TrackedLoan): {
  paymentCount: number;
  interest: MinorUnits;
} {
  const arrears = history.filter(({ remainingAmount }) => remainingAmount > 0);
  return {
    paymentCount: arrears.length + projection.rows.length,
    interest: sumBy(arrears, getUnpaidInterest) + projection.totalInterest,
  };
}

/** Lists every installment from the first. A debt that does not end lists only its history. */
export function listAllInstallments(tracked: TrackedLoan): Installment[] {
  const projected = tracked.projection.rows.flatMap(
    (_, offset) => findInstallment(tracked, tracked.projectionIndex + offset) ?? [],
  );
  return [...tracked.history, ...projected];
}
