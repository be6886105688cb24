import type { LiveQuery, Sql } from '@/database/database';
import { insertRows } from '@/database/insertRows';
import {
  deleteImport,
  findImport,
  getImportedRowId,
  insertImport,
  listImports,
  saveMapping,
  type ImportRecord,
} from '@/database/repositories/imports';
import { createTransactionRecord } from '@/database/repositories/transactions';
import { accounts, categories, imports, payments, transactions } from '@/database/schema';
import type { Category } from '@/domain/ledger/categories';
import type { Payment } from '@/domain/payments';
import type { ProgressListener } from '@/domain/progress';
import { getLayoutKey } from '@/domain/statements/accountMapping';
import { selectRows, splitByBalanceDate, type PlannedRow } from '@/domain/statements/planImport';
import type { Stores } from '@/stores/createStores';
import { requireAccount } from '@/stores/ledger/ledgerSelectors';
import { writeLedger } from '@/stores/ledger/writeLedger';
import { correctPayments } from './correctPayments';
import { createCardPayments } from './importedPayments';
import { getDateRange } from './ledgerContext';
import { planRows } from './planRows';
import type { ImportPreview } from './previewImport';

export interface ImportOptions {
  /** The indexes of the duplicates to import anyway. */
  forcedIndexes?: ReadonlySet<number>;
  /** Whether an ordinary account keeps the balance that the user entered. A card always does. */
  keepsBalance?: boolean;
  /** Whether the preview's `unknownLabels` become categories. */
  addsCategories?: boolean;
  onProgress?: ProgressListener;
}

export const IMPORTS_QUERY: LiveQuery<ImportRecord[]> = {
  tables: [imports, accounts],
  load: listImports,
};

function createCategories(stores: Stores, { rows, unknownLabels }: ImportPreview): Category[] {
  return unknownLabels.map((name, index) => {
    const isIncome = rows.every((row) => row.category !== name || row.type === 'income');
    const id = stores.services.crypto.createId();
    return { id, name, kind: isIncome ? 'income' : 'expense', icon: 'shapes', colorIndex: index };
  });
}

async function insertTransactions(
  db: Sql,
  record: ImportRecord,
  rows: readonly PlannedRow[],
  paymentsByRow: ReadonlyMap<PlannedRow, Payment>,
  onProgress?: ProgressListener,
): Promise<void> {
  const { id: importId, accountId, createdAt, isDemo } = record;
  const records = rows.map((row) => {
    const { index, date, amount, type, categoryId, description, hash } = row;
    const payment = paymentsByRow.get(row);
    return createTransactionRecord({
      id: getImportedRowId(importId, index),
      accountId,
      date,
      amount,
      type,
      categoryId,
      note: description,
      paymentId: payment?.id ?? null,
      toAccountId: payment?.targetId ?? null,
      toAmount: payment?.amount ?? null,
      importId,
      importHash: hash,
      createdAt,
      isDemo,
    });
  });
  await insertRows(db, transactions, records, {
    onProgress: (rowCount) => onProgress?.(rowCount / rows.length),
  });
}

/** Imports a preview in one transaction. Resolves to `null` when no row is new. */
export function commitImport(
  stores: Stores,
  preview: ImportPreview,
  {
    forcedIndexes = new Set(),
    keepsBalance = true,
    addsCategories,
    onProgress,
  }: ImportOptions = {},
): Promise<ImportRecord | null> {
  const { file, accountId, mapping, balanceDate } = preview;
  return writeLedger(stores, async (db) => {
    if (await findImport(db, file.importId)) return null;
    const account = requireAccount(stores, accountId);
    const { isDemo } = account;
    const isCard = account.type === 'card';
    if (addsCategories) await insertRows(db, categories, createCategories(stores, preview));
    await saveMapping(db, { accountId, layoutKey: getLayoutKey(file.statement), isDemo }, mapping);
    const hasPaymentRow = preview.rows.some(({ duplicateKind }) => duplicateKind === 'payment');
    if (!hasPaymentRow && selectRows(preview.rows, forcedIndexes).length === 0) return null;

    // The ledger may have changed since the preview.
    const plan = await planRows(db, stores, account, preview.rows);
    // The entered balance already holds the bank's figures up to its date.
    const postings = [...plan.postings].filter(
      ([{ date, index }]) => date > balanceDate && !forcedIndexes.has(index),
    );
    await correctPayments(db, stores, account, postings);
    const rows = selectRows(plan.rows, forcedIndexes);
    if (rows.length === 0) return null;

    const { pastAmount } = splitByBalanceDate(rows, balanceDate);
    const record: ImportRecord = {
      id: file.importId,
      accountId,
      fileName: file.name,
      rowCount: rows.length,
      ...getDateRange(rows),
      balanceOffset: keepsBalance && !isCard ? 0 - pastAmount : 0,
      createdAt: stores.services.clock.now().getTime(),
      isDemo,
    };
    await insertImport(db, record);

    const paymentsByRow = createCardPayments(stores, { record, account, balanceDate, rows });
    await insertRows(db, payments, [...paymentsByRow.values()]);
    // A card's balance counts the payment itself. Another account needs the debit as well.
    const ledgerRows = isCard ? rows.filter((row) => !paymentsByRow.has(row)) : rows;
    await insertTransactions(db, record, ledgerRows, paymentsByRow, onProgress);
    return record;
  });
}

/** Removes what an import added, including rows that were edited since. Categories and corrections stay. */
export function undoImport(stores: Stores, importId: string): Promise<void> {
  return writeLedger(stores, async (db) => {
    const record = await findImport(db, importId);
    if (record) await deleteImport(db, record);
  });
}
