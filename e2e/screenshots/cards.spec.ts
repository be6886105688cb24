import { addCard } from '@test/fixtures/cards';
import { DEMO_IDS } from '@/stores/demo/demoContext';
import { startDemo } from '@/stores/demo/demoActions';
import { advanceDays, openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

const FULL_HEIGHT = { isFullHeight: true };

defineScene('cards-demo', { seed: startDemo }, async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await page.getByRole('tab', { name: t('tabs.debts') }).click();
  await capture('list', FULL_HEIGHT);

  await openLink(page, `card/${DEMO_IDS.cashBackCard}`);
  await capture('detail', FULL_HEIGHT);

  await pressButton(t('cards:payments.log'));
  await capture('payment');
  await pressButton(t('actions.close'));

  await page.getByRole('radio', { name: t('status.unpaid') }).click();
  await capture('remove-payments');
  await pressButton(t('actions.close'));

  await pressButton(t('cards:detail.updateBalance'));
  await capture('balance');
  await pressButton(t('actions.close'));

  await pressButton(t('cards:payments.kinds.minimum'));
  await capture('edit-payment');
  await pressButton(t('actions.close'));

  await advanceDays(page, 8);
  await pressButton(t('actions.back'));
  await openLink(page, `card/${DEMO_IDS.cashBackCard}`);
  await page.getByRole('button', { name: t('cards:overdue.clear') }).waitFor();
  await capture('overdue');
});

defineScene('cards-new', {}, async ({ page, t, capture }) => {
  const fillField = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  await page.getByRole('tab', { name: t('tabs.debts') }).click();
  await capture('empty');

  await openLink(page, 'CardForm');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await capture('errors');

  await fillField(t('fields.name'), 'Summit Visa');
  await fillField(t('cards:form.last4'), '4021');
  await fillField(t('cards:form.creditLimit'), '5000');
  await fillField(t('cards:balance'), '1250');
  await fillField(t('cards:form.minimumDue'), '35');
  await fillField(t('cards:form.statementDay'), '22');
  await fillField(t('cards:form.dueDay'), '16');
  await capture('form', FULL_HEIGHT);

  await page.getByRole('button', { name: t('actions.save') }).click();
  await page.getByRole('button', { name: /Summit Visa/ }).click();
  await capture('detail', FULL_HEIGHT);

  await page.getByRole('button', { name: t('cards:statement.review'), exact: true }).click();
  await capture('statement');
  await page.getByRole('button', { name: t('actions.close') }).click();

  await page.getByRole('button', { name: t('cards:payments.log') }).click();
  await page.getByRole('radio', { name: t('cards:statement.title') }).click();
  await capture('preset');
});

defineScene(
  'cards-limits',
  {
    async seed(stores) {
      await stores.settings.update({ tier: 'pro', tierExpiresAt: Number.MAX_SAFE_INTEGER });
      await addCard(stores, { name: 'Nothing owed', balance: 0, statementDay: 14, dueDay: 28 });
      await addCard(stores, { name: 'Istanbul Bonus', currency: 'TRY', colorIndex: 1 });
      await addCard(stores, { name: 'Over limit', balance: 5200_00, colorIndex: 2 });
      await addCard(stores, {
        id: 'newest',
        name: 'First Metropolitan Platinum Business Rewards World Elite',
        last4: '0007',
        creditLimit: 999_999_999_99,
        balance: 876_543_210_98,
        colorIndex: 4,
        dueDay: 13,
      });
      await stores.settings.update({ tier: 'free' });
    },
  },
  async ({ page, t, capture }) => {
    await page.getByRole('tab', { name: t('tabs.debts') }).click();
    await capture('list', FULL_HEIGHT);

    await openLink(page, 'card/newest');
    await capture('read-only');
  },
);
