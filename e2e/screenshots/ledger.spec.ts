import { advanceToDate, type TestStores } from '@test/createTestStores';
import { addCard } from '@test/fixtures/cards';
import { addAccount, addGoal, addTransaction, CHECKING_ID } from '@test/fixtures/ledger';
import { adjustBalance } from '@/stores/ledger/accountActions';
import { startDemo } from '@/stores/demo/demoActions';
import type { Stores } from '@/stores/createStores';
import { openLink } from '../support/app';
import { defineScene, type Scene } from '../support/screenshots';

const LONG_NAME = 'Joint household account at the cooperative savings bank';

async function seedExtremes(stores: Stores) {
  const currency = stores.settings.getState().homeCurrency;
  await addAccount(stores, { name: LONG_NAME, currency, openingBalance: 999_999_999_99 });
  await addAccount(stores, { id: 'wallet', name: 'London', type: 'cash', currency: 'GBP' });
  await addTransaction(stores, { id: 'large', note: LONG_NAME, amount: 123_456_789_12 });
  await addTransaction(stores, { accountId: 'wallet', categoryId: null });
  await addTransaction(stores, {
    id: 'exchange',
    kind: 'transfer',
    destinationId: 'wallet',
    toAmount: 19_60,
  });
  const cardId = await addCard(stores, { currency });
  await addTransaction(stores, { id: 'payment', kind: 'transfer', destinationId: cardId });
  await adjustBalance(stores, 'wallet', -12_00);
  await addGoal(stores, {
    name: LONG_NAME,
    currency,
    target: 999_999_999_99,
    dueDate: '2026-12-01',
  });
  await addGoal(stores, { currency, initialAmount: 1200_00 });
}

async function seedAutopayWithoutRate(stores: TestStores) {
  await addAccount(stores, { currency: stores.settings.getState().homeCurrency });
  await addCard(stores, { currency: 'GBP', autopay: 'full', paymentAccountId: CHECKING_ID });
  await advanceToDate(stores, '2027-01-16');
  stores.services.server.failure = 'unreachable';
}

function click(
  { page }: Scene,
  name: string,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
) {
  return page.getByRole(role, { name }).first().click();
}

defineScene('ledger', { seed: startDemo }, async (scene) => {
  const { page, t, capture } = scene;
  await click(scene, t('tabs.ledger'), 'tab');
  await capture('list');
  await click(scene, t('ledger:accountTypes.checking'), 'checkbox');
  await capture('account-filter');
  await click(scene, t('ledger:adjust.title'));
  await page.getByLabel(t('ledger:adjust.actual')).fill('1500');
  await capture('adjust');
  await click(scene, t('actions.close'));
  await click(scene, t('ledger:accountTypes.checking'), 'checkbox');
  await click(scene, t('ledger:list.filter'));
  await capture('categories');
  await click(scene, t('actions.close'));

  await click(scene, t('actions.previousMonth'));
  await capture('previous-month');
  await click(scene, t('ledger:search.open'));
  await page.getByRole('searchbox').fill(t('ledger:categoryNames.shopping'));
  await capture('search');
  await page.getByRole('searchbox').fill('zzz');
  await capture('no-match');

  await click(scene, t('ledger:entry.add'));
  await page.getByRole('textbox', { name: t('fields.amount'), exact: true }).fill('24.50');
  await click(scene, t('ledger:categoryNames.food'), 'radio');
  await capture('expense', { isFullHeight: true });
  await click(scene, t('ledger:kinds.transfer'), 'radio');
  await click(scene, t('actions.save'));
  await capture('transfer-error');
  await click(scene, t('fields.choose'));
  await capture('destinations');
});

defineScene('ledger-tools', { seed: startDemo }, async (scene) => {
  const { page, t, capture } = scene;
  await openLink(page, 'Recurring');
  await capture('recurring', { isFullHeight: true });
  await click(scene, t('ledger:demo.salary'));
  await capture('recurring-form', { isFullHeight: true });

  await openLink(page, 'Goals');
  await capture('goals');
  await click(scene, t('ledger:demo.trip'));
  await capture('goal', { isFullHeight: true });
  await click(scene, t('ledger:goals.contribute'));
  await capture('contribution');
  await click(scene, t('actions.close'));
  await click(scene, t('actions.edit'));
  await capture('goal-form');

  await openLink(page, 'Categories');
  await capture('categories');
  await click(scene, t('ledger:categoryNames.food'));
  await capture('category');
  await click(scene, t('ledger:categories.delete'));
  await capture('category-delete');
});

defineScene('ledger-empty', {}, async (scene) => {
  const { page, t, capture } = scene;
  await click(scene, t('tabs.ledger'), 'tab');
  await capture('accounts');
  await click(scene, t('ledger:accounts.add'));
  await capture('account-form');
  await page.getByLabel(t('fields.name')).fill('Main');
  await click(scene, t('actions.save'));
  await page.getByRole('checkbox', { name: 'Main' }).waitFor();
  await capture('month');
  await openLink(page, 'Recurring');
  await capture('recurring');
  await openLink(page, 'Goals');
  await capture('goals');
});

defineScene('ledger-extremes', { seed: seedExtremes }, async (scene) => {
  const { page, t, capture } = scene;
  await click(scene, t('tabs.ledger'), 'tab');
  await capture('list', { isFullHeight: true });
  await click(scene, t('ledger:kinds.adjustment'));
  await capture('adjustment');
  await openLink(page, 'Goals');
  await capture('goals');
  await openLink(page, 'TransactionForm?transactionId=exchange');
  await capture('exchange');
  await click(scene, t('actions.back'));
  await openLink(page, 'TransactionForm?transactionId=payment');
  await capture('payment');
  await click(scene, t('actions.back'));
  await click(scene, t('actions.back'));
  await click(scene, t('actions.back'));
  await openLink(page, 'TransactionForm?transactionId=large');
  await capture('large-amount');
  await click(scene, t('actions.back'));
  await openLink(page, 'AccountForm?accountId=checking');
  await click(scene, t('ledger:accounts.delete'));
  await capture('account-delete');
  await page.getByRole('button', { name: t('actions.delete'), exact: true }).click();
  await page.getByRole('tab', { name: t('tabs.ledger') }).waitFor();
  await capture('after-delete');
});

defineScene('ledger-no-rate', { seed: seedAutopayWithoutRate }, async (scene) => {
  await click(scene, scene.t('tabs.ledger'), 'tab');
  await scene.capture('list');
  await click(scene, scene.t('ledger:list.awaitsRate'));
  await scene.capture('payment');
});

defineScene(
  'ledger-privacy',
  { seed: startDemo, settings: { privacyMode: true } },
  async (scene) => {
    await click(scene, scene.t('tabs.ledger'), 'tab');
    await scene.capture('list');
  },
);
