import type { Language, Settings } from '@/domain/settings';

interface ScreenshotVariant {
  name: string;
  settings: Pick<Settings, 'appearance' | 'language' | 'region' | 'homeCurrency'>;
  viewport: { width: number; height: number };
  textScalePercent: number;
}

const REGIONAL_SETTINGS = {
  en: { region: 'US', homeCurrency: 'USD' },
  tr: { region: 'TR', homeCurrency: 'TRY' },
  de: { region: 'DE', homeCurrency: 'EUR' },
  fr: { region: 'FR', homeCurrency: 'EUR' },
  es: { region: 'ES', homeCurrency: 'EUR' },
  ar: { region: 'AE', homeCurrency: 'AED' },
} as const;

const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };

function createVariant(
  appearance: 'dark' | 'light',
  language: Language,
  width: keyof typeof HEIGHTS_BY_WIDTH,
): ScreenshotVariant {
  return {
    name: `${appearance}-${language}-${width}`,
    settings: { appearance, language, ...REGIONAL_SETTINGS[language] },
    viewport: { width, height: HEIGHTS_BY_WIDTH[width] },
    textScalePercent: 100,
  };
}

export const SCREENSHOT_VARIANTS: ScreenshotVariant[] = [
  ...(['dark', 'light'] as const).flatMap((appearance) =>
    (['en', 'de', 'ar'] as const).flatMap((language) => [
      createVariant(appearance, language, 390),
      createVariant(appearance, language, 320),
    ]),
  ),
  createVariant('light', 'tr', 320),
  createVariant('dark', 'fr', 320),
  createVariant('light', 'es', 320),
  createVariant('dark', 'en', 430),
  { ...createVariant('light', 'en', 390), name: 'large-text', textScalePercent: 150 },
];
