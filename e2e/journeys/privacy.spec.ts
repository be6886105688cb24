import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createBackendControls } from '@dev/backend/controls';
import { addAccount, addTransaction } from '@test/fixtures/ledger';
import { buildLoanInput, buildSubscriptionInput } from '@test/fixtures/loans';
import { addRemindedCard, buildReminderSettings } from '@test/fixtures/reminders';
import { addDays, toLocalDate } from '@/domain/dates';
import { saveLoan } from '@/stores/loans/loanActions';
import { saveSubscription } from '@/stores/subscriptions/subscriptionActions';
import { launchApp, openLink } from '../support/app';

const SERVER_TIMEOUT = { timeout: 30_000 };
const EMAIL_REMINDER_AMOUNT = 31_415;

/** Every name starts with "Secret", and every private amount with these digits. */
const PRIVATE_DATA = /secret|\b(7,?654\.?\d\d|765\.?43)\b/i;

async function seedPrivateData(stores) {
  const { today } = stores.today.getState();
  const nextDueDate = addDays(today, 5);
  const loan = { name: 'Secret loan', principal: 765_411, balance: 765_411, nextDueDate };
  const subscription = { name: 'Secret subscription', amount: 76_543, nextChargeDate: nextDueDate };
  await addAccount(stores, { name: 'Secret account', openingBalance: 765_422 });
  await addTransaction(stores, { note: 'Secret purchase', amount: 76_543 });
  await addRemindedCard(
    stores,
    {},
    { name: 'Secret card', balance: 765_433, creditLimit: 765_499 },
  );
  await saveSubscription(stores, buildSubscriptionInput(subscription));
  await saveLoan(
    stores,
    buildLoanInput({ ...loan, paymentAmount: EMAIL_REMINDER_AMOUNT }),
    buildReminderSettings({ channels: ['email'] }),
  );
}

test('sends no name, transaction or debt figure but the amount of an email reminder', async ({
  page,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => {
    requests.push(`${decodeURIComponent(request.url())} ${request.postData() ?? ''}`);
  });
  const email = `${randomUUID()}@example.com`;
  await launchApp(page, {
    usesEmulators: true,
    today: toLocalDate(new Date()),
    seed: seedPrivateData,
  });

  await openLink(page, 'Account');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeAttached(SERVER_TIMEOUT);
  await page
    .getByLabel('6-digit code')
    .fill((await createBackendControls().findSignInCode(email)) ?? '');
  await expect(page.getByText('Signed in as')).toBeVisible(SERVER_TIMEOUT);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Mark Secret loan paid' }).click();
  for (const tab of ['Debts', 'Ledger', 'Deals', 'More']) {
    await page.getByRole('tab', { name: tab }).click();
  }
  for (const link of ['calendar', 'Insights', 'budgets', 'PayoffPlan', 'product/gbp-2', 'Backup']) {
    await openLink(page, link);
  }
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up now' }).click();
  await download;

  await expect
    .poll(() => requests.join('\n'), SERVER_TIMEOUT)
    .toContain(`:${EMAIL_REMINDER_AMOUNT}`);
  expect(requests.filter((request) => PRIVATE_DATA.test(request))).toEqual([]);
  expect(
    requests.filter((request) => !/^(blob:)?http:\/\/(127\.0\.0\.1|localhost):/.test(request)),
  ).toEqual([]);
});
