import { expect, test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '@/i18n/createI18n';
import { launchApp, type LaunchOptions } from './app';
import { listAccessibilityViolations, listUndersizedControls } from './pageChecks';
import { SCREENSHOT_VARIANTS } from './screenshotVariants';

const SETTLE_DURATION_MS = 250;
const MAX_PAGE_HEIGHT = 2400;

export interface Scene {
  page: Page;
  /** Translates into the variant's language, for finding controls: `t('cards:form.title')`. */
  t: TFunction;
  /** Saves the viewport, or with `isFullHeight` the whole scrolling content. */
  capture(name: string, options?: { isFullHeight?: boolean }): Promise<void>;
}

/** Waits for deferred renders and queries, and then for the animations that they start. */
async function waitUntilSettled(page: Page): Promise<void> {
  let previousText;
  let text;
  do {
    previousText = text;
    await page.waitForTimeout(SETTLE_DURATION_MS);
    text = await page.evaluate(async () => {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
      return document.body.textContent;
    });
  } while (text !== previousText);
}

async function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

function recordConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isNetworkFailure = message.text().startsWith('Failed to load resource');
    if (isProblem && !isNetworkFailure) problems.push(message.text());
  });
  return problems;
}

/**
 * Runs `visit` in every variant; select some with Playwright's --grep, such as `--grep dark-en-390`.
 * A scene fails on a console error or warning, on a control under 44 points, and in English at 390
 * wide on a serious accessibility violation.
 */
export function defineScene(
  title: string,
  options: LaunchOptions,
  visit: (scene: Scene) => Promise<void>,
): void {
  for (const { name: variantName, settings, viewport, textScalePercent } of SCREENSHOT_VARIANTS) {
    test(`${title} ${variantName}`, async ({ page }) => {
      const consoleProblems = recordConsoleProblems(page);

      async function capture(name: string, { isFullHeight = false } = {}): Promise<void> {
        await waitUntilSettled(page);
        if (isFullHeight) {
          const height = Math.min(MAX_PAGE_HEIGHT, viewport.height + (await measureOverflow(page)));
          await page.setViewportSize({ ...viewport, height });
          await waitUntilSettled(page);
        }
        await page.screenshot({ path: `screenshots/${variantName}/${title}-${name}.png` });
        expect.soft(await listUndersizedControls(page), name).toEqual([]);
        if (variantName.endsWith('en-390')) {
          expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
        }
        await page.setViewportSize(viewport);
      }

      await page.setViewportSize(viewport);
      await launchApp(page, { ...options, settings: { ...settings, ...options.settings } });
      await page.addStyleTag({ content: `html { text-size-adjust: ${textScalePercent}% }` });
      await visit({ page, t: createI18n(settings.language).t, capture });
      expect(consoleProblems).toEqual([]);
    });
  }
}
