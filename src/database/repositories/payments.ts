import { and, asc, eq, sql } from 'drizzle-orm';
import type { Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { accounts, payments, transactions } from '@/database/schema';
import type { Account } from '@/domain/ledger/accounts';
import type { Payment, PaymentTargetType } from '@/domain/payments';
import {
  deleteTransactionRow,
  findTransaction,
  upsertTransaction,
  type TransactionRecord,
} from './transactions';

/** The two rows of a payment. They share one id. */
interface PaymentRows {
  payment: Payment | null;
  /** The ledger row that debits the account that the payment was made from. */
  source: TransactionRecord | null;
}

export interface PaymentRecord extends PaymentRows {
  payment: Payment;
}

export const NO_PAYMENT_ROWS: PaymentRows = { payment: null, source: null };

/** The amount of a debit that waits for an exchange rate. */
export const PENDING_DEBIT_AMOUNT = 0;

/** Returns the payments in the order in which they were made. */
export function listPayments(db: Sql, targetType: PaymentTargetType): Promise<Payment[]> {
  return db
    .select()
    .from(payments)
    .where(eq(payments.targetType, targetType))
    .orderBy(asc(payments.date), sql`rowid`);
}

export async function findPaymentRecord(db: Sql, paymentId: string): Promise<PaymentRecord | null> {
  const [payment] = await db.select().from(payments).where(eq(payments.id, paymentId));
  return payment ? { payment, source: await findTransaction(db, paymentId) } : null;
}

/** Lists the payments whose debit waits for an exchange rate, each with the account to debit. */
export function listPendingDebits(db: Sql): Promise<{ payment: Payment; account: Account }[]> {
  // A cross join fixes the join order, so that only the payments' transactions are visited.
  return db
    .select({ payment: payments, account: accounts })
    .from(payments)
    .crossJoin(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(and(eq(transactions.id, payments.id), eq(transactions.amount, PENDING_DEBIT_AMOUNT)));
}

/** Writes `next` in place of `previous`, where `null` is no row. */
export async function replacePaymentRows(
  db: Sql,
  previous: PaymentRows,
  next: PaymentRows,
): Promise<Revert> {
  if (previous.source && previous.source.id !== next.source?.id) {
    await deleteTransactionRow(db, previous.source.id);
  }
  if (next.payment) {
    await db
      .insert(payments)
      .values(next.payment)
      .onConflictDoUpdate({ target: payments.id, set: next.payment });
  } else if (previous.payment) {
    await db.delete(payments).where(eq(payments.id, previous.payment.id));
  }
  if (next.source) await upsertTransaction(db, next.source);
  return async (laterDb) => {
    await replacePaymentRows(laterDb, next, previous);
  };
}

/** Returns what stays of a debit without its payment: an imported row, since the bank did post it. */
export function unlinkDebit({ payment, source }: PaymentRecord): TransactionRecord | null {
  if (!source?.importHash) return null;
  return {
    ...source,
    id: `${source.id}:${source.importHash}`,
    type: payment.targetType === 'card' ? 'transfer' : 'expense',
    paymentId: null,
    toAccountId: null,
    toAmount: null,
  };
}

/** Deletes a payment, and its debit unless that was imported. */
export async function deletePayment(db: Sql, paymentId: string): Promise<Revert> {
  const record = await findPaymentRecord(db, paymentId);
  const next = { payment: null, source: record && unlinkDebit(record) };
  return replacePaymentRows(db, record ?? NO_PAYMENT_ROWS, next);
}

/** Deletes the payments of a deleted card or loan. Their transfers stay, since the money did move. */
export async function deleteTargetPayments(db: Sql, targetId: string): Promise<void> {
  await db.delete(payments).where(eq(payments.targetId, targetId));
}
