export const CURRENCIES = ['USD', 'EUR', 'GBP', 'TRY', 'AED'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const REGIONS = ['US', 'GB', 'DE', 'FR', 'ES', 'TR', 'AE'] as const;
export type Region = (typeof REGIONS)[number];

export const LANGUAGES = ['en', 'tr', 'de', 'fr', 'es', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** An integer count of hundredths of a currency unit. */
export type MinorUnits = number;

export const MINOR_UNITS_PER_MAJOR_UNIT = 100;

/** 999,999,999.99 */
export const MAX_AMOUNT: MinorUnits = 99_999_999_999;

/** A calendar date as `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type IsoDate = string;

/** Replaces every amount while Privacy Mode is on. */
export const AMOUNT_MASK = '••••';
