import { CURRENCIES, type RateFeed } from '@duemap/contracts';
import type { RateQuote } from '@/domain/exchangeRates';

/** Returns a cross rate for every pair of currencies that the feed covers. */
export function listFeedQuotes({ base, rates, asOfDate }: RateFeed): RateQuote[] {
  const unitsPerBase = { ...rates, [base]: 1 };
  return CURRENCIES.flatMap((currency, index) =>
    CURRENCIES.slice(index + 1).flatMap((quoteCurrency): RateQuote[] => {
      const units = unitsPerBase[currency];
      const quoteUnits = unitsPerBase[quoteCurrency];
      if (units === undefined || quoteUnits === undefined) return [];
      return [
        { currency, quoteCurrency, rate: quoteUnits / units, date: asOfDate, source: 'feed' },
      ];
    }),
  );
}
