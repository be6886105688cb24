import { createTestStores } from '@test/createTestStores';
import { addAccount, addTransaction, getBalance, readTransactions } from '@test/fixtures/ledger';
import { getMonthRange, getYearMonth } from '@/domain/dates';
import { BUILT_IN_CATEGORIES } from '@/domain/ledger/categories';
import { clearDemo, startDemo } from '@/stores/demo/demoActions';
import { DEMO_IDS } from '@/stores/demo/demoContext';
import { deleteCategory } from './categoryActions';

describe.each(['2027-01-01', '2027-02-14', '2027-02-28', '2027-08-31'])(
  'the demo on %s',
  (today) => {
    it('has income this month and a checking balance of under two months of pay', async () => {
      const stores = await createTestStores({ today });

      await startDemo(stores);

      const range = getMonthRange(getYearMonth(today));
      expect(await readTransactions(stores, { range, categoryId: 'salary' })).not.toEqual([]);
      expect(getBalance(stores, DEMO_IDS.checkingAccount)).toBeGreaterThan(500_00);
      expect(getBalance(stores, DEMO_IDS.checkingAccount)).toBeLessThan(9400_00);
    });
  },
);

it('starts without a built-in category that the user deleted', async () => {
  const stores = await createTestStores();
  await deleteCategory(stores, stores.ledger.getState().categories[0]!, null);

  await startDemo(stores);

  expect(await readTransactions(stores, { categoryId: null })).not.toEqual([]);
});

it("leaves only the user's rows and the categories when cleared", async () => {
  const stores = await createTestStores();
  await startDemo(stores);
  await addAccount(stores);
  const id = await addTransaction(stores);
  await addTransaction(stores, { accountId: DEMO_IDS.checkingAccount });

  await clearDemo(stores);

  expect(await readTransactions(stores)).toMatchObject([{ id }]);
  expect(stores.ledger.getState()).toMatchObject({
    categories: BUILT_IN_CATEGORIES,
    recurringRules: [],
    goals: [],
  });
});
