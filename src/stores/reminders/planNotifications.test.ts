import { createTestStores, type TestStores } from '@test/createTestStores';
import { buildPlanInput, buildRewardInput, buildSubscriptionInput } from '@test/fixtures/loans';
import { addRemindedCard, addRemindedItems, buildReminderSettings } from '@test/fixtures/reminders';
import { startDemo } from '@/stores/demo/demoActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveReward } from '@/stores/rewards/rewardActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { planNotifications } from './planNotifications';

let stores: TestStores;

beforeEach(async () => {
  stores = await createTestStores();
});

function findBody(date: string) {
  return planNotifications(stores).find(({ id }) => id === `reminder-${date}`)?.body;
}

it('names the card, its amount and its date, and offers Mark paid', async () => {
  await addRemindedCard(stores, {}, { id: 'visa' });

  expect(findBody('2027-01-12')).toEqual({
    channel: 'reminders',
    title: 'Summit Visa',
    text: '$1,250.00 due on Fri, Jan 15',
    url: 'duemap://card/visa',
    dueItemId: 'card:visa:2026-12',
  });
});

it('gives both dates of a shifted payment', async () => {
  await addRemindedCard(stores, { offsetDays: [0] }, { dueDay: 16 });

  expect(findBody('2027-01-16')?.text).toBe('$1,250.00 due today · moves to Tue, Jan 19');
});

it('asks to check an unconfirmed zero statement', async () => {
  await addRemindedCard(stores, {}, { balance: 0, minimumDue: 0 });

  expect(findBody('2027-01-12')?.text).toBe('Check your statement. It is due on Fri, Jan 15');
});

it('says overdue in a repeat after the due date', async () => {
  await addRemindedCard(stores, { repeatEveryDays: 5 });

  expect(findBody('2027-01-17')?.text).toBe('$1,250.00 overdue since Jan 15');
});

it('offers no Mark paid for an automatic payment', async () => {
  await addRemindedCard(stores, {}, { autopay: 'full' });

  expect(findBody('2027-01-12')).not.toHaveProperty('dueItemId');
});

it('announces the end of a plan with its last payment', async () => {
  await saveLoan(stores, buildPlanInput(), buildReminderSettings({ offsetDays: [1] }));

  expect(findBody('2027-02-24')?.text).toBe('Plan ends tomorrow with a last payment of $50.00');
});

it('announces the end of a trial, and then renewals', async () => {
  const settings = buildReminderSettings({ offsetDays: [1] });
  await saveSubscription(stores, buildSubscriptionInput({ hasTrial: true }), settings);

  expect([findBody('2027-01-13')?.text, findBody('2027-02-13')?.text]).toEqual([
    'Free trial ends tomorrow, then $15.99',
    'Renews tomorrow for $15.99',
  ]);
});

it('announces the expiry of points', async () => {
  await saveReward(stores, buildRewardInput(), buildReminderSettings({ offsetDays: [7] }));

  expect(findBody('2027-08-24')).toMatchObject({
    text: '42,000 points expire on Tue, Aug 31',
    url: 'duemap://reward/reward-1',
  });
});

it('joins the items that fire together, and opens the calendar', async () => {
  await addRemindedCard(stores);
  await saveLoan(stores, buildPlanInput(), buildReminderSettings({ offsetDays: [1, 0] }));
  await saveSubscription(
    stores,
    buildSubscriptionInput(),
    buildReminderSettings({ offsetDays: [1] }),
  );

  expect(findBody('2027-01-13')).toEqual({
    channel: 'reminders',
    title: '2 reminders',
    text: 'Headphones: $50.00 due tomorrow\nStreamly: Renews tomorrow for $15.99',
    url: 'duemap://calendar',
  });
});

it('plans nothing for the demo', async () => {
  await startDemo(stores);

  expect(planNotifications(stores)).toEqual([]);
});

it('plans 60 notifications for 100 items, the last of which asks to open the app', async () => {
  await stores.settings.update({ tier: 'max', tierExpiresAt: Date.UTC(2030, 0) });
  await addRemindedItems(stores, 100, { offsetDays: [7, 3, 1, 0], repeatEveryDays: 1 });

  const notifications = planNotifications(stores);

  expect(notifications).toHaveLength(60);
  expect(notifications.at(-1)?.body.title).toBe('Open Duemap to keep your reminders coming');
});
