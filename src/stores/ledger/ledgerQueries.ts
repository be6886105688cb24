import type { LiveQuery } from '@/database/database';
import {
  LEDGER_TABLES,
  sumCategories,
  sumMonthlyTotals,
} from '@/database/repositories/ledgerTotals';
import { findPaymentRecord } from '@/database/repositories/payments';
import {
  countTransactions,
  findLastUsedAccountId,
  findTransaction,
  listTransactions,
  type TransactionFilter,
  type TransactionRecord,
} from '@/database/repositories/transactions';
import type { YearMonth } from '@/domain/dates';
import type { CategorySum, MonthlyTotal } from '@/domain/ledger/totals';
import type { Transaction } from '@/domain/ledger/transactions';

export const PAGE_ROW_COUNT = 60;

interface TransactionPages {
  transactions: Transaction[];
  hasMore: boolean;
}

/** Loads the first `pageCount` pages together, so that an edit never leaves a gap between pages. */
export function createTransactionsQuery(
  filter: TransactionFilter,
  pageCount: number,
): LiveQuery<TransactionPages> {
  const rowCount = pageCount * PAGE_ROW_COUNT;
  return {
    tables: LEDGER_TABLES,
    async load(db) {
      const rows = await listTransactions(db, filter, rowCount + 1);
      return { transactions: rows.slice(0, rowCount), hasMore: rows.length > rowCount };
    },
  };
}

export function createMonthlyTotalsQuery(filter: TransactionFilter): LiveQuery<MonthlyTotal[]> {
  return { tables: LEDGER_TABLES, load: (db) => sumMonthlyTotals(db, filter) };
}

export function createCategorySumsQuery(months: readonly YearMonth[]): LiveQuery<CategorySum[]> {
  return { tables: LEDGER_TABLES, load: (db) => sumCategories(db, months) };
}

export function createCountQuery(filter: TransactionFilter): LiveQuery<number> {
  return { tables: LEDGER_TABLES, load: (db) => countTransactions(db, filter) };
}

// The queries below give a form its initial values, so they follow no table.

export const LAST_USED_ACCOUNT_QUERY: LiveQuery<string | null> = {
  tables: [],
  load: findLastUsedAccountId,
};

export function createStoredTransactionQuery(
  id: string,
): LiveQuery<{ transaction: TransactionRecord | null; paidDebtId: string | undefined }> {
  return {
    tables: [],
    load: async (db) => ({
      transaction: await findTransaction(db, id),
      paidDebtId: (await findPaymentRecord(db, id))?.payment.targetId,
    }),
  };
}
