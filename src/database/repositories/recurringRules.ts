import { eq, isNotNull } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { recurringRules, transactions } from '@/database/schema';
import type { IsoDate } from '@/domain/dates';
import {
  getOccurrenceAfter,
  getOccurrenceId,
  listElapsedDates,
  type RecurringRule,
} from '@/domain/ledger/recurring';
import type { PostedOccurrence } from '@/domain/ledger/recurringSchedule';
import { getPostingWindow } from '@/domain/paymentPostings';
import { listUnlinkedRows } from './importMatches';
import {
  createTransactionRecord,
  deleteTransactionRow,
  findTransaction,
  upsertTransaction,
  type TransactionRecord,
} from './transactions';

export function listRecurringRules(db: Sql): Promise<RecurringRule[]> {
  return db.select().from(recurringRules).orderBy(recurringRules.nextDate, recurringRules.note);
}

export function listPostedOccurrences(db: Sql): Promise<PostedOccurrence[]> {
  const { id, recurringId, accountId, date, amount } = transactions;
  return db
    .select({ id, recurringId, accountId, date, amount })
    .from(transactions)
    .where(isNotNull(recurringId));
}

/** When a statement import has already brought the occurrence, it takes the place of that row. */
async function insertOccurrence(db: Sql, occurrence: TransactionRecord): Promise<void> {
  const rows = await listUnlinkedRows(db, occurrence.accountId, getPostingWindow(occurrence.date));
  const imported = rows.find(({ amount }) => amount === occurrence.amount);
  if (!imported) {
    await db.insert(transactions).values(occurrence).onConflictDoNothing();
  } else if (!(await findTransaction(db, occurrence.id))) {
    const { date, importId, importHash } = imported;
    await deleteTransactionRow(db, imported.id);
    await upsertTransaction(db, { ...occurrence, date, importId, importHash });
  }
}

/** Posts the occurrences of a stored `rule` up to `today`, and moves its next date past them. */
export async function postOccurrences(
  db: Sql,
  rule: RecurringRule,
  today: IsoDate,
  createdAt: number,
): Promise<void> {
  const dates = listElapsedDates(rule, today);
  const lastDate = dates.at(-1);
  if (lastDate === undefined) return;

  const { accountId, type, amount, categoryId, toAccountId, toAmount, note, isDemo } = rule;
  const template = { accountId, type, amount, categoryId, toAccountId, toAmount, note, isDemo };
  for (const date of dates) {
    const id = getOccurrenceId(rule, date);
    await insertOccurrence(
      db,
      createTransactionRecord({ ...template, id, date, createdAt, recurringId: rule.id }),
    );
  }
  await db
    .update(recurringRules)
    .set({ nextDate: getOccurrenceAfter(rule, lastDate) })
    .where(eq(recurringRules.id, rule.id));
}
