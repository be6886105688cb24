import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createBackendControls } from '@dev/backend/controls';
import { buildLoanInput } from '@test/fixtures/loans';
import { buildReminderSettings } from '@test/fixtures/reminders';
import { addDays, toLocalDate } from '@/domain/dates';
import { saveLoan } from '@/stores/loans/loanActions';
import { launchApp, openLink, restartApp } from '../support/app';

const SERVER_TIMEOUT = { timeout: 20_000 };

test('buys Pro, signs in and receives a reminder by email', async ({ page }) => {
  const backend = createBackendControls();
  const email = `${randomUUID()}@example.com`;
  const today = toLocalDate(new Date());
  // A daily repeat that has already started is due at any hour of the day.
  const reminder = buildReminderSettings({
    offsetDays: [7],
    repeatEveryDays: 1,
    channels: ['email'],
  });
  await launchApp(page, {
    usesEmulators: true,
    today,
    seed: (stores) =>
      saveLoan(stores, buildLoanInput({ nextDueDate: addDays(today, 3) }), reminder),
  });

  await test.step('a purchase needs no sign-in', async () => {
    await openLink(page, 'Plans');
    await page.getByRole('button', { name: 'Choose Pro' }).click();
    await expect(page.getByText('You are now on Pro')).toBeVisible(SERVER_TIMEOUT);
  });

  await test.step('the mailed code signs in', async () => {
    await openLink(page, 'Account');
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByLabel('6-digit code')).toBeAttached(SERVER_TIMEOUT);
    await page.getByLabel('6-digit code').fill((await backend.findSignInCode(email)) ?? '');
    await expect(page.getByText('Signed in as')).toBeVisible(SERVER_TIMEOUT);
  });

  await test.step('the reminder arrives with the amount and without the name', async () => {
    await backend.runScheduledFunctions();
    const mail = (await backend.listMail()).findLast(({ to }) => to === email);
    expect(mail?.subject).toContain('Loan payment due');
    expect(mail?.text).toContain('$150.00');
    expect(mail?.html).not.toContain('Car loan');
  });

  await test.step('the account keeps the purchase after a restart', async () => {
    await restartApp(page);
    await openLink(page, 'Plans');
    await expect(page.getByText(/^Paid until/)).toBeVisible();
    const entitlement = await page.evaluate(() => window.duemap.server.getEntitlement());
    expect(entitlement.tier).toBe('pro');
  });

  await test.step('signing out returns to the address form', async () => {
    await openLink(page, 'Account');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible(SERVER_TIMEOUT);
  });
});
