import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { CLOCK_OFFSET_KEY } from '@dev/preview/previewGlobals';
import { type TestOptions } from '@test/createTestServices';
import { createTestStores, type TestStores } from '@test/createTestStores';
import { createFakeFeed } from '@test/fixtures/seedFeed';
import { LINK_PREFIX } from '@/constants/links';
import { countDaysBetween, MILLISECONDS_PER_DAY, toLocalDate } from '@/domain/dates';

const PHONE_INSETS = { top: 47, bottom: 24 };

export interface LaunchOptions extends Pick<TestOptions, 'settings' | 'today'> {
  /** Runs in Node, on the real stores. The browser then starts from the data that it leaves. */
  seed?: (stores: TestStores) => Promise<unknown>;
  /** By default the server is the fake as `seed` leaves it, which starts with the dev feed. */
  usesEmulators?: boolean;
}

async function exportDatabase(stores: TestStores): Promise<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'duemap-seed-'));
  const file = path.join(directory, 'seed.db');
  await stores.database.read((db) => db.run(sql`vacuum into ${file}`));
  const base64 = readFileSync(file, 'base64');
  rmSync(directory, { recursive: true });
  return base64;
}

/** Opens the preview on `today`, which defaults to the tests' fixed date. */
export async function launchApp(
  page: Page,
  { seed, usesEmulators = false, ...options }: LaunchOptions = {},
): Promise<void> {
  const stores = await createTestStores(options);
  const { today } = stores.today.getState();
  stores.services.server.setFeed(createFakeFeed(today));
  await seed?.(stores);
  const seedDatabases = [await exportDatabase(stores)];
  const dayOffset = countDaysBetween(toLocalDate(new Date()), today);
  const storedItems = {
    ...Object.fromEntries(stores.services.keyValueStore.items),
    [CLOCK_OFFSET_KEY]: String(dayOffset * MILLISECONDS_PER_DAY),
  };

  await page.exposeFunction('takeSeedDatabase', () => seedDatabases.pop() ?? null);
  await page.addInitScript((items) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
  }, storedItems);
  if (!usesEmulators) {
    // The preview's own clock replaces the one of this process.
    const serverState = { ...stores.services.server, clock: undefined };
    await page.addInitScript(`window.fakeServerState = ${JSON.stringify(serverState)}`);
  }
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await restartApp(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

/** Opens a path such as `card/abc`, or a route name such as `LoanForm?kind=plan`, as a link does. */
export async function openLink(page: Page, linkPath: string): Promise<void> {
  await page.evaluate((url) => window.duemap.push.tap({ url }), LINK_PREFIX + linkPath);
}

/** Moves the preview's clock forward and returns the app to the foreground. */
export async function advanceDays(page: Page, dayCount: number): Promise<void> {
  await page.evaluate((durationMs) => {
    window.duemap.clock.advance(durationMs);
    window.duemap.activity.emitForeground();
  }, dayCount * MILLISECONDS_PER_DAY);
}
