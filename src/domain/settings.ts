import { CURRENCIES, LANGUAGES, REGIONS, TIERS } from '@duemap/contracts';
import { z } from 'zod';
import type { IsoDate } from './dates';
import { REGION_PROFILES } from './regions';
import { DUE_ITEM_KINDS } from './schedule';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

/** A field added after a release needs a default, so that stored settings still parse. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  homeCurrency: z.enum(CURRENCIES),
  region: z.enum(REGIONS),
  /** The last date on which each former region was the user's. */
  formerRegions: z.partialRecord(z.enum(REGIONS), z.iso.date()).default({}),
  appearance: z.enum(APPEARANCES).default('dark'),
  privacyMode: z.boolean().default(false),
  appLock: z.boolean().default(false),
  isFirstRunComplete: z.boolean().default(false),
  /** The offline cache of the server's entitlement. Read it through `getEffectiveTier`. */
  tier: z.enum(TIERS).default('free'),
  tierExpiresAt: z.number().nullable().default(null),
  email: z.string().nullable().default(null),
  calendarHiddenKinds: z.array(z.enum(DUE_ITEM_KINDS)).default([]),
  calendarAmountMode: z.enum(['full', 'minimum']).default('full'),
  serverPriceAlerts: z.boolean().default(false),
  lastBackupAt: z.number().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Records the region that a change of region leaves, unless `changes` restores that record too. */
export function applySettingsChanges(
  settings: Settings,
  changes: Partial<Settings>,
  today: IsoDate,
): Settings {
  const { region, isFirstRunComplete } = settings;
  const isRegionChanged = isFirstRunComplete && (changes.region ?? region) !== region;
  const formerRegions = isRegionChanged
    ? { ...settings.formerRegions, [region]: today }
    : settings.formerRegions;
  return { ...settings, formerRegions, ...changes };
}

export interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** Takes the first supported language and region among the device's preferred locales. */
export function createDefaultSettings(locales: readonly DeviceLocale[]): Settings {
  const languages = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const regions = locales.flatMap(({ regionCode }) =>
    REGIONS.filter((region) => region === regionCode),
  );
  const region = regions[0] ?? 'US';
  return settingsSchema.parse({
    language: languages[0] ?? 'en',
    region,
    homeCurrency: REGION_PROFILES[region].currency,
  });
}
