import { asc, eq, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { accounts, payments, transactions } from '@/database/schema';
import type { Payment, PaymentSource, PaymentTargetType } from '@/domain/payments';
import { normalizeSearchText } from '@/domain/searchText';

/** A payment with everything that is needed to store it, or to restore it after a delete. */
export interface PaymentRecord {
  payment: Payment;
  source: PaymentSource | null;
  /** The note of the mirroring transfer: the name of the card or loan. */
  note: string;
}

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
  if (!payment) return null;
  const [transfer] = await db
    .select()
    .from(transactions)
    .where(eq(transactions.paymentId, paymentId));
  return {
    payment,
    source: transfer ? { accountId: transfer.accountId, amount: -transfer.amount } : null,
    note: transfer?.note ?? '',
  };
}

/** Inserts or replaces a payment, and the one ledger transfer that debits its source account. */
export async function savePayment(
  db: Sql,
  { payment, source, note }: PaymentRecord,
): Promise<void> {
  await db.delete(transactions).where(eq(transactions.paymentId, payment.id));
  await db
    .insert(payments)
    .values(payment)
    .onConflictDoUpdate({ target: payments.id, set: payment });
  if (!source) return;

  const [account] = await db.select().from(accounts).where(eq(accounts.id, source.accountId));
  await db.insert(transactions).values({
    id: payment.id,
    accountId: source.accountId,
    date: payment.date,
    amount: -source.amount,
    type: 'transfer',
    toAccountId: payment.targetType === 'card' ? payment.targetId : null,
    toAmount: payment.amount,
    note,
    searchText: normalizeSearchText(note),
    paymentId: payment.id,
    createdAt: payment.createdAt,
    isDemo: payment.isDemo || account?.isDemo === true,
  });
}

/** Deletes a payment and its ledger transfer. */
export async function deletePayment(db: Sql, paymentId: string): Promise<void> {
  await db.delete(transactions).where(eq(transactions.paymentId, paymentId));
  await db.delete(payments).where(eq(payments.id, paymentId));
}

/** Deletes the payments of a deleted card or loan. Their transfers stay, since the money did move. */
export async function deleteTargetPayments(db: Sql, targetId: string): Promise<void> {
  await db.delete(payments).where(eq(payments.targetId, targetId));
}
