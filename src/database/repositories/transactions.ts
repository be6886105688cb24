import { and, between, count, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { transactions } from '@/database/schema';
import type { DateRange } from '@/domain/dates';
import type { SearchTerm } from '@/domain/ledger/search';
import type { Transaction } from '@/domain/ledger/transactions';
import { normalizeSearchText } from '@/domain/searchText';

export type TransactionRecord = typeof transactions.$inferSelect;

export interface TransactionFilter {
  range?: DateRange;
  /** Also matches the transfers into this account. */
  accountId?: string;
  /** `null` selects the income and spending that has no category. */
  categoryId?: string | null;
  /** Every term must match. */
  searchTerms?: readonly SearchTerm[];
}

function createSearchCondition({ text, categoryIds, amount }: SearchTerm): SQL | undefined {
  return or(
    // Unlike `like`, `instr` has no wildcards to escape.
    sql`instr(${transactions.searchText}, ${text}) > 0`,
    inArray(transactions.categoryId, categoryIds),
    amount === null ? undefined : sql`abs(${transactions.amount}) = ${amount}`,
  );
}

function createCategoryCondition(categoryId: string | null): SQL | undefined {
  return categoryId === null
    ? and(isNull(transactions.categoryId), inArray(transactions.type, ['income', 'expense']))
    : eq(transactions.categoryId, categoryId);
}

export function createFilterCondition(filter: TransactionFilter): SQL | undefined {
  const { range, accountId, categoryId, searchTerms = [] } = filter;
  return and(
    range && between(transactions.date, range.startDate, range.endDate),
    accountId === undefined
      ? undefined
      : or(eq(transactions.accountId, accountId), eq(transactions.toAccountId, accountId)),
    categoryId === undefined ? undefined : createCategoryCondition(categoryId),
    ...searchTerms.map(createSearchCondition),
  );
}

/** Returns the newest `limit` matches, newest first. */
export function listTransactions(
  db: Sql,
  filter: TransactionFilter,
  limit: number,
): Promise<Transaction[]> {
  return db
    .select({
      id: transactions.id,
      date: transactions.date,
      type: transactions.type,
      accountId: transactions.accountId,
      amount: transactions.amount,
      categoryId: transactions.categoryId,
      toAccountId: transactions.toAccountId,
      toAmount: transactions.toAmount,
      note: transactions.note,
      paymentId: transactions.paymentId,
      recurringId: transactions.recurringId,
    })
    .from(transactions)
    .where(createFilterCondition(filter))
    .orderBy(desc(transactions.date), desc(transactions.createdAt), sql`rowid desc`)
    .limit(limit);
}

export async function countTransactions(db: Sql, filter: TransactionFilter): Promise<number> {
  const [row] = await db
    .select({ rowCount: count() })
    .from(transactions)
    .where(createFilterCondition(filter));
  return row?.rowCount ?? 0;
}

export async function findTransaction(db: Sql, id: string): Promise<TransactionRecord | null> {
  const [record] = await db.select().from(transactions).where(eq(transactions.id, id));
  return record ?? null;
}

type RequiredField = 'id' | 'accountId' | 'date' | 'type' | 'amount' | 'createdAt' | 'isDemo';

/** Fills in the optional columns and the search text. */
export function createTransactionRecord(
  fields: Pick<TransactionRecord, RequiredField> & Partial<TransactionRecord>,
): TransactionRecord {
  return {
    categoryId: null,
    toAccountId: null,
    toAmount: null,
    note: '',
    paymentId: null,
    recurringId: null,
    importId: null,
    importHash: null,
    ...fields,
    searchText: normalizeSearchText(fields.note ?? ''),
  };
}

export async function upsertTransaction(db: Sql, record: TransactionRecord): Promise<void> {
  await db
    .insert(transactions)
    .values(record)
    .onConflictDoUpdate({ target: transactions.id, set: record });
}

export async function deleteTransactionRow(db: Sql, id: string): Promise<void> {
  await db.delete(transactions).where(eq(transactions.id, id));
}

/** Returns the account of the latest expense that the user entered on an account of their own. */
export async function findLastUsedAccountId(db: Sql): Promise<string | null> {
  const { accountId, type, recurringId, importId, isDemo, date, createdAt } = transactions;
  const [row] = await db
    .select({ accountId })
    .from(transactions)
    .where(and(eq(type, 'expense'), isNull(recurringId), isNull(importId), eq(isDemo, false)))
    .orderBy(desc(date), desc(createdAt), sql`rowid desc`)
    .limit(1);
  return row?.accountId ?? null;
}
