import { and, between, eq, isNotNull, isNull, max, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { transactions } from '@/database/schema';
import type { DateRange, IsoDate } from '@/domain/dates';
import type { Account } from '@/domain/ledger/accounts';
import type { MinorUnits } from '@/domain/money';
import type { CategorizedNote } from '@/domain/statements/categorize';
import type { RecordedEntry } from '@/domain/statements/duplicates';
import type { TransactionRecord } from './transactions';

/** Bounds the work of learning categories in a very large ledger. */
const MAX_LEARNED_NOTE_COUNT = 10_000;

type EntryRow = [IsoDate, number, RecordedEntry['kind']];

function toEntries(rows: readonly EntryRow[]): RecordedEntry[] {
  return rows.map(([date, amount, kind]) => ({ date, amount, kind }));
}

/** Returns how many transactions of the account have each of `hashes`. */
export async function countImportedHashes(
  db: Sql,
  accountId: string,
  hashes: readonly string[],
): Promise<Map<string, number>> {
  // One JSON value crosses from the driver much faster than thousands of rows.
  const [row] = await db.values<[string]>(sql`
    select json_group_array(import_hash) from transactions
    where account_id = ${accountId}
      and import_hash in (select value from json_each(${JSON.stringify(hashes)}))`);
  const counts = new Map<string, number>();
  for (const hash of JSON.parse(row?.[0] ?? '[]') as string[]) {
    counts.set(hash, (counts.get(hash) ?? 0) + 1);
  }
  return counts;
}

/** Lists the account's own entries and the transfers into it, but no card or loan payment. */
export async function listRecordedEntries(
  db: Sql,
  accountId: string,
  { startDate, endDate }: DateRange,
): Promise<RecordedEntry[]> {
  const isInRange = sql`date between ${startDate} and ${endDate}`;
  const rows = await db.values<EntryRow>(sql`
    select date, amount,
      case when recurring_id is not null then 'recurring' when type = 'transfer' then type else 'other' end
    from transactions
    where account_id = ${accountId} and ${isInRange} and type <> 'adjustment'
      and import_hash is null and payment_id is null
    union all
    select date, to_amount, 'transfer' from transactions
    where to_account_id = ${accountId} and ${isInRange} and payment_id is null`);
  return toEntries(rows);
}

/** Lists, as debits, the card and loan payments that no account of the ledger has paid. */
export async function listUnsourcedPayments(
  db: Sql,
  { startDate, endDate }: DateRange,
): Promise<RecordedEntry[]> {
  const isInRange = sql`date between ${startDate} and ${endDate}`;
  const rows = await db.values<EntryRow>(sql`
    select date, -amount, 'payment' from payments
    where ${isInRange} and not exists (select 1 from transactions where payment_id = payments.id)
    union all
    select date, -amount, 'payment' from cards cross join transactions on account_id = cards.id
    where ${isInRange} and type = 'transfer' and amount > 0 and import_id is not null`);
  return toEntries(rows);
}

/** Lists the imported rows that belong to no payment, no recurring rule and no other account. */
export function listUnlinkedRows(
  db: Sql,
  accountId: string,
  { startDate, endDate }: DateRange,
): Promise<TransactionRecord[]> {
  return db
    .select()
    .from(transactions)
    .where(
      and(
        eq(transactions.accountId, accountId),
        between(transactions.date, startDate, endDate),
        isNotNull(transactions.importHash),
        isNull(transactions.paymentId),
        isNull(transactions.recurringId),
        isNull(transactions.toAccountId),
      ),
    )
    .orderBy(transactions.date);
}

/**
 * Maps the id of each payment that the account's statement should list to its signed amount: the
 * debits that were not imported and, for a card, its own payments.
 */
export async function loadPaymentAmounts(
  db: Sql,
  accountId: string,
  startDate: IsoDate,
): Promise<Map<string, MinorUnits>> {
  const rows = await db.values<[string, MinorUnits]>(sql`
    select payments.id, transactions.amount
    from payments cross join transactions on transactions.id = payments.id
    where account_id = ${accountId} and import_hash is null and payments.date >= ${startDate}
    union all
    select id, amount from payments where target_id = ${accountId} and date >= ${startDate}`);
  return new Map(rows);
}

/** Returns each note with the category of its latest categorized transaction. */
export async function listCategorizedNotes(db: Sql): Promise<CategorizedNote[]> {
  // SQLite takes a bare column from the row that holds the group's maximum.
  const rows = await db.values<[string, string]>(sql`
    select search_text, category_id, max(date) as last_date from transactions
    where category_id is not null and search_text <> ''
    group by search_text order by last_date desc limit ${MAX_LEARNED_NOTE_COUNT}`);
  return rows.map(([searchText, categoryId]) => ({ searchText, categoryId }));
}

export async function findLastAdjustmentDate(db: Sql, account: Account): Promise<IsoDate | null> {
  const [row] = await db
    .select({ date: max(transactions.date) })
    .from(transactions)
    .where(and(eq(transactions.accountId, account.id), eq(transactions.type, 'adjustment')));
  return row?.date ?? null;
}
