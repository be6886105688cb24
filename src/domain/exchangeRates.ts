import { CURRENCIES } from '@duemap/contracts';
import { compareDates, type IsoDate } from './dates';
import { roundAmount, type Currency, type MinorUnits, type Money } from './money';

/** One unit of `currency` is worth `rate` units of `quoteCurrency`. */
export interface RateQuote {
  currency: Currency;
  quoteCurrency: Currency;
  rate: number;
  date: IsoDate;
  source: 'manual' | 'feed';
}

export interface ExchangeRates {
  homeCurrency: Currency;
  /** The latest quote of each foreign currency in the home currency. */
  quotes: Partial<Record<Currency, RateQuote>>;
}

export interface HomeTotal {
  total: MinorUnits;
  /** Currencies whose amounts `total` leaves out for lack of a rate. */
  missingCurrencies: Currency[];
}

function invertQuote(quote: RateQuote): RateQuote {
  const { currency, quoteCurrency, rate } = quote;
  return { ...quote, currency: quoteCurrency, quoteCurrency: currency, rate: 1 / rate };
}

/** Picks each currency's latest quote. Of two quotes with one date, the later in `quotes` wins. */
export function resolveExchangeRates(
  homeCurrency: Currency,
  quotes: readonly RateQuote[],
): ExchangeRates {
  const homeQuotes = quotes
    .map((quote) => (quote.currency === homeCurrency ? invertQuote(quote) : quote))
    .filter((quote) => quote.quoteCurrency === homeCurrency)
    .sort((left, right) => compareDates(left.date, right.date));
  return {
    homeCurrency,
    quotes: Object.fromEntries(homeQuotes.map((quote) => [quote.currency, quote])),
  };
}

/** Returns the unrounded value of one unit of `currency` in the home currency, or `null`. */
export function getHomeRate(currency: Currency, rates: ExchangeRates): number | null {
  return currency === rates.homeCurrency ? 1 : (rates.quotes[currency]?.rate ?? null);
}

/** Returns `null` when a rate is missing. */
export function convertAmount(
  { amount, currency }: Money,
  targetCurrency: Currency,
  rates: ExchangeRates,
): MinorUnits | null {
  if (currency === targetCurrency) return amount;
  const sourceRate = getHomeRate(currency, rates);
  const targetRate = getHomeRate(targetCurrency, rates);
  if (sourceRate === null || targetRate === null) return null;
  return roundAmount((amount * sourceRate) / targetRate);
}

export function canConvert(
  currency: Currency,
  targetCurrency: Currency,
  rates: ExchangeRates,
): boolean {
  return convertAmount({ amount: 0, currency }, targetCurrency, rates) !== null;
}

/** Adds amounts in the home currency and rounds once. */
export function sumInHomeCurrency(amounts: readonly Money[], rates: ExchangeRates): HomeTotal {
  const missingCurrencies = new Set<Currency>();
  let total = 0;
  for (const { amount, currency } of amounts) {
    const rate = getHomeRate(currency, rates);
    if (rate !== null) total += amount * rate;
    else if (amount !== 0) missingCurrencies.add(currency);
  }
  return {
    total: roundAmount(total),
    missingCurrencies: CURRENCIES.filter((currency) => missingCurrencies.has(currency)),
  };
}
