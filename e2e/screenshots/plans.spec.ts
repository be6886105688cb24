import { addRemindedItems } from '@test/fixtures/reminders';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

defineScene(
  'plans',
  { seed: (stores) => addRemindedItems(stores, 7) },
  async ({ page, t, capture }) => {
    const chooseButton = page.getByRole('button', { name: t('tiers:choose', { name: 'Pro' }) });
    await openLink(page, 'Plans?reachedLimit=cards');
    await capture('limit-reached', { isFullHeight: true });

    await page.getByRole('radio', { name: t('tiers:terms.annual') }).click();
    for (const failure of ['cancelled', 'pending', 'unavailable'] as const) {
      await page.evaluate((status) => (window.duemap.billing.failure = status), failure);
      await chooseButton.click();
      await capture(failure);
    }

    await page.evaluate(() => (window.duemap.billing.failure = null));
    await chooseButton.click();
    await chooseButton.waitFor({ state: 'detached' });
    await capture('resumed-form');
    await openLink(page, 'Plans');
    await capture('pro');

    await page.evaluate(() => {
      window.duemap.billing.plans = [];
      window.duemap.activity.emitReconnect();
    });
    await capture('no-store', { isFullHeight: true });
  },
);

defineScene('plans-loading', {}, async ({ page, capture }) => {
  await page.evaluate(() => {
    window.duemap.billing.getPlans = () => new Promise(() => {});
  });
  await openLink(page, 'Plans');
  await capture('prices');
});
