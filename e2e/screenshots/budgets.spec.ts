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
