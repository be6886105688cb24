import { addCard } from '@test/fixtures/cards';
import { startDemo } from '@/stores/demo/demoActions';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

const FULL_HEIGHT = { isFullHeight: true };

defineScene('decisions-demo', { seed: startDemo }, async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  const amountField = page.getByRole('textbox', { name: t('fields.amount') });

  await openLink(page, 'WhichCard?categoryId=shopping');
  await capture('no-amount');
  await amountField.fill('1500');
  await capture('ranking', FULL_HEIGHT);
  await amountField.fill('900000');
  await capture('none-fits');
  await pressButton(t('actions.back'));

  await openLink(page, 'Simulator');
  await capture('baseline');
  await pressButton(t('decisions:simulator.add.payment'));
  await amountField.fill('500');
  await capture('entry');
  await pressButton(t('actions.done'));
  await capture('plan', FULL_HEIGHT);

  await openLink(page, 'product/demo-product-kettle');
  await capture('best-card', FULL_HEIGHT);
  await pressButton(t('decisions:bestCard.title', { name: '' }));
  await capture('from-product');
});

defineScene(
  'decisions-warnings',
  {
    async seed(stores) {
      await addCard(stores, { balance: 4990_00, aprPercent: 29.99 });
      await addCard(stores, { name: 'Harbor Cash', colorIndex: 1 });
    },
  },
  async ({ page, capture }) => {
    await openLink(page, 'Simulator');
    await capture('simulator', FULL_HEIGHT);
    await page.getByRole('checkbox', { name: 'Summit Visa' }).click();
    await capture('one-card');
  },
);

defineScene('decisions-no-cards', {}, async ({ page, capture }) => {
  await openLink(page, 'WhichCard');
  await capture('which-card');
  await openLink(page, 'Simulator');
  await capture('simulator');
});
