import { createTestStores, type TestStores } from '@test/createTestStores';
import {
  addAccount,
  addRecurringRule,
  addTransaction,
  readTransactions,
} from '@test/fixtures/ledger';
import { BUILT_IN_CATEGORIES } from '@/domain/ledger/categories';
import { createStores, type Stores } from '@/stores/createStores';
import { deleteCategory, saveCategory } from './categoryActions';
import { getCategoryName } from './categoryNames';

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
});

function findCategory(source: Stores, categoryId: string) {
  return source.ledger.getState().categories.find(({ id }) => id === categoryId)!;
}

it('has the built-in categories from the first launch', () => {
  expect(stores.ledger.getState().categories).toMatchObject(BUILT_IN_CATEGORIES);
});

it.each([
  ['Food', 'Lebensmittel'],
  ['Groceries', 'Groceries'],
])('shows a built-in category saved as %s as %s in German', async (name, expectedName) => {
  await saveCategory(stores, { ...findCategory(stores, 'food'), name });

  await stores.settings.update({ language: 'de' });

  expect(getCategoryName(stores.i18n, findCategory(stores, 'food'))).toBe(expectedName);
});

it('keeps a built-in category deleted after a restart', async () => {
  await deleteCategory(stores, findCategory(stores, 'food'), null);

  expect(findCategory(await createStores(stores.services), 'food')).toBeUndefined();
});

it('moves the transactions and rules of a deleted category', async () => {
  await addAccount(stores);
  await addTransaction(stores);
  await addRecurringRule(stores, { categoryId: 'food' });

  await deleteCategory(stores, findCategory(stores, 'food'), 'dining');

  expect(await readTransactions(stores)).toMatchObject([{ categoryId: 'dining' }]);
  expect(stores.ledger.getState().recurringRules).toMatchObject([{ categoryId: 'dining' }]);
});

it('refuses to delete the last category of a kind', async () => {
  for (const id of ['freelance', 'interest', 'otherIncome']) {
    await deleteCategory(stores, findCategory(stores, id), null);
  }

  await expect(deleteCategory(stores, findCategory(stores, 'salary'), null)).rejects.toThrow(
    'lastOfKind',
  );
});
