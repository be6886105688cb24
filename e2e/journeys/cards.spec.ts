import { expect, test } from '@playwright/test';
import { launchApp, restartApp } from '../support/app';

const CARD_FIELDS = {
  Name: 'Summit Visa',
  'Credit limit': '5,000',
  Balance: '1,250',
  'Minimum due': '35',
  'Statement day': '20',
  'Due day': '15',
};

test('a card that is added and paid is still paid after a restart', async ({ page }) => {
  const tile = page.getByRole('button', { name: /Summit Visa.*available/ });
  await launchApp(page);
  await page.getByRole('tab', { name: 'Debts' }).click();

  await page.getByRole('button', { name: 'Add card' }).click();
  for (const [name, text] of Object.entries(CARD_FIELDS)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(tile).toContainText('$3,750.00 available');

  await tile.click();
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await expect(page.getByRole('button', { name: /Paid in full/ })).toContainText('$1,250.00');

  await restartApp(page);
  await page.getByRole('tab', { name: 'Debts' }).click();
  await expect(tile).toContainText(/Paid.*\$5,000\.00 available/);
});
