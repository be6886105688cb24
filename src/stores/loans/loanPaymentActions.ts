import { combineReverts, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import {
  deletePayment,
  findPaymentRecord,
  type PaymentRecord,
} from '@/database/repositories/payments';
import type { IsoDate } from '@/domain/dates';
import { findInstallment } from '@/domain/loans/installments';
import type { LoanRecords } from '@/domain/loans/loan';
import { allocatePayment, getPayoffAmount, omitPayment } from '@/domain/loans/loanPayments';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import {
  getEditedTransfer,
  writePayment,
  type TransferOptions,
} from '@/stores/payments/writePayment';
import { writeWithUndo, type Undo } from '@/stores/undo';
import { findLoanSummary, getLoanSummary } from './loansStore';

type PaymentDetails = Omit<Payment, 'targetType' | 'targetId' | 'createdAt' | 'isDemo'>;

/** Stores a payment and its ledger transfer inside the caller's transaction. */
export function writeLoanPayment(
  db: Sql,
  stores: Stores,
  debt: LoanRecords,
  details: PaymentDetails,
  transfer?: TransferOptions,
): Promise<Revert> {
  const payment: Payment = {
    ...details,
    targetType: 'loan',
    targetId: debt.loan.id,
    createdAt: stores.services.clock.now().getTime(),
    isDemo: debt.loan.isDemo,
  };
  return writePayment(db, payment, { debt, rates: stores.rates.getState(), transfer });
}

/** The undo is refused once the payment's loan is deleted, since it would store an orphan. */
function changePayment(
  stores: Stores,
  paymentId: string,
  work: (db: Sql, record: PaymentRecord | null) => Promise<Revert>,
): Promise<Undo> {
  return writeWithUndo(stores, async (db) => {
    const record = await findPaymentRecord(db, paymentId);
    const revert = await work(db, record);
    return (laterDb) => {
      if (record && !findLoanSummary(stores, record.payment.targetId)) {
        throw new UserError('common:notFound.title');
      }
      return revert(laterDb);
    };
  });
}

interface LoanPaymentInput extends TransferOptions {
  /** The id of an existing payment edits that payment, which keeps what it counts toward. */
  id?: string;
  loanId: string;
  amount: MinorUnits;
  /** The default is today. */
  date?: IsoDate;
  isExtra?: boolean;
  /** The installment that the payment covers. The default is the earliest unpaid one. */
  cycleKey?: string;
}

export function logLoanPayment(stores: Stores, input: LoanPaymentInput): Promise<Undo> {
  const { today } = stores.today.getState();
  const { loanId, amount, date = today } = input;
  const id = input.id ?? stores.services.crypto.createId();
  return changePayment(stores, id, async (db, record) => {
    const saved = record?.payment;
    const tracked = omitPayment(getLoanSummary(stores, loanId), id);
    const isExtra = saved ? saved.kind === 'extra' : (input.isExtra ?? false);
    const cycleKey = isExtra ? null : input.cycleKey;
    const draft = { amount, date, isExtra, cycleKey: saved?.cycleKey ?? cycleKey };
    if (amount <= 0) throw new UserError('validation:amountPositive');
    if (date > today) throw new UserError('loans:errors.futureDate');
    if (amount > getPayoffAmount(tracked, draft)) throw new UserError('loans:errors.aboveBalance');
    const isAutomatic = saved?.isAutomatic ?? false;
    const details = { ...allocatePayment(tracked, draft), id, amount, date, isAutomatic };
    const transfer = record ? getEditedTransfer(record, input) : input;
    return writeLoanPayment(db, stores, tracked, details, transfer);
  });
}

/** Logs what the installment lacks. Does nothing when it lacks nothing. */
export function payLoanInstallment(
  stores: Stores,
  { loanId, cycleKey }: { loanId: string; cycleKey: string },
): Promise<Undo> {
  const id = stores.services.crypto.createId();
  return changePayment(stores, id, async (db) => {
    const summary = getLoanSummary(stores, loanId);
    const amount = findInstallment(summary, Number(cycleKey))?.remainingAmount ?? 0;
    if (amount === 0) return combineReverts([]);
    const { today: date } = stores.today.getState();
    const payment = { id, amount, date, kind: 'full', cycleKey, isAutomatic: false } as const;
    return writeLoanPayment(db, stores, summary, payment);
  });
}

export function deleteLoanPayment(stores: Stores, paymentId: string): Promise<Undo> {
  return changePayment(stores, paymentId, (db) => deletePayment(db, paymentId));
}
