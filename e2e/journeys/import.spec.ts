import { expect, test } from '@playwright/test';
import { addAccount } from '@test/fixtures/ledger';
import { launchApp } from '../support/app';
import { pickFile } from '../support/pickFile';

const STATEMENT = `Buchungstag;Verwendungszweck;Kategorie;Betrag
04.01.2027;Payroll;Gehalt;3.000
05.01.2027;Rent;Wohnen;-900,00
08.01.2027;Corner Market;Food;-300,00`;

test('a statement becomes insights, and a category opens its transactions', async ({ page }) => {
  await launchApp(page, { seed: addAccount });
  await page.getByRole('tab', { name: 'Ledger' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await pickFile(page.getByRole('button', { name: 'Choose a file' }), 'januar.csv', STATEMENT);
  await expect(page.getByText('+$3,000.00')).toBeVisible();
  await page.getByRole('button', { name: 'Import 3 transactions' }).click();

  await page.getByRole('button', { name: 'See insights' }).click();
  await expect(page.getByRole('img', { name: /Housing 75%, Food 25%/ })).toBeVisible();
  await expect(page.getByText('You kept $1,800.00 of $3,000.00.')).toBeVisible();

  const cashFlow = page.getByRole('img', { name: /January: income/ });
  await expect(cashFlow.getByText('$1,200.00')).toBeVisible();
  await cashFlow.hover({ position: { x: 250, y: 150 } });
  await page.mouse.down();
  for (const x of [160, 80, 20]) await cashFlow.hover({ position: { x, y: 150 } });
  await expect(cashFlow.getByText('August 2026')).toBeVisible();
  await page.mouse.up();

  const housingSlice = { position: { x: 130, y: 70 } };
  await page.getByRole('img', { name: /Housing 75%/ }).click(housingSlice);
  await expect(page.getByRole('button', { name: /^Rent/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Corner Market/ })).toBeHidden();
});
