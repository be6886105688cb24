import { addCard } from '@test/fixtures/cards';
import { startDemo } from '@/stores/demo/demoActions';
import { defineScene } from '../support/screenshots';

defineScene('home', { seed: startDemo }, async ({ page, t, capture }) => {
  await capture('top');
  await capture('demo', { isFullHeight: true });
  await page.getByRole('button', { name: t('actions.hideAmounts') }).click();
  await capture('privacy');
  await page.getByRole('button', { name: t('actions.showAmounts') }).click();
  await page.getByRole('button', { name: t('demo.clear') }).click();
  await page.getByText(t('demo.cleared')).waitFor();
  await capture('empty');
});

async function seedExtremes(stores) {
  stores.services.server.failure = 'unreachable';
  await addCard(stores, {
    name: 'Platinum International Business Travel Rewards Signature',
    currency: stores.settings.getState().homeCurrency,
    creditLimit: 99_999_999_999,
    balance: 87_654_321_099,
  });
  await addCard(stores, { name: 'Bosphorus Card', currency: 'TRY' });
}

defineScene('home-extremes', { seed: seedExtremes }, ({ capture }) =>
  capture('all', { isFullHeight: true }),
);
