import { advanceToDate, createTestStores, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { buildSubscriptionInput } from '@test/fixtures/loans';
import { sumSubscriptionCosts, type SubscriptionInput } from '@/domain/subscriptions/subscription';
import { getSubscriptionSchedule } from '@/domain/subscriptions/subscriptionSchedule';
import { deleteCard } from '@/stores/cards/cardActions';
import { saveSubscription, setSubscriptionPaused } from './subscriptionActions';

let stores: TestStores;

function saveTestSubscription(overrides: Partial<SubscriptionInput> = {}) {
  return saveSubscription(stores, buildSubscriptionInput(overrides));
}

function setPaused(isPaused: boolean) {
  return setSubscriptionPaused(stores, 'subscription-1', isPaused);
}

function getSchedule(endDate = '2027-04-30') {
  const range = { startDate: '2026-01-01', endDate };
  const { today } = stores.today.getState();
  return getSubscriptionSchedule(stores.subscriptions.getState(), { range, today, region: 'US' });
}

function listChargeDates(endDate?: string) {
  return getSchedule(endDate).dueItems.map(({ date }) => date);
}

function getTotals() {
  return sumSubscriptionCosts(
    stores.subscriptions.getState().subscriptions,
    stores.rates.getState(),
  );
}

beforeEach(async () => {
  stores = await createTestStores();
});

it('charges from its start date, without shifting off a weekend', async () => {
  await saveTestSubscription({ nextChargeDate: '2027-02-13' });

  expect(listChargeDates()).toEqual(['2027-02-13', '2027-03-13', '2027-04-13']);
});

it('shifts to a business day when asked to', async () => {
  await saveTestSubscription({ nextChargeDate: '2027-03-13', shiftsToBusinessDay: true });

  expect(listChargeDates()).toEqual(['2027-03-15', '2027-04-13']);
});

it('advances by itself and is never overdue', async () => {
  await saveTestSubscription();
  await advanceToDate(stores, '2027-03-14');

  expect(getSchedule().dueItems.map(({ status }) => status)).toEqual([
    'paid',
    'paid',
    'unpaid',
    'unpaid',
  ]);
});

it('returns to February 29 in a leap year', async () => {
  await saveTestSubscription({ cycle: 'yearly', nextChargeDate: '2028-02-29' });

  expect(listChargeDates('2032-12-31').slice(-2)).toEqual(['2031-02-28', '2032-02-29']);
});

it('keeps the old price on past days after a price change', async () => {
  await saveTestSubscription({ amount: 10_00 });
  await advanceToDate(stores, '2027-03-01');
  await saveTestSubscription({ amount: 12_00, nextChargeDate: '2027-03-14' });

  expect(getSchedule().dueItems.map((item) => item.scheduledAmount)).toEqual([
    10_00, 10_00, 12_00, 12_00,
  ]);
});

it('keeps day 31 through an edit in February', async () => {
  await saveTestSubscription({ nextChargeDate: '2027-01-31' });
  await advanceToDate(stores, '2027-02-10');
  await saveTestSubscription({ name: 'Streamly Plus', nextChargeDate: '2027-02-28' });

  expect(listChargeDates()).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
});

it('charges nothing while paused, and resumes on its usual day', async () => {
  await saveTestSubscription();
  await advanceToDate(stores, '2027-01-20');
  await setPaused(true);
  await advanceToDate(stores, '2027-03-20');
  await setPaused(false);

  expect(listChargeDates()).toEqual(['2027-01-14', '2027-04-14']);
});

it('marks the end of a trial with the first charge', async () => {
  await saveTestSubscription({ hasTrial: true });

  expect(getSchedule().milestones).toMatchObject([
    { kind: 'trialEnd', date: '2027-01-14', amount: 15_99 },
  ]);
});

it('becomes a cash payment when its card is deleted', async () => {
  const billedToCardId = await addCard(stores);
  await saveTestSubscription({ billedToCardId });
  await deleteCard(stores, billedToCardId);

  expect(getSchedule().dueItems[0]?.billedToCardId).toBeNull();
});

it('totals monthly equivalents and rounds once', async () => {
  await saveTestSubscription({ id: 'weekly', cycle: 'weekly', amount: 10_00 });
  await saveTestSubscription({ id: 'yearly', cycle: 'yearly', amount: 100_00 });

  expect(getTotals()).toMatchObject({ monthly: { total: 51_67 }, yearly: { total: 620_00 } });
});

it('leaves a paused subscription out of the totals', async () => {
  await saveTestSubscription();
  await setPaused(true);

  expect(getTotals().monthly.total).toBe(0);
});

it('refuses a sixth subscription on Free', async () => {
  for (const id of ['a', 'b', 'c', 'd', 'e']) await saveTestSubscription({ id });

  await expect(saveTestSubscription()).rejects.toThrow('limitReached');
});
