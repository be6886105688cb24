import { setManualRate } from '@/stores/rates/ratesStore';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

defineScene(
  'more',
  { seed: (stores) => setManualRate(stores, 'GBP', 1.27) },
  async ({ page, t, capture }) => {
    await page.getByRole('tab', { name: t('tabs.more') }).click();
    await capture('list', { isFullHeight: true });

    await page.getByRole('button', { name: t('settings:language') }).click();
    await capture('language');
    await page.getByRole('button', { name: t('actions.close') }).click();

    await openLink(page, 'Rates');
    await capture('rates');

    await page.getByRole('button', { name: t('currencies.TRY') }).click();
    await page.getByRole('button', { name: t('actions.save') }).click();
    await capture('rate-error');
  },
);
