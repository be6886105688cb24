import type { Locator, Page } from '@playwright/test';
import type { TestStores } from '@test/createTestStores';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { startDemo } from '@/stores/demo/demoActions';
import { openLink } from '../support/app';
import { defineScene, type Scene } from '../support/screenshots';

async function openInsights(page: Page, t: Scene['t']) {
  await openLink(page, 'Insights');
  await page.getByRole('heading', { name: t('insights:goals.title') }).waitFor();
}

async function tapChart(chart: Locator) {
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await chart.click({ position: { x: 120, y: 110 } });
}

async function seedOneMonth(stores: TestStores) {
  const { homeCurrency: currency } = stores.settings.getState();
  await addAccount(stores, { currency, openingBalance: 98_765_432_10 });
  await addAccount(stores, { id: 'pounds', name: 'Pounds', currency: 'GBP' });
  await addTransaction(stores, { kind: 'income', amount: 1_000_000_00, categoryId: 'salary' });
  await addTransaction(stores, { amount: 12_345_678_90 });
  stores.services.server.failure = 'unreachable';
}

defineScene('insights', { seed: startDemo }, async ({ page, t, capture }) => {
  await openInsights(page, t);
  await page
    .getByRole('button', { name: t('actions.showAll', { number: 4 }) })
    .first()
    .click();
  await capture('demo', { isFullHeight: true });
  await page.getByRole('button', { name: t('insights:spending.other') }).click();
  await capture('other');
  await page.getByRole('button', { name: t('actions.close') }).click();
  await tapChart(page.getByRole('img', { name: t('insights:cashFlow.income') }));
  await capture('cash-flow-values');
  await tapChart(page.getByRole('img', { name: t('insights:netWorth.title') }));
  await capture('net-worth-value');
  await page.getByRole('button', { name: t('actions.hideAmounts') }).click();
  await capture('private', { isFullHeight: true });
});

defineScene('insights-empty', {}, async ({ page, t, capture }) => {
  await openInsights(page, t);
  await capture('screen', { isFullHeight: true });
  await page.getByRole('button', { name: t('insights:spending.import') }).click();
  await capture('no-account');
});

defineScene('insights-one-month', { seed: seedOneMonth }, async ({ page, t, capture }) => {
  await openInsights(page, t);
  await capture('screen', { isFullHeight: true });
});
