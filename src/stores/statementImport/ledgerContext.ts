import { LANGUAGES } from '@duemap/contracts';
import type { Sql } from '@/database/database';
import { listCategories } from '@/database/repositories/categories';
import {
  countImportedHashes,
  findLastAdjustmentDate,
  listCategorizedNotes,
  listRecordedEntries,
  listUnsourcedPayments,
} from '@/database/repositories/importMatches';
import { addDays, toLocalDate, type DateRange, type IsoDate } from '@/domain/dates';
import type { Account } from '@/domain/ledger/accounts';
import { BUILT_IN_CATEGORIES, type Category } from '@/domain/ledger/categories';
import type { NamedCategory } from '@/domain/statements/categorize';
import { POSTING_DELAY_DAYS, type HashedTransaction } from '@/domain/statements/duplicates';
import type { LedgerContext } from '@/domain/statements/planImport';
import { findCardRecord } from '@/stores/cards/cardsStore';
import type { Stores } from '@/stores/createStores';

/** A file's language need not be the app's, so a built-in category answers to all six names. */
function toNamedCategory({ i18n }: Stores, { id, kind, name }: Category): NamedCategory {
  const builtIn = BUILT_IN_CATEGORIES.find((category) => category.id === id);
  const translations = builtIn
    ? LANGUAGES.map((lng) => i18n.t(`ledger:categoryNames.${builtIn.id}`, { lng }))
    : [];
  return { id, kind, names: name === null ? translations : [name, ...translations] };
}

/** `rows` must not be empty. */
export function getDateRange(rows: readonly { date: IsoDate }[]): DateRange {
  const dates = rows.map(({ date }) => date);
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** `transactions` must not be empty. */
export async function loadLedgerContext(
  db: Sql,
  stores: Stores,
  account: Account,
  transactions: readonly HashedTransaction[],
): Promise<LedgerContext> {
  const { startDate, endDate } = getDateRange(transactions);
  const range = {
    startDate: addDays(startDate, -POSTING_DELAY_DAYS),
    endDate: addDays(endDate, POSTING_DELAY_DAYS),
  };
  const hashes = transactions.map(({ hash }) => hash);
  return {
    isCard: account.type === 'card',
    cardNames: stores.cards.getState().records.map(({ card }) => card.name),
    importedCounts: await countImportedHashes(db, account.id, hashes),
    entries: await listRecordedEntries(db, account.id, range),
    unsourcedPayments: await listUnsourcedPayments(db, range),
    categories: (await listCategories(db)).map((category) => toNamedCategory(stores, category)),
    categorizedNotes: await listCategorizedNotes(db),
  };
}

/** Returns the day on which the user last entered the account's balance. */
export async function loadBalanceDate(db: Sql, stores: Stores, account: Account): Promise<IsoDate> {
  const cardRecord = findCardRecord(stores, account.id);
  if (cardRecord) return cardRecord.card.balanceDate;
  return (await findLastAdjustmentDate(db, account)) ?? toLocalDate(new Date(account.createdAt));
}
