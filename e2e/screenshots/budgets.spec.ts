import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { saveBudgets } from '@/stores/budgets/budgetActions';
import type { Stores } from '@/stores/createStores';
import { startDemo } from '@/stores/demo/demoActions';
import { openLink } from '../support/app';
import { defineScene } from '../support/screenshots';

defineScene('budgets', { seed: startDemo }, async ({ page, t, capture }) => {
  await openLink(page, 'budgets');
  await capture('list', { isFullHeight: true });
  await page.getByRole('button', { name: t('ledger:categoryNames.food') }).click();
  await capture('form');
  await page.getByRole('button', { name: t('actions.close') }).click();
  await page.getByRole('button', { name: t('budgets:suggest.action') }).click();
  await capture('suggest');
  await page.getByRole('button', { name: t('actions.close') }).click();
  await page.getByRole('button', { name: t('actions.hideAmounts') }).click();
  await capture('privacy');
  await page.getByRole('button', { name: t('ledger:categoryNames.food') }).click();
  await page.getByRole('button', { name: t('budgets:form.showTransactions') }).click();
  await capture('transactions');
});

defineScene('budgets-empty', {}, async ({ page, t, capture }) => {
  await openLink(page, 'budgets');
  await capture('list');
  await page.getByRole('button', { name: t('budgets:suggest.action') }).click();
  await capture('suggest');
});

async function seedOverspending(stores: Stores) {
  const { homeCurrency: currency } = stores.settings.getState();
  await addAccount(stores, { currency });
  await addTransaction(stores, { amount: 1_234_567_89 });
  await saveBudgets(stores, [{ categoryId: 'food', monthlyLimit: 900_000_00, currency }]);
}

defineScene('budgets-over', { seed: seedOverspending }, async ({ page, capture }) => {
  await openLink(page, 'budgets');
  await capture('list', { isFullHeight: true });
});
