import { setImmediate } from 'node:timers/promises';
import { advanceToDate, createTestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addGoal, addTransaction } from '@test/fixtures/ledger';
import { clearDemo, startDemo } from '@/stores/demo/demoActions';
import { setManualRate } from '@/stores/rates/ratesStore';
import { createSnapshotsQuery, recordNetWorth, startNetWorthRecording } from './recordNetWorth';

function readSnapshots(stores) {
  return stores.database.read(createSnapshotsQuery('2000-01', '2099-12').load);
}

it('records accounts less debts, and no savings goals', async () => {
  const stores = await createTestStores();
  await addAccount(stores, { openingBalance: 2000_00 });
  await addCard(stores, { balance: 1250_00 });
  await addGoal(stores, { initialAmount: 500_00 });

  await recordNetWorth(stores);

  expect(await readSnapshots(stores)).toEqual([
    { month: '2027-01', value: 750_00, currency: 'USD', isDemo: false },
  ]);
});

it('keeps a past month when the rate changes', async () => {
  const stores = await createTestStores();
  await addAccount(stores, { currency: 'EUR', openingBalance: 100_00 });
  await setManualRate(stores, 'EUR', 1.1);
  await recordNetWorth(stores);
  await advanceToDate(stores, '2027-02-01');

  await setManualRate(stores, 'EUR', 2);
  await recordNetWorth(stores);

  expect(await readSnapshots(stores)).toMatchObject([{ value: 110_00 }, { value: 200_00 }]);
});

it('includes the last edits when the app goes to the background', async () => {
  const stores = await createTestStores();
  startNetWorthRecording(stores);
  await addAccount(stores, { openingBalance: 100_00 });
  await addTransaction(stores, { amount: 25_00 });

  stores.services.activity.emitBackground();
  await setImmediate();

  expect(await readSnapshots(stores)).toMatchObject([{ value: 75_00 }]);
});

it('writes nothing when the value is unchanged', async () => {
  const stores = await createTestStores();
  await addAccount(stores);
  await recordNetWorth(stores);
  stores.services.databaseFile.remainingWriteCount = 0;

  await expect(recordNetWorth(stores)).resolves.toBeUndefined();
});

it('leaves only the value of the user’s own items after Clear demo', async () => {
  const stores = await createTestStores();
  await addAccount(stores, { openingBalance: 100_00 });
  await startDemo(stores);

  await clearDemo(stores);

  expect(await readSnapshots(stores)).toMatchObject([{ value: 100_00 }]);
});
