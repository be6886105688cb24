import { createTestStores } from '@test/createTestStores';
import { startDemo } from '@/stores/demo/demoActions';
import { getCardSummaries } from './cardsStore';

it.each([
  ['2027-01-12', 'US'],
  ['2027-01-31', 'GB'],
  ['2027-03-01', 'DE'],
  ['2027-03-04', 'US'],
  ['2027-05-19', 'TR'],
  ['2028-02-29', 'AE'],
] as const)('seeds one card of each status on %s in %s', async (today, region) => {
  const stores = await createTestStores({ today, settings: { region } });

  await startDemo(stores);

  const statuses = getCardSummaries(stores).map((summary) => summary.status);
  expect(statuses).toEqual(['unpaid', 'min_paid', 'overdue', 'paid']);
});
