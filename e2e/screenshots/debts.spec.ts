import {
  buildLoanInput,
  buildPlanInput,
  buildRewardInput,
  buildSubscriptionInput,
} from '@test/fixtures/loans';
import type { TestStores } from '@test/createTestStores';
import { startDemo } from '@/stores/demo/demoActions';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveReward } from '@/stores/rewards/rewardActions';
import {
  saveSubscription,
  setSubscriptionPaused,
} from '@/stores/subscriptions/subscriptionActions';
import { openLink } from '../support/app';
import { defineScene, type Scene } from '../support/screenshots';

const FULL_HEIGHT = { isFullHeight: true };

async function captureSegments({ page, t, capture }: Scene, segments: string[]) {
  await page.getByRole('tab', { name: t('tabs.debts') }).click();
  for (const segment of segments) {
    await page.getByRole('radio', { name: t(`debts:segments.${segment}`), exact: true }).click();
    await capture(segment);
  }
}

function pressButton({ page }: Scene, name: string) {
  return page.getByRole('button', { name }).last().click();
}

defineScene('debts', { seed: startDemo }, async (scene) => {
  const { page, t, capture } = scene;
  await captureSegments(scene, ['cards', 'installment', 'line', 'plan', 'subscriptions']);
  await pressButton(scene, t('subscriptions:demo.audiobooks'));
  await capture('trial');
  await pressButton(scene, t('actions.edit'));
  await capture('subscription-form', FULL_HEIGHT);
  await pressButton(scene, t('actions.back'));
  await pressButton(scene, t('actions.back'));
  await pressButton(scene, t('subscriptions:demo.gym'));
  await capture('subscription', FULL_HEIGHT);
  await pressButton(scene, t('actions.back'));

  await captureSegments(scene, ['rewards']);
  await pressButton(scene, 'Northline Club');
  await capture('reward');
  await pressButton(scene, t('actions.edit'));
  await capture('reward-form');

  await openLink(page, 'loan/demo-loan-car');
  await capture('loan', FULL_HEIGHT);
  await pressButton(scene, t('actions.edit'));
  await capture('loan-edit');
  await pressButton(scene, t('actions.back'));
  await pressButton(scene, t('cards:payments.log'));
  await page.getByRole('radio', { name: t('loans:sheet.modes.extra') }).click();
  await page.getByLabel(t('fields.amount'), { exact: true }).fill('2000');
  await capture('extra-payment');
  await pressButton(scene, t('actions.close'));
  await pressButton(scene, t('loans:schedule.showAll'));
  await capture('schedule');

  await openLink(page, 'loan/demo-loan-line');
  await capture('line-detail', FULL_HEIGHT);
  await pressButton(scene, t('loans:draw.action'));
  await capture('draw');
  await pressButton(scene, t('actions.close'));
  await openLink(page, 'loan/demo-loan-bicycle');
  await capture('finished', FULL_HEIGHT);
});

defineScene('debts-new', {}, async (scene) => {
  const { page, t, capture } = scene;
  await captureSegments(scene, ['installment', 'line', 'subscriptions', 'rewards', 'plan']);
  await pressButton(scene, t('debts:add.plan'));
  await page.getByLabel(t('fields.name'), { exact: true }).fill('Sneakers');
  await page.getByLabel(t('loans:principal.plan')).fill('129');
  await capture('pay-in-4', FULL_HEIGHT);
  await pressButton(scene, t('actions.save'));

  await page.getByRole('radio', { name: t('debts:segments.installment'), exact: true }).click();
  await pressButton(scene, t('debts:add.installment'));
  await pressButton(scene, t('actions.save'));
  await capture('loan-errors');
  await page.getByLabel(t('loans:principal.installment')).fill('21100');
  await page.getByLabel(t('loans:rate')).fill('6.4');
  await page.getByLabel(t('loans:form.paymentCount')).fill('60');
  await page.getByLabel(t('loans:paymentsMade')).fill('21');
  await capture('loan-form', FULL_HEIGHT);
});

async function seedEdgeCases(stores: TestStores) {
  await saveLoan(stores, buildLoanInput({ nextDueDate: '2026-11-15', annualRatePercent: null }));
  await saveLoan(
    stores,
    buildLoanInput({
      id: 'endless',
      name: 'Second mortgage on the house by the lake, fixed for ten years',
      currency: 'TRY',
      principal: 99_999_999_999,
      balance: 98_765_432_100,
      nextDueDate: '2027-01-16',
    }),
  );
  await stores.settings.update({ tier: 'pro', tierExpiresAt: Date.UTC(2030, 0) });
  for (const id of ['plan-1', 'plan-2', 'plan-3']) await saveLoan(stores, buildPlanInput({ id }));
  await stores.settings.update({ tier: 'free', tierExpiresAt: null });
  await saveSubscription(stores, buildSubscriptionInput());
  await setSubscriptionPaused(stores, 'subscription-1', true);
  await saveReward(stores, buildRewardInput({ expiryDate: '2026-12-31' }));
  stores.services.server.failure = 'unreachable';
}

defineScene('debts-edge', { seed: seedEdgeCases }, async (scene) => {
  const { page, t, capture } = scene;
  await captureSegments(scene, ['installment', 'plan']);
  const paths = {
    overdue: 'loan/loan-1',
    'never-ends': 'loan/endless',
    'read-only': 'loan/plan-3',
    paused: 'subscription/subscription-1',
    expired: 'reward/reward-1',
  };
  for (const [name, path] of Object.entries(paths)) {
    await openLink(page, path);
    await capture(name);
  }
  await pressButton(scene, t('rewards:delete.action'));
  await capture('delete');
});

defineScene(
  'debts-private',
  { seed: startDemo, settings: { privacyMode: true } },
  async (scene) => {
    await captureSegments(scene, ['subscriptions', 'rewards']);
    await openLink(scene.page, 'loan/demo-loan-car');
    await scene.capture('loan');
  },
);
