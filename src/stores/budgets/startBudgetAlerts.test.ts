import { setTimeout } from 'node:timers/promises';
import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { startDemo } from '@/stores/demo/demoActions';
import { DEMO_IDS } from '@/stores/demo/demoContext';
import { deleteTransaction } from '@/stores/ledger/transactionActions';
import { saveBudgets } from './budgetActions';
import { startBudgetAlerts } from './startBudgetAlerts';

const THRESHOLD_TITLE = 'Food: close to the budget';
const LIMIT_TITLE = 'Food: budget used up';
const FOOD_BUDGET = { categoryId: 'food', monthlyLimit: 100_00, currency: 'USD' } as const;

let stores: TestStores;
let stopAlerts: () => void;

beforeEach(async () => {
  stores = await createTestStores();
  await addAccount(stores);
  await saveBudgets(stores, [FOOD_BUDGET]);
  stopAlerts = startBudgetAlerts(stores);
});

afterEach(() => stopAlerts());

async function readNotifications() {
  await setTimeout(0);
  return stores.services.push.delivered.map(({ body }) => body);
}

async function readTitles() {
  return (await readNotifications()).map(({ title }) => title);
}

it.each([
  [[79_99], []],
  [[80_00, 5_00], [THRESHOLD_TITLE]],
  [
    [80_00, 20_00, 5_00],
    [THRESHOLD_TITLE, LIMIT_TITLE],
  ],
  [[150_00], [LIMIT_TITLE]],
])('answers expenses of %j with %j', async (amounts, expectedTitles) => {
  for (const amount of amounts) await addTransaction(stores, { amount });

  expect(await readTitles()).toEqual(expectedTitles);
});

it('shows the alert in the app too', async () => {
  await addTransaction(stores, { amount: 80_00 });
  await readNotifications();

  expect(stores.toasts.getState().toast?.message).toBe(THRESHOLD_TITLE);
});

it.each([
  [false, 'You have spent $80.00 of $100.00 this month.'],
  [true, 'You have spent •••• of •••• this month.'],
])('with Privacy Mode %s writes "%s"', async (privacyMode, text) => {
  await stores.settings.update({ privacyMode });

  await addTransaction(stores, { amount: 80_00 });

  expect(await readNotifications()).toMatchObject([
    { text, channel: 'budgets', url: 'duemap://budgets' },
  ]);
});

it('does not repeat after a restart', async () => {
  await addTransaction(stores, { amount: 80_00 });
  stopAlerts();

  stopAlerts = startBudgetAlerts(stores);

  expect(await readTitles()).toEqual([THRESHOLD_TITLE]);
});

it('does not repeat when spending falls and rises again', async () => {
  await deleteTransaction(stores, await addTransaction(stores, { amount: 80_00 }));

  await addTransaction(stores, { amount: 80_00 });

  expect(await readTitles()).toEqual([THRESHOLD_TITLE]);
});

it('re-arms in the next month', async () => {
  await addTransaction(stores, { amount: 100_00 });
  await advanceToDate(stores, '2027-02-01');

  await addTransaction(stores, { amount: 80_00 });

  expect(await readTitles()).toEqual([LIMIT_TITLE, THRESHOLD_TITLE]);
});

it('re-arms when the limit is raised above the spending', async () => {
  await addTransaction(stores, { amount: 100_00 });
  await saveBudgets(stores, [{ ...FOOD_BUDGET, monthlyLimit: 200_00 }]);

  await addTransaction(stores, { amount: 60_00 });

  expect(await readTitles()).toEqual([LIMIT_TITLE, THRESHOLD_TITLE]);
});

it('stays silent for demo spending and demo budgets', async () => {
  await startDemo(stores);

  await addTransaction(stores, { accountId: DEMO_IDS.checkingAccount, amount: 500_00 });
  await addTransaction(stores, { categoryId: 'dining', amount: 500_00 });

  expect(await readTitles()).toEqual([]);
});
