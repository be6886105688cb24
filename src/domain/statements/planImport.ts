import type { IsoDate } from '@/domain/dates';
import { sumBy, type MinorUnits } from '@/domain/money';
import { createCategoryFinder, type CategorizedNote, type NamedCategory } from './categorize';
import {
  findDuplicates,
  matchEntries,
  type DuplicateKind,
  type HashedTransaction,
  type RecordedEntry,
} from './duplicates';
import { isCardBillLabel, isCardPaymentLabel, isRefundLabel, isTransferLabel } from './rowTerms';
import type { StatementTransaction } from './statement';

/** What the ledger already holds that bears on an import into one account. */
export interface LedgerContext {
  isCard: boolean;
  /** The names of the tracked cards. */
  cardNames: readonly string[];
  importedCounts: ReadonlyMap<string, number>;
  /** The entries of this account that no import made. */
  entries: readonly RecordedEntry[];
  /** Card and loan payments that name no source account, as debits. */
  unsourcedPayments: readonly RecordedEntry[];
  categories: readonly NamedCategory[];
  categorizedNotes: readonly CategorizedNote[];
}

interface Classification {
  type: 'income' | 'expense' | 'transfer';
  categoryId: string | null;
}

export interface PlannedRow extends HashedTransaction, Classification {
  /** The position among the file's transactions. A line of an OFX file can hold several. */
  index: number;
  duplicateKind: DuplicateKind | null;
}

const TRANSFER: Classification = { type: 'transfer', categoryId: null };

function classifyTransaction(
  { amount, description, category: label }: StatementTransaction,
  category: NamedCategory | undefined,
  { isCard, cardNames }: LedgerContext,
): Classification {
  const expense: Classification = {
    type: 'expense',
    categoryId: category?.kind === 'expense' ? category.id : null,
  };
  if (isCard) {
    // A credit on a card is a payment or a refund, never income.
    return amount > 0 && isCardPaymentLabel(`${description} ${label}`) ? TRANSFER : expense;
  }
  if (!category && label !== '' && isTransferLabel(label)) return TRANSFER;
  if (!category && amount < 0 && isCardBillLabel(description, cardNames)) return TRANSFER;
  if (amount <= 0 || category?.kind === 'expense') return expense;
  if (category) return { type: 'income', categoryId: category.id };
  return isRefundLabel(description) ? expense : { type: 'income', categoryId: null };
}

/** Decides for each transaction whether it is a duplicate, and its type and category. */
export function planImport(
  transactions: readonly HashedTransaction[],
  context: LedgerContext,
): PlannedRow[] {
  const duplicates = findDuplicates(transactions, context.importedCounts, context.entries);
  const debtPayments = matchEntries(transactions, context.isCard ? [] : context.unsourcedPayments);
  const findCategory = createCategoryFinder(context.categories, context.categorizedNotes);
  return transactions.map((transaction, index) => {
    const { type, categoryId } = debtPayments.has(transaction)
      ? TRANSFER
      : classifyTransaction(transaction, findCategory(transaction), context);
    const duplicateKind = duplicates.get(transaction) ?? null;
    // Naming each field is several times faster than spreading, over thousands of rows.
    const { lineNumber, date, amount, description, category, hash } = transaction;
    return {
      lineNumber,
      date,
      amount,
      description,
      category,
      hash,
      index,
      type,
      categoryId,
      duplicateKind,
    };
  });
}

/** Returns the new rows, and the duplicates that the user chose to import anyway. */
export function selectRows(
  rows: readonly PlannedRow[],
  forcedIndexes: ReadonlySet<number>,
): PlannedRow[] {
  return rows.filter((row) => row.duplicateKind === null || forcedIndexes.has(row.index));
}

/** Sums the rows that a balance entered on `balanceDate` already includes, and the later ones. */
export function splitByBalanceDate(
  rows: readonly StatementTransaction[],
  balanceDate: IsoDate,
): { pastAmount: MinorUnits; laterAmount: MinorUnits } {
  return {
    pastAmount: sumBy(rows, ({ date, amount }) => (date <= balanceDate ? amount : 0)),
    laterAmount: sumBy(rows, ({ date, amount }) => (date > balanceDate ? amount : 0)),
  };
}
