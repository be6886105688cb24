import { findMapping } from '@/database/repositories/imports';
import type { IsoDate } from '@/domain/dates';
import type { ProgressListener } from '@/domain/progress';
import { chooseMapping, getLayoutKey } from '@/domain/statements/accountMapping';
import { listUnknownLabels } from '@/domain/statements/categorize';
import { getHashText, type HashedTransaction } from '@/domain/statements/duplicates';
import { parseRows } from '@/domain/statements/parseRows';
import type { PlannedRow } from '@/domain/statements/planImport';
import type {
  RejectedRow,
  StatementMapping,
  StatementTransaction,
} from '@/domain/statements/statement';
import type { Stores } from '@/stores/createStores';
import { requireAccount } from '@/stores/ledger/ledgerSelectors';
import { loadBalanceDate } from './ledgerContext';
import type { StatementFile } from './pickStatement';
import { planRows } from './planRows';

/** On a phone each hash is a call into native code, so a batch runs concurrently. */
const HASH_BATCH_SIZE = 250;

/** 128 bits of the digest, in hexadecimal. */
const HASH_LENGTH = 32;

export interface ImportRequest {
  file: StatementFile;
  accountId: string;
  /** Selects one of a file's several accounts. Leave it out for all rows. */
  fileAccount?: string;
  /** Defaults to the account's remembered mapping, or else to a guess. */
  mapping?: StatementMapping;
}

export interface ImportPreview extends ImportRequest {
  mapping: StatementMapping;
  rows: PlannedRow[];
  rejectedRows: RejectedRow[];
  /** The day on which the user last entered the account's balance. */
  balanceDate: IsoDate;
  /** The file's category names that match none of the user's. */
  unknownLabels: string[];
}

async function hashTransactions(
  { services }: Stores,
  transactions: readonly StatementTransaction[],
  onProgress?: ProgressListener,
): Promise<HashedTransaction[]> {
  const hashedTransactions: HashedTransaction[] = [];
  for (let offset = 0; offset < transactions.length; offset += HASH_BATCH_SIZE) {
    const batch = transactions.slice(offset, offset + HASH_BATCH_SIZE);
    const digests = await Promise.all(
      batch.map((row) => services.crypto.hashText(getHashText(row))),
    );
    batch.forEach(({ lineNumber, date, amount, description, category }, index) => {
      const hash = (digests[index] ?? '').slice(0, HASH_LENGTH);
      hashedTransactions.push({ lineNumber, date, amount, description, category, hash });
    });
    onProgress?.(hashedTransactions.length / transactions.length);
  }
  return hashedTransactions;
}

async function loadMapping(
  stores: Stores,
  { file: { statement }, accountId }: ImportRequest,
): Promise<StatementMapping> {
  const layoutKey = getLayoutKey(statement);
  return chooseMapping(statement, {
    region: stores.settings.getState().region,
    isCard: requireAccount(stores, accountId).type === 'card',
    savedMapping: await stores.database.read((db) => findMapping(db, accountId, layoutKey)),
  });
}

/** Works out what an import would add, and writes nothing. */
export async function previewImport(
  stores: Stores,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const mapping = request.mapping ?? (await loadMapping(stores, request));
  const parsed = parseRows(request.file.statement, mapping, request.fileAccount);
  const transactions = await hashTransactions(stores, parsed.transactions, onProgress);
  return stores.database.read(async (db) => {
    const account = requireAccount(stores, request.accountId);
    const balanceDate = await loadBalanceDate(db, stores, account);
    const preview = { ...request, mapping, rejectedRows: parsed.rejectedRows, balanceDate };
    if (transactions.length === 0) return { ...preview, rows: [], unknownLabels: [] };

    const { rows, context } = await planRows(db, stores, account, transactions);
    const uncategorizedRows = rows.filter(
      (row) => row.categoryId === null && row.type !== 'transfer' && row.duplicateKind === null,
    );
    const unknownLabels = listUnknownLabels(context.categories, uncategorizedRows);
    return { ...preview, rows, unknownLabels };
  });
}
