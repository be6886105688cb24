import { expect, test } from '@playwright/test';
import { addLargeLedger } from '@test/fixtures/largeLedger';
import { addAccount } from '@test/fixtures/ledger';
import { launchApp, restartApp } from '../support/app';

test('an expense that fills a budget raises an alert and survives a restart', async ({ page }) => {
  await launchApp(page, { seed: addAccount });
  await page.getByRole('tab', { name: 'Ledger' }).click();
  await page.getByRole('button', { name: 'Budgets' }).click();
  await page.getByRole('button', { name: 'Food' }).click();
  await page.getByRole('textbox', { name: 'Monthly limit' }).fill('50');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add transaction' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('54.18');
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => page.evaluate(() => window.duemap.push.delivered.map(({ body }) => body.title)))
    .toEqual(['Food: budget used up']);
  await restartApp(page);
  await page.getByRole('tab', { name: 'Ledger' }).click();
  await expect(page.getByRole('checkbox', { name: /Checking.*\$945\.82/ })).toBeVisible();
});

test('scrolling loads the pages of a long month', async ({ page }) => {
  await launchApp(page, { today: '2027-01-31', seed: (stores) => addLargeLedger(stores, 8000) });
  await page.getByRole('tab', { name: 'Ledger' }).click();
  await page.getByRole('heading', { name: 'Thursday, Jan 28' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('heading', { name: 'Friday, Jan 1', exact: true })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});
