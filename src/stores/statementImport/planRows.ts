import type { Sql } from '@/database/database';
import { loadPaymentAmounts } from '@/database/repositories/importMatches';
import { addDays } from '@/domain/dates';
import type { Account } from '@/domain/ledger/accounts';
import { findPosting, getExpectedPosting, type ExpectedPosting } from '@/domain/paymentPostings';
import { POSTING_DELAY_DAYS, type HashedTransaction } from '@/domain/statements/duplicates';
import { planImport, type LedgerContext, type PlannedRow } from '@/domain/statements/planImport';
import type { Stores } from '@/stores/createStores';
import { listDebtRecords } from '@/stores/payments/debtRecords';
import { getDateRange, loadLedgerContext } from './ledgerContext';

async function listExpectedPostings(
  db: Sql,
  stores: Stores,
  account: Account,
  rows: readonly PlannedRow[],
): Promise<ExpectedPosting[]> {
  const startDate = addDays(getDateRange(rows).startDate, -POSTING_DELAY_DAYS);
  const amounts = await loadPaymentAmounts(db, account.id, startDate);
  return listDebtRecords(stores).flatMap((debt) =>
    debt.payments.flatMap((payment) => {
      const amount = amounts.get(payment.id);
      return amount === undefined ? [] : getExpectedPosting(debt, payment, amount);
    }),
  );
}

/** Marks as a duplicate at most one new row for each payment. */
function markPaymentRows(rows: PlannedRow[], postings: readonly ExpectedPosting[]): PlannedRow[] {
  const newRows = rows.filter(({ duplicateKind }) => duplicateKind === null);
  const paymentRows = new Set<PlannedRow>();
  for (const expected of postings) {
    const row = findPosting(newRows, expected);
    if (!row) continue;
    paymentRows.add(row);
    newRows.splice(newRows.indexOf(row), 1);
  }
  return rows.map((row) => (paymentRows.has(row) ? { ...row, duplicateKind: 'payment' } : row));
}

/** Compares `transactions`, which must not be empty, with what the ledger and the debts hold. */
export async function planRows(
  db: Sql,
  stores: Stores,
  account: Account,
  transactions: readonly HashedTransaction[],
): Promise<{ rows: PlannedRow[]; context: LedgerContext }> {
  const context = await loadLedgerContext(db, stores, account, transactions);
  const rows = planImport(transactions, context);
  const postings = await listExpectedPostings(db, stores, account, rows);
  return { rows: markPaymentRows(rows, postings), context };
}
