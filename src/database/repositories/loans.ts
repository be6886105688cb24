import { asc, eq, inArray, sql } from 'drizzle-orm';
import { captureRows, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { insertRows } from '@/database/insertRows';
import {
  loanAdjustments,
  loans,
  loanTerms,
  payments,
  reminders,
  transactions,
} from '@/database/schema';
import { groupBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import type { LoanAdjustment, LoanRecords } from '@/domain/loans/loan';
import { deleteTargetPayments, listPayments } from './payments';
import { deleteReminder } from './reminders';

export async function listLoanRecords(db: Sql): Promise<LoanRecords[]> {
  const loanRows = await db
    .select()
    .from(loans)
    .orderBy(sql`rowid`);
  const termsRows = await db.select().from(loanTerms).orderBy(asc(loanTerms.firstIndex));
  const adjustmentRows = await db.select().from(loanAdjustments).orderBy(asc(loanAdjustments.date));
  const terms = groupBy(termsRows, ({ loanId }) => loanId);
  const adjustments = groupBy(adjustmentRows, ({ loanId }) => loanId);
  const loanPayments = groupBy(await listPayments(db, 'loan'), ({ targetId }) => targetId);
  return loanRows.map((loan) => ({
    loan,
    termsHistory: terms.get(loan.id) ?? [],
    payments: loanPayments.get(loan.id) ?? [],
    adjustments: adjustments.get(loan.id) ?? [],
  }));
}

/** Inserts or replaces a loan with its terms and adjustments. Payments are stored separately. */
export async function saveLoanRecords(
  db: Sql,
  { loan, termsHistory, adjustments }: LoanRecords,
): Promise<void> {
  await db.insert(loans).values(loan).onConflictDoUpdate({ target: loans.id, set: loan });
  await db.delete(loanTerms).where(eq(loanTerms.loanId, loan.id));
  await db.delete(loanAdjustments).where(eq(loanAdjustments.loanId, loan.id));
  await insertRows(db, loanTerms, termsHistory);
  await insertRows(db, loanAdjustments, adjustments);
}

/** Deletes a loan with its payments and reminder. No account's balance changes. */
export async function deleteLoanRows(db: Sql, loanId: string): Promise<Revert> {
  const isLoanPayment = eq(payments.targetId, loanId);
  const paymentIds = db.select({ id: payments.id }).from(payments).where(isLoanPayment);
  const revert = await captureRows(db, [
    [loans, eq(loans.id, loanId)],
    [loanTerms, eq(loanTerms.loanId, loanId)],
    [loanAdjustments, eq(loanAdjustments.loanId, loanId)],
    [payments, isLoanPayment],
    [transactions, inArray(transactions.paymentId, paymentIds)],
    [reminders, eq(reminders.targetId, loanId)],
  ]);
  await deleteTargetPayments(db, loanId);
  await deleteReminder(db, loanId);
  await db.delete(loans).where(eq(loans.id, loanId));
  return revert;
}

export async function setAutopayStartDate(db: Sql, loanId: string, date: IsoDate): Promise<void> {
  await db.update(loans).set({ autopayStartDate: date }).where(eq(loans.id, loanId));
}

export async function insertAdjustment(db: Sql, adjustment: LoanAdjustment): Promise<void> {
  await db.insert(loanAdjustments).values(adjustment).onConflictDoNothing();
}

export async function deleteAdjustment(db: Sql, adjustmentId: string): Promise<void> {
  await db.delete(loanAdjustments).where(eq(loanAdjustments.id, adjustmentId));
}
