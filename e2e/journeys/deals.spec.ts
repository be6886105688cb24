import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { createBackendControls } from '@dev/backend/controls';
import { toLocalDate } from '@/domain/dates';
import { launchApp, openLink } from '../support/app';

const controls = createBackendControls();

/** Publishes a kettle at 100 on the emulators, finds it in Deals and sets a target of 90. */
async function trackNewKettle(page: Page) {
  const id = `kettle-${randomUUID().slice(0, 8)}`;
  await controls.publishFeed({ products: [{ id, title: id, currentPrice: 100, currency: 'USD' }] });
  await launchApp(page, { usesEmulators: true, today: toLocalDate(new Date()) });
  await page.getByRole('tab', { name: 'Deals' }).click();
  await page.getByRole('searchbox').fill(id);
  await page.getByRole('button', { name: `${id} · $100.00` }).click();
  await page.getByRole('button', { name: 'Target price' }).click();
  await page.getByLabel('Alert me at').fill('90');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('$10.00 to go')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Saved' }).click();
  return id;
}

async function publishAndRefresh(page: Page, productId: string, price: number) {
  await controls.publishPrice(productId, price);
  await page.evaluate(() => window.duemap.activity.emitForeground());
  await expect(page.getByRole('button', { name: `${productId} · $${price}.00` })).toBeVisible();
}

function listDeviceNotifications(page: Page) {
  return page.evaluate(() => window.duemap.push.delivered.map(({ body }) => body.text));
}

async function runServerCheck(productId: string) {
  await controls.runScheduledFunctions();
  return (await controls.listPushes()).filter(({ url }) => url.endsWith(productId));
}

test('acceptance check 12: publishing 89 notifies once on the device, with no sign-in', async ({
  page,
}) => {
  const productId = await trackNewKettle(page);

  await publishAndRefresh(page, productId, 89);
  await publishAndRefresh(page, productId, 88);

  expect(await listDeviceNotifications(page)).toEqual([
    `${productId} is now $89.00. Your target was $90.00.`,
  ]);
});

test('acceptance check 12: after the opt-in, only the server notifies, and only once', async ({
  page,
}) => {
  const productId = await trackNewKettle(page);
  await page.getByRole('switch', { name: 'Alert me when the app is closed' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByText('The server watches your targets')).toBeVisible();

  await controls.publishPrice(productId, 89);

  expect(await runServerCheck(productId)).toHaveLength(1);
  expect(await runServerCheck(productId)).toHaveLength(1);
  await page.evaluate(() => window.duemap.activity.emitForeground());
  await expect(page.getByText('Target reached · Today')).toBeVisible();
  expect(await listDeviceNotifications(page)).toEqual([]);
  await openLink(page, `product/${productId}`);
  await expect(page.getByText('Reached today')).toBeVisible();
});
