import { isDateInRange, type IsoDate } from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import { getNominalRange } from '@/domain/dueDates/nominalRange';
import type { PaymentOutcome } from '@/domain/payments';
import type { DueItem, DueStatus, Milestone, Schedule, ScheduleQuery } from '@/domain/schedule';
import { listInstallments } from './installments';
import { getPaymentNumber } from './loan';
import { summarizeLoans, type LoansState, type LoanSummary } from './loanSummary';
import type { Installment } from './trackLoan';

export function getInstallmentStatus(
  { remainingAmount }: Installment,
  dueDate: IsoDate,
  today: IsoDate,
): DueStatus {
  if (remainingAmount === 0) return 'paid';
  return dueDate < today ? 'overdue' : 'unpaid';
}

function createDueItem(
  { loan, paymentCount, nextInstallment }: LoanSummary,
  installment: Installment,
  date: IsoDate,
  today: IsoDate,
): DueItem {
  const { index, nominalDate, paidAmount, remainingAmount } = installment;
  return {
    id: `${loan.kind}:${loan.id}:${index}`,
    kind: loan.kind,
    targetId: loan.id,
    name: loan.name,
    isDemo: loan.isDemo,
    nominalDate,
    date,
    cycleKey: String(index),
    currency: loan.currency,
    status: getInstallmentStatus(installment, date, today),
    scheduledAmount: paidAmount + remainingAmount,
    paidAmount,
    remainingAmount,
    remainingMinimum: remainingAmount,
    isEstimate: false,
    isAutopay: loan.autopayStartDate !== null,
    isPayable: remainingAmount > 0 && (date <= today || index === nextInstallment?.index),
    billedToCardId: null,
    installment:
      loan.kind === 'line' ? null : { number: getPaymentNumber(loan, index), count: paymentCount },
  };
}

function createEndMilestone({ loan, monthlyPayment }: LoanSummary, date: IsoDate): Milestone {
  return {
    id: `debtEnd:${loan.id}:end`,
    kind: 'debtEnd',
    targetId: loan.id,
    name: loan.name,
    isDemo: loan.isDemo,
    date,
    amount: monthlyPayment,
    currency: loan.currency,
  };
}

export function getLoanSchedule(state: LoansState, query: ScheduleQuery): Schedule {
  const { range, today, region } = query;
  const nominalRange = getNominalRange(range);
  const schedule: Schedule = { dueItems: [], milestones: [] };
  for (const summary of summarizeLoans(state, query)) {
    const { shiftsToBusinessDay } = summary.loan;
    for (const installment of listInstallments(
      summary,
      shiftsToBusinessDay ? nominalRange : range,
    )) {
      const { date } = shiftDueDate(installment.nominalDate, region, shiftsToBusinessDay);
      if (!isDateInRange(date, range)) continue;
      schedule.dueItems.push(createDueItem(summary, installment, date, today));
    }
    if (summary.balance > 0 && summary.endDate && isDateInRange(summary.endDate, range)) {
      schedule.milestones.push(createEndMilestone(summary, summary.endDate));
    }
  }
  return schedule;
}

/** Lists the installments due in the range that are paid or overdue. */
export function listLoanPaymentOutcomes(state: LoansState, query: ScheduleQuery): PaymentOutcome[] {
  const { range, today, region } = query;
  return state.loans.flatMap((tracked) =>
    listInstallments(tracked, getNominalRange(range)).flatMap((installment) => {
      const { nominalDate, lastPaymentDate } = installment;
      const { date } = shiftDueDate(nominalDate, region, tracked.loan.shiftsToBusinessDay);
      const status = getInstallmentStatus(installment, date, today);
      if (status === 'unpaid' || !isDateInRange(date, range)) return [];
      const isOnTime = status === 'paid' && lastPaymentDate !== null && lastPaymentDate <= date;
      return [{ id: `${tracked.loan.id}:${installment.index}`, dueDate: date, isOnTime }];
    }),
  );
}
