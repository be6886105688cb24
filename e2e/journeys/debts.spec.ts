import { expect, test } from '@playwright/test';
import { advanceDays, launchApp, restartApp } from '../support/app';

test('adds a loan, pays it late, and follows a payoff plan', async ({ page }) => {
  function pressButton(name: string | RegExp) {
    return page.getByRole('button', { name }).last().click();
  }

  await launchApp(page);
  await page.getByRole('tab', { name: 'Debts' }).click();
  await page.getByRole('radio', { name: 'Loans' }).click();
  await pressButton('Add loan');
  await page.getByLabel('Name', { exact: true }).fill('Car loan');
  await page.getByLabel('Amount borrowed').fill('8,000');
  await page.getByLabel('Annual rate').fill('7');
  await page.getByLabel('Payment', { exact: true }).fill('150');
  await pressButton('Next due date');
  await page.getByRole('radio', { name: 'Jan 15, 2027' }).click();
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await expect(page.getByText('65 payments of $150.00')).toBeVisible();
  await pressButton('Save');

  await advanceDays(page, 4);
  await pressButton(/Car loan.*Overdue/);
  await pressButton('Mark $150.00 paid');
  await expect(page.getByText('1 of 65')).toBeVisible();
  await pressButton('Back');

  await pressButton('Payoff plan');
  const slider = page.getByRole('slider', { name: 'Adjust the extra amount' });
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 3 });
  await expect(page.getByText(/months sooner/)).toBeVisible();
  await page.mouse.up();
  await page.getByLabel('Extra each month').fill('100');
  await pressButton('Follow this plan');
  await expect(page.getByText('Home now shows your debt-free date')).toBeVisible();

  await restartApp(page);
  // 7,896.67 at 7% takes 36 payments of 250.
  await expect(page.getByText('Debt-free in January 2030')).toBeVisible();
});
