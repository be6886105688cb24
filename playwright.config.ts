import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const PREVIEW_PORT = 8090;

/** Set PREVIEW_URL to test against a preview that is already running, such as `npm run dev`. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  workers: 2,
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    // Chromium scales text for the large-text variant only when it emulates a phone.
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { isMobile: true },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `tsx e2e/support/servePreview.ts ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      },
});
