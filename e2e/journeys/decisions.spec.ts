import { expect, test } from '@playwright/test';
import { addCard } from '@test/fixtures/cards';
import { launchApp } from '../support/app';

test('a purchase goes on the best card, and the simulator projects paying it down', async ({
  page,
}) => {
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  await launchApp(page, {
    async seed(stores) {
      await addCard(stores, { name: 'Harbor Cash', statementDay: 14, dueDay: 27 });
      await addCard(stores, { name: 'Summit Visa', balance: 750_00, aprPercent: 24 });
    },
  });
  await page.getByRole('tab', { name: 'Debts' }).click();

  await page.getByRole('button', { name: 'Which card' }).click();
  await amountField.fill('250');
  await expect(page.getByText('Longest time until due')).toBeVisible();
  await page.getByRole('button', { name: 'Record $250.00 on Summit Visa' }).click();
  await expect(page.getByRole('button', { name: /Summit Visa.*available/ })).toContainText(
    '$1,000.00',
  );

  await page.getByRole('button', { name: 'Simulator' }).click();
  await expect(page.getByText(/Harbor Cash: interest unknown/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Summit Visa' }).click();
  await page.getByRole('button', { name: 'Add payment' }).click();
  await amountField.fill('300');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(
    page.getByText('$811.00 less than paying only the minimum', { exact: true }),
  ).toBeVisible();
});
