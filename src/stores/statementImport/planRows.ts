import type { Sql } from '@/database/database';
import { loadPaymentAmounts } from '@/database/repositories/importMatches';
import { addDays, type IsoDate } from '@/domain/dates';
import type { Account } from '@/domain/ledger/accounts';
import { getExpectedPosting, matchPostings, type ExpectedPosting } from '@/domain/paymentPostings';
import { POSTING_DELAY_DAYS, type HashedTransaction } from '@/domain/statements/duplicates';
import { planImport, type LedgerContext, type PlannedRow } from '@/domain/statements/planImport';
import type { Stores } from '@/stores/createStores';
import { listDebtRecords } from '@/stores/payments/debtRecords';
import { getDateRange, loadLedgerContext } from './ledgerContext';

async function listExpectedPostings(
  db: Sql,
  stores: Stores,
  account: Account,
  firstRowDate: IsoDate,
): Promise<ExpectedPosting[]> {
  const startDate = addDays(firstRowDate, -POSTING_DELAY_DAYS);
  const amounts = await loadPaymentAmounts(db, account.id, startDate);
  return listDebtRecords(stores).flatMap((debt) =>
    debt.payments.flatMap((payment) => {
      const amount = amounts.get(payment.id);
      return amount === undefined ? [] : getExpectedPosting(debt, payment, amount);
    }),
  );
}

interface ImportPlan {
  rows: PlannedRow[];
  /** The rows that stand for a logged payment. `rows` marks them as duplicates. */
  postings: Map<PlannedRow, ExpectedPosting>;
  context: LedgerContext;
}

/** Compares `transactions`, which must not be empty, with what the ledger and the debts hold. */
export async function planRows(
  db: Sql,
  stores: Stores,
  account: Account,
  transactions: readonly HashedTransaction[],
): Promise<ImportPlan> {
  const context = await loadLedgerContext(db, stores, account, transactions);
  const rows = planImport(transactions, context);
  const { startDate } = getDateRange(rows);
  const postings = matchPostings(
    rows.filter(({ duplicateKind }) => duplicateKind === null),
    await listExpectedPostings(db, stores, account, startDate),
    startDate,
  );
  return {
    rows: rows.map((row) => (postings.has(row) ? { ...row, duplicateKind: 'payment' } : row)),
    postings,
    context,
  };
}
