import {
  MINOR_UNITS_PER_MAJOR_UNIT,
  type Currency,
  type IsoDate,
  type Language,
  type MinorUnits,
  type Region,
} from '@duemap/contracts';

interface Locale {
  language: Language;
  region: Region;
}

/** The app shows Western digits and the Gregorian calendar in every language. */
function toLocaleTag({ language, region }: Locale): string {
  return `${language}-${region}-u-ca-gregory-nu-latn`;
}

export function formatAmount(
  { amount, currency }: { amount: MinorUnits; currency: Currency },
  locale: Locale,
): string {
  return (amount / MINOR_UNITS_PER_MAJOR_UNIT).toLocaleString(toLocaleTag(locale), {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
}

export function formatDate(
  date: IsoDate,
  locale: Locale,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Date(date).toLocaleDateString(toLocaleTag(locale), { ...options, timeZone: 'UTC' });
}
