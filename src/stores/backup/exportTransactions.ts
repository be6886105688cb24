import { asc } from 'drizzle-orm';
import { transactions } from '@/database/schema';
import { formatSpreadsheet } from '@/domain/spreadsheet';
import { UserError } from '@/domain/userError';
import { getFormatter } from '@/i18n/formatter';
import type { Stores } from '@/stores/createStores';
import { getCategoryName } from '@/stores/ledger/categoryNames';
import { shareExport } from '@/stores/shareExport';

/** Opens the share sheet for a CSV file of every transaction, oldest first. */
export async function exportTransactions(stores: Stores): Promise<void> {
  const { i18n, database, services } = stores;
  const settings = stores.settings.getState();
  const format = getFormatter(settings);
  const { accounts, categories } = stores.ledger.getState();
  const accountsById = new Map(accounts.map((account) => [account.id, account]));
  const categoryNames = new Map(
    categories.map((category) => [category.id, getCategoryName(i18n, category)]),
  );

  const { date, note, amount, categoryId, accountId, toAccountId, createdAt } = transactions;
  const records = await database.read((db) =>
    db
      .select({ date, note, amount, categoryId, accountId, toAccountId })
      .from(transactions)
      .orderBy(asc(date), asc(createdAt)),
  );
  if (records.length === 0) throw new UserError('privacy:csv.empty');

  const header = [
    i18n.t('fields.date'),
    i18n.t('privacy:csv.columns.description'),
    i18n.t('fields.amount'),
    i18n.t('fields.currency'),
    i18n.t('privacy:csv.columns.category'),
    i18n.t('privacy:csv.columns.account'),
    i18n.t('privacy:csv.columns.toAccount'),
  ];
  const rows = records.map((record) => {
    const account = accountsById.get(record.accountId);
    return [
      record.date,
      record.note,
      (record.amount < 0 ? '-' : '') + format.amountInput(record.amount),
      account?.currency ?? '',
      categoryNames.get(record.categoryId ?? '') ?? '',
      account?.name ?? '',
      accountsById.get(record.toAccountId ?? '')?.name ?? '',
    ];
  });

  await shareExport(services, {
    name: `duemap-transactions-${stores.today.getState().today}.csv`,
    mimeType: 'text/csv',
    bytes: new TextEncoder().encode(formatSpreadsheet([header, ...rows], settings.region)),
  });
}
