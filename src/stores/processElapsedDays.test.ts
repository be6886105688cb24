import { advanceToDate, createTestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { buildLoanInput } from '@test/fixtures/loans';
import { saveLoan } from './loans/loanActions';
import { listOverdueItems } from './schedule/schedule';
import { getScheduleSources, subscribeToScheduleSources } from './schedule/scheduleSources';

it('never shows an autopay item as overdue while it catches up', async () => {
  const stores = await createTestStores();
  await addCard(stores, { autopay: 'full' });
  await saveLoan(stores, buildLoanInput({ isAutopay: true }));
  const overdueCounts = new Set();
  subscribeToScheduleSources(stores, () =>
    overdueCounts.add(listOverdueItems(getScheduleSources(stores)).length),
  );

  await advanceToDate(stores, '2027-03-20');

  expect([...overdueCounts]).toEqual([0]);
});

it('publishes the date when a write fails', async () => {
  const stores = await createTestStores();
  await addCard(stores);
  stores.services.databaseFile.remainingWriteCount = 0;

  await expect(advanceToDate(stores, '2027-03-20')).rejects.toThrow();

  expect(stores.today.getState().today).toBe('2027-03-20');
});
