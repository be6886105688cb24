import type { TestStores } from '@test/createTestStores';
import { buildPlanInput, buildRewardInput, buildSubscriptionInput } from '@test/fixtures/loans';
import {
  addRemindedCard,
  addRemindedItems,
  buildReminderSettings,
  signInWithCode,
} from '@test/fixtures/reminders';
import { startDemo } from '@/stores/demo/demoActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveReward } from '@/stores/rewards/rewardActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

async function addItems(stores: TestStores): Promise<void> {
  const dayBefore = buildReminderSettings({ offsetDays: [1] });
  await addRemindedCard(stores, { offsetDays: [3, 1], channels: ['push', 'email'] });
  await addRemindedCard(
    stores,
    { repeatEveryDays: 5 },
    { name: 'Harbor Cash Back World Elite Mastercard', dueDay: 18, balance: 64_000 },
  );
  await saveLoan(stores, buildPlanInput());
  await saveSubscription(stores, buildSubscriptionInput({ hasTrial: true }), dayBefore);
  await saveReward(stores, buildRewardInput({ expiryDate: '2027-01-17' }), dayBefore);
  await signInWithCode(stores);
}

defineScene('reminders', { seed: addItems }, async ({ page, t, capture }) => {
  await openLink(page, 'reminders');
  await capture('upcoming');

  await page.getByRole('radio', { name: t('reminders:views.items') }).click();
  await capture('items');

  await page.getByRole('button', { name: 'Summit Visa' }).click();
  await capture('sheet');

  await page.getByLabel(t('reminders:form.repeat')).fill('91');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await capture('sheet-error');

  await page.evaluate(() => (window.duemap.push.permission = 'undetermined'));
  await page.getByLabel(t('reminders:form.repeat')).fill('2');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await page.getByRole('heading', { name: t('reminders:permission.title') }).waitFor();
  await capture('permission');

  await page.getByRole('button', { name: t('reminders:permission.notNow') }).click();
  await capture('not-asked');

  await page.evaluate(() => (window.duemap.push.promptAnswer = 'denied'));
  await page.getByRole('button', { name: t('reminders:permission.turnOn') }).click();
  await capture('denied');
});

defineScene('reminders-empty', {}, async ({ page, capture }) => {
  await openLink(page, 'reminders');
  await capture('upcoming');
});

defineScene(
  'reminders-demo',
  { seed: startDemo, settings: { privacyMode: true } },
  async ({ page, capture }) => {
    await openLink(page, 'reminders');
    await capture('privacy-mode');
  },
);

defineScene(
  'reminders-limit',
  {
    async seed(stores) {
      await stores.settings.update({ tier: 'pro', tierExpiresAt: Date.UTC(2030, 0) });
      await addRemindedItems(stores, 11);
      await stores.settings.update({ tier: 'free' });
    },
  },
  async ({ page, t, capture }) => {
    await openLink(page, 'reminders?view=items');
    await page.getByRole('button', { name: 'Item 11' }).click();
    await capture('read-only');

    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('readOnly.action') })
      .click();
    await capture('plans');

    await openLink(page, 'LoanForm?kind=installment');
    await capture('form', { isFullHeight: true });
  },
);
