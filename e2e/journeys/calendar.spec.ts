import { expect, test } from '@playwright/test';
import { addCard } from '@test/fixtures/cards';
import { buildLoanInput } from '@test/fixtures/loans';
import { saveLoan } from '@/stores/loans/loanActions';
import { launchApp, openLink, restartApp } from '../support/app';

test('finds the busiest day, pays it, and sees the payment after a restart', async ({ page }) => {
  await launchApp(page, {
    async seed(stores) {
      await addCard(stores);
      await saveLoan(stores, buildLoanInput());
    },
  });
  await openLink(page, 'calendar');
  const friday = page.getByRole('radio', { name: /^Friday, Jan 15/ });

  await friday.click();
  await expect(friday).toHaveAccessibleName(/\$1,400\.00 due, heat 4 of 4/);

  await page.getByRole('button', { name: 'Mark Summit Visa paid' }).dblclick();
  await expect(friday).toHaveAccessibleName(/\$150\.00 due, heat 2 of 4/);

  await restartApp(page);
  await openLink(page, 'calendar');
  await expect(page.getByText('$150.00 left · $1,250.00 paid')).toBeVisible();
});

for (const { language, distance, expectedMonth } of [
  { language: 'en', distance: -140, expectedMonth: 'February 2027' },
  { language: 'ar', distance: 140, expectedMonth: 'فبراير 2027' },
] as const) {
  test(`a swipe in the reading direction shows the next month in ${language}`, async ({ page }) => {
    await launchApp(page, { settings: { language } });
    await openLink(page, 'calendar');
    await page.getByRole('radio', { name: /^\D+13\D/ }).hover();

    await page.mouse.down();
    await page.mouse.move(195 + distance, 400, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByText(expectedMonth)).toBeVisible();
  });
}
