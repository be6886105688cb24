import type { Sql } from '@/database/database';
import {
  deletePayment,
  findPaymentRecord,
  savePayment,
  type PaymentRecord,
} from '@/database/repositories/payments';
import type { IsoDate } from '@/domain/dates';
import { findInstallment } from '@/domain/loans/installments';
import type { Loan } from '@/domain/loans/loan';
import { allocatePayment, getPayoffAmount, omitPayment } from '@/domain/loans/loanPayments';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import {
  createPaymentRecord,
  getEditedTransfer,
  type TransferOptions,
} from '@/stores/payments/paymentRecord';
import type { Undo } from '@/stores/undo';
import { findLoanSummary, getLoanSummary } from './loansStore';

type PaymentDetails = Omit<Payment, 'targetType' | 'targetId' | 'createdAt' | 'isDemo'>;

/** Stores a payment and its ledger transfer inside the caller's transaction. */
export async function writeLoanPayment(
  db: Sql,
  stores: Stores,
  loan: Loan,
  details: PaymentDetails,
  transfer?: TransferOptions,
): Promise<void> {
  const payment: Payment = {
    ...details,
    targetType: 'loan',
    targetId: loan.id,
    createdAt: stores.services.clock.now().getTime(),
    isDemo: loan.isDemo,
  };
  const context = { target: loan, rates: stores.rates.getState(), transfer };
  await savePayment(db, await createPaymentRecord(db, payment, context));
}

/** Runs `work` in a transaction, and returns the undo that restores the payment as it was. */
async function changePayment(
  stores: Stores,
  paymentId: string,
  work: (db: Sql, record: PaymentRecord | null) => Promise<void>,
): Promise<Undo> {
  const previous = await stores.database.write(async (db) => {
    const record = await findPaymentRecord(db, paymentId);
    await work(db, record);
    return record;
  });
  return () =>
    stores.database.write((db) => {
      if (!previous) return deletePayment(db, paymentId);
      if (!findLoanSummary(stores, previous.payment.targetId))
        throw new UserError('common:notFound.title');
      return savePayment(db, previous);
    });
}

export interface LoanPaymentInput extends TransferOptions {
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
    await writeLoanPayment(db, stores, tracked.loan, details, transfer);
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
    if (amount === 0) return;
    const { today: date } = stores.today.getState();
    const payment = { id, amount, date, kind: 'full', cycleKey, isAutomatic: false } as const;
    await writeLoanPayment(db, stores, summary.loan, payment);
  });
}

export function deleteLoanPayment(stores: Stores, paymentId: string): Promise<Undo> {
  return changePayment(stores, paymentId, (db) => deletePayment(db, paymentId));
}
