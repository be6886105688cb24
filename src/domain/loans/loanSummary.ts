import type { Region } from '@duemap/contracts';
import { memoizeByDate, type DateContext } from '@/domain/dateContext';
import { addDays, type IsoDate } from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import { roundAmount, sumBy, type MinorUnits } from '@/domain/money';
import type { DueDate } from '@/domain/schedule';
import { getMonthlyPayment } from './amortization';
import { findInstallment, findOpenInstallment, getEndIndex } from './installments';
import type { Installment, TrackedLoan } from './trackLoan';

interface DatedInstallment extends Installment, DueDate {}

/** `unused`: a line with nothing drawn. A line never finishes, since it can be drawn on again. */
export type LoanStatus = 'current' | 'overdue' | 'endless' | 'finished' | 'unused';

export interface LoanSummary extends TrackedLoan {
  status: LoanStatus;
  overdueInstallments: DatedInstallment[];
  overdueAmount: MinorUnits;
  /** The earliest unpaid installment, overdue or not. */
  nextInstallment: DatedInstallment | null;
  /** The number of payments from first to last. `null` for a line and a debt that does not end. */
  paymentCount: number | null;
  /** The date of the last payment, made or projected. `null` for a debt that does not end. */
  endDate: IsoDate | null;
  monthlyPayment: MinorUnits;
}

export function isLoanFinished({ loan, balance }: TrackedLoan): boolean {
  return balance === 0 && loan.kind !== 'line';
}

/** Rounds down to whole percents, so that only a finished debt reads as fully repaid. */
export function getRepaidRatio({ loan, balance }: TrackedLoan): number {
  return Math.max(0, Math.floor((100 * (loan.principal - balance)) / loan.principal) / 100);
}

export function addDueDate(
  { loan }: TrackedLoan,
  installment: Installment,
  region: Region,
): DatedInstallment {
  const { date } = shiftDueDate(installment.nominalDate, region, loan.shiftsToBusinessDay);
  return { ...installment, date };
}

/** Lists the unpaid installments in order, through the first one that is not overdue. */
function listPayableInstallments(
  tracked: TrackedLoan,
  { today, region }: DateContext,
): DatedInstallment[] {
  const installments: DatedInstallment[] = [];
  let installment = findOpenInstallment(tracked);
  while (installment) {
    const dated = addDueDate(tracked, installment, region);
    installments.push(dated);
    installment = dated.date < today ? findOpenInstallment(tracked, dated.index) : null;
  }
  return installments;
}

/** Lists the unpaid installments that autopay covers and that are due by today. */
export function listAutopayInstallments(
  tracked: TrackedLoan,
  { today, region }: DateContext,
): DatedInstallment[] {
  const { autopayStartDate } = tracked.loan;
  if (autopayStartDate === null) return [];
  return listPayableInstallments(tracked, { today: addDays(today, 1), region }).filter(
    ({ date }) => date >= autopayStartDate && date <= today,
  );
}

function getEndDate(tracked: TrackedLoan, endIndex: number, region: Region): IsoDate | null {
  if (tracked.balance === 0) return tracked.payments.at(-1)?.date ?? null;
  const lastInstallment = endIndex === Infinity ? null : findInstallment(tracked, endIndex - 1);
  return lastInstallment && addDueDate(tracked, lastInstallment, region).date;
}

function getStatus(tracked: TrackedLoan, isOverdue: boolean): LoanStatus {
  if (tracked.balance === 0) return isLoanFinished(tracked) ? 'finished' : 'unused';
  if (isOverdue) return 'overdue';
  return tracked.projection.outcome === 'paidOff' ? 'current' : 'endless';
}

export function summarizeLoan(tracked: TrackedLoan, context: DateContext): LoanSummary {
  const { loan } = tracked;
  const payableInstallments = listPayableInstallments(tracked, context);
  const overdueInstallments = payableInstallments.filter(({ date }) => date < context.today);
  const endIndex = getEndIndex(tracked);
  const hasPaymentCount = loan.kind !== 'line' && endIndex !== Infinity;
  return {
    ...tracked,
    status: getStatus(tracked, overdueInstallments.length > 0),
    overdueInstallments,
    overdueAmount: sumBy(overdueInstallments, ({ remainingAmount }) => remainingAmount),
    nextInstallment: payableInstallments[0] ?? null,
    paymentCount: hasPaymentCount ? loan.priorPaymentCount + endIndex : null,
    endDate: getEndDate(tracked, endIndex, context.region),
    monthlyPayment: tracked.balance === 0 ? 0 : roundAmount(getMonthlyPayment(tracked.terms)),
  };
}

export interface LoansState {
  loans: readonly TrackedLoan[];
}

export const summarizeLoans = memoizeByDate((state: LoansState, context) =>
  state.loans.map((tracked) => summarizeLoan(tracked, context)),
);
