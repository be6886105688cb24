import type { FeedProduct, IsoDate } from '@duemap/contracts';
import { addDays } from '../../../functions/src/dates';
import type { FeedFileInput } from '../../../functions/src/feed/feedFile';
import { BRANDS, ITEMS, MARKETS, MERCHANT_INDEXES } from './catalog';
import { createPriceSteps } from './priceHistories';
import { createSeedOffers } from './seedOffers';

/** Rounds as shops do: 89.99, or 4,499 for a large amount. */
function toShelfPrice(price: number): number {
  return price < 1_000 ? (Math.round(price) * 100 - 1) / 100 : Math.round(price / 10) * 10 - 1;
}

function createSeedProducts(today: IsoDate): FeedProduct[] {
  return MARKETS.flatMap(({ currency, rate, merchants }, marketIndex) =>
    ITEMS.map(([name, category, usdPrice], itemIndex) => {
      const id = `${currency.toLowerCase()}-${itemIndex + 1}`;
      const history = createPriceSteps(marketIndex * ITEMS.length + itemIndex)
        .map(([daysAgo, share]) => ({
          date: addDays(today, -daysAgo),
          price: toShelfPrice(usdPrice * rate * share),
        }))
        .filter(({ price }, index, points) => price !== points[index - 1]?.price);
      return {
        id,
        title: `${BRANDS[category][marketIndex]} ${name}`,
        currentPrice: history.at(-1)?.price ?? 0,
        currency,
        history,
        category,
        merchant: merchants[MERCHANT_INDEXES[category]],
        url: `https://example.com/products/${id}`,
      };
    }),
  );
}

/** The same feed on every run, with its dates counted from `today`. */
export function createSeedFeed(today: IsoDate): FeedFileInput {
  return {
    asOfDate: today,
    products: createSeedProducts(today),
    offers: createSeedOffers(today),
    rates: {
      base: 'USD',
      rates: Object.fromEntries(MARKETS.map(({ currency, rate }) => [currency, rate])),
    },
  };
}
