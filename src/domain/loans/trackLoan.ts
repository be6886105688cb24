import { groupBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import { sumBy, type MinorUnits } from '@/domain/money';
import { getOccurrenceDate } from '@/domain/recurrence';
import {
  buildAmortizationRow,
  buildAmortizationSchedule,
  type AmortizationSchedule,
} from './amortization';
import {
  getLoanRecurrence,
  getPaymentNumber,
  getTermsAt,
  toRepaymentTerms,
  type LoanRecords,
  type LoanTerms,
} from './loan';

export interface Installment {
  index: number;
  nominalDate: IsoDate;
  interest: MinorUnits;
  paidAmount: MinorUnits;
  remainingAmount: MinorUnits;
  /** What is owed once this installment and all earlier ones are paid. */
  balance: MinorUnits;
  lastPaymentDate: IsoDate | null;
}

/** A loan with everything that follows from its records alone, whatever the date. */
export interface TrackedLoan extends LoanRecords {
  /** The latest terms. */
  terms: LoanTerms;
  /** The principal that is owed now. */
  balance: MinorUnits;
  /** What the payments exceed the debt by, as they can after a draw is deleted. */
  overpaidAmount: MinorUnits;
  /** The installments that a record has touched or passed, paid or not. */
  history: Installment[];
  /** The index of the first installment after `history`. */
  projectionIndex: number;
  /** What is owed once `history` is paid. */
  projectionBalance: MinorUnits;
  projection: AmortizationSchedule;
}

export function getNominalDate(terms: LoanTerms, index: number): IsoDate {
  return getOccurrenceDate(getLoanRecurrence(terms), index - terms.firstIndex);
}

/** A payment covers the interest first. */
export function getUnpaidInterest({ interest, paidAmount }: Installment): MinorUnits {
  return Math.max(0, interest - paidAmount);
}

/** Negative for a payment below the interest, which adds the shortfall to the balance. */
function getUnpaidPrincipal(installment: Installment): MinorUnits {
  const { remainingAmount } = installment;
  return remainingAmount === 0 ? 0 : remainingAmount - getUnpaidInterest(installment);
}

/** Replays the records as if every installment were paid, so that arrears add no interest. */
function replayRecords(records: LoanRecords): {
  installments: Installment[];
  endIndex: number;
  endBalance: MinorUnits;
} {
  const { loan, payments, adjustments, termsHistory } = records;
  const paymentsByIndex = groupBy(
    payments.filter(({ kind }) => kind !== 'extra'),
    ({ cycleKey }) => Number(cycleKey),
  );
  const extraPayments = payments
    .filter(({ kind }) => kind === 'extra')
    .map(({ amount, cycleKey }) => ({ amount: -amount, installmentIndex: Number(cycleKey) }));
  const changesByIndex = groupBy(
    [...adjustments, ...extraPayments],
    ({ installmentIndex }) => installmentIndex,
  );
  const endIndex = Math.max(
    Math.max(...paymentsByIndex.keys()) + 1,
    ...changesByIndex.keys(),
    ...termsHistory.map(({ firstIndex }) => firstIndex),
  );

  function applyChanges(balance: MinorUnits, index: number): MinorUnits {
    return balance + sumBy(changesByIndex.get(index) ?? [], ({ amount }) => amount);
  }

  const installments: Installment[] = [];
  let balance = applyChanges(loan.openingBalance, 0);
  for (let index = 0; index < endIndex; index += 1) {
    const terms = getTermsAt(records, index);
    const paymentNumber = getPaymentNumber(loan, index);
    const row = buildAmortizationRow(Math.max(0, balance), toRepaymentTerms(terms), paymentNumber);
    const installmentPayments = paymentsByIndex.get(index) ?? [];
    const paidAmount = sumBy(installmentPayments, ({ amount }) => amount);
    const remainingAmount = Math.max(0, row.paymentAmount - paidAmount);
    balance -= paidAmount + remainingAmount - row.interest;
    installments.push({
      index,
      nominalDate: getNominalDate(terms, index),
      interest: row.interest,
      paidAmount,
      remainingAmount,
      balance: Math.max(0, balance),
      lastPaymentDate: installmentPayments.at(-1)?.date ?? null,
    });
    balance = applyChanges(balance, index + 1);
  }
  return { installments, endIndex, endBalance: balance };
}

/** Limits the arrears to `balance`, since a later extra payment may have repaid their principal. */
function limitArrears(installments: readonly Installment[], balance: MinorUnits): Installment[] {
  let uncoveredBalance = balance;
  return installments.map((installment) => {
    if (installment.remainingAmount === 0) return installment;
    if (uncoveredBalance === 0) {
      const interest = Math.min(installment.interest, installment.paidAmount);
      return { ...installment, interest, remainingAmount: 0 };
    }
    const principal = getUnpaidPrincipal(installment);
    const excess = Math.max(0, principal - uncoveredBalance);
    uncoveredBalance -= principal - excess;
    return { ...installment, remainingAmount: installment.remainingAmount - excess };
  });
}

export function trackLoan(records: LoanRecords): TrackedLoan {
  const { installments, endIndex, endBalance } = replayRecords(records);
  const netBalance = endBalance + sumBy(installments, getUnpaidPrincipal);
  const balance = Math.max(0, netBalance);
  const terms = getTermsAt(records, endIndex);
  const projectionBalance = balance === 0 ? 0 : Math.max(0, endBalance);
  return {
    ...records,
    terms,
    balance,
    overpaidAmount: balance - netBalance,
    history: limitArrears(installments, balance).filter(
      ({ paidAmount, remainingAmount }) => paidAmount + remainingAmount > 0,
    ),
    projectionIndex: endIndex,
    projectionBalance,
    projection: buildAmortizationSchedule({
      ...toRepaymentTerms(terms),
      balance: projectionBalance,
      firstPaymentNumber: getPaymentNumber(records.loan, endIndex),
    }),
  };
}
