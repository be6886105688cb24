import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '@/i18n/createI18n';
import { launchApp, type LaunchOptions } from './app';

const ALL_VARIANTS = (['dark', 'light'] as const).flatMap((appearance) =>
  (['en', 'de', 'ar'] as const).flatMap((language) =>
    [390, 320].map((width) => ({
      name: `${appearance}-${language}-${width}`,
      appearance,
      language,
      width,
    })),
  ),
);

const REGIONAL_SETTINGS = {
  en: { region: 'US', homeCurrency: 'USD' },
  de: { region: 'DE', homeCurrency: 'EUR' },
  ar: { region: 'AE', homeCurrency: 'AED' },
} as const;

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

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // These concern keyboard focus in a browser, which a phone's screen reader does not use.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`),
    );
}

/**
 * Runs `visit` in both themes, three languages and two widths. Select variants with Playwright's
 * --grep, such as `--grep dark-en-390`. Each English capture at 390 also gets an accessibility check.
 */
export function defineScene(
  title: string,
  options: LaunchOptions,
  visit: (scene: Scene) => Promise<void>,
): void {
  for (const { name: variantName, appearance, language, width } of ALL_VARIANTS) {
    test(`${title} ${variantName}`, async ({ page }) => {
      const viewport = { width, height: width === 320 ? 640 : 844 };
      const consoleErrors: string[] = [];
      page.on('pageerror', (error) => consoleErrors.push(error.message));
      page.on('console', (message) => {
        const isNetworkFailure = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isNetworkFailure) consoleErrors.push(message.text());
      });

      async function capture(name: string, { isFullHeight = false } = {}): Promise<void> {
        await waitUntilSettled(page);
        if (isFullHeight) {
          const height = Math.min(MAX_PAGE_HEIGHT, viewport.height + (await measureOverflow(page)));
          await page.setViewportSize({ width, height });
          await waitUntilSettled(page);
        }
        await page.screenshot({ path: `screenshots/${variantName}/${title}-${name}.png` });
        if (language === 'en' && width === 390) {
          expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
        }
        await page.setViewportSize(viewport);
      }

      await page.setViewportSize(viewport);
      const settings = {
        appearance,
        language,
        ...REGIONAL_SETTINGS[language],
        ...options.settings,
      };
      await launchApp(page, { ...options, settings });
      await visit({ page, t: createI18n(language).t, capture });
      expect(consoleErrors).toEqual([]);
    });
  }
}
