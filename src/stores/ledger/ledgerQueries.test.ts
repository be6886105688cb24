import { createTestStores, type TestStores } from '@test/createTestStores';
import { addLargeLedger } from '@test/fixtures/largeLedger';
import { addAccount, addTransaction, readTransactions } from '@test/fixtures/ledger';
import type { TransactionFilter } from '@/database/repositories/transactions';
import { getMonthRange } from '@/domain/dates';
import { parseSearchTerms } from '@/domain/ledger/search';
import { createCategorySumsQuery, createTransactionsQuery, PAGE_ROW_COUNT } from './ledgerQueries';

let stores: TestStores;

beforeAll(async () => {
  stores = await createTestStores();
  await addAccount(stores);
  await addAccount(stores, { id: 'wallet', currency: 'EUR' });
  await addTransaction(stores, { id: 'old', date: '2026-12-31', note: 'İSTANBUL Café' });
  await addTransaction(stores, {
    id: 'sale',
    date: '2027-01-01',
    note: '50% off',
    categoryId: null,
  });
  await addTransaction(stores, {
    id: 'bus',
    accountId: 'wallet',
    categoryId: 'transport',
    amount: 3_20,
  });
  await addTransaction(stores, { id: 'refund', kind: 'refund', amount: 10_00, note: 'Cafe' });
  await addTransaction(stores, { id: 'transfer', kind: 'transfer', destinationId: 'wallet' });
});

async function readIds(filter: TransactionFilter) {
  return (await readTransactions(stores, filter)).map(({ id }) => id);
}

it.each([
  [{ range: getMonthRange('2027-01') }, ['transfer', 'refund', 'bus', 'sale']],
  [{ accountId: 'wallet' }, ['transfer', 'bus']],
  [{ categoryId: 'food' }, ['refund', 'old']],
  [{ categoryId: null }, ['sale']],
])('filters by %j, newest first', async (filter, expectedIds) => {
  expect(await readIds(filter)).toEqual(expectedIds);
});

it.each([
  ['istanbul', ['old']],
  ['CAFÉ', ['refund', 'old']],
  ['cafe istan', ['old']],
  ['transp', ['bus']],
  ['3,20', ['bus']],
  ['%', ['sale']],
  ['_', []],
  ["o'brien", []],
])('searches for %s', async (query, expectedIds) => {
  const searchTerms = parseSearchTerms(query, [{ id: 'transport', name: 'Transport' }], 'US');

  expect(await readIds({ searchTerms })).toEqual(expectedIds);
});

it('sums spending less refunds by month, category and currency', async () => {
  const sums = await stores.database.read(createCategorySumsQuery(['2026-12', '2027-01']).load);

  expect(sums).toMatchObject([
    { month: '2026-12', categoryId: 'food', currency: 'USD', amount: 25_00 },
    { month: '2027-01', categoryId: null, currency: 'USD', amount: 25_00 },
    { month: '2027-01', categoryId: 'food', currency: 'USD', amount: -10_00 },
    { month: '2027-01', categoryId: 'transport', currency: 'EUR', amount: 3_20 },
  ]);
});

it.each([
  [1, true],
  [2, false],
])('loads %i of two pages', async (pageCount, hasMore) => {
  const largeStores = await createTestStores();
  await addLargeLedger(largeStores, 2 * PAGE_ROW_COUNT);

  const pages = await largeStores.database.read(createTransactionsQuery({}, pageCount).load);

  expect([pages.transactions.length, pages.hasMore]).toEqual([pageCount * PAGE_ROW_COUNT, hasMore]);
});
