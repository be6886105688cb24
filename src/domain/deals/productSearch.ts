import type { ProductCategory } from '@duemap/contracts';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import type { PriceWindow } from '@/domain/prices/priceTimeline';
import { normalizeSearchText } from '@/domain/searchText';
import type { Product } from './product';
import type { ProductWatch } from './watch';

export const PRODUCT_SORTS = ['discount', 'price', 'target'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export interface ProductFilter {
  query: string;
  category: ProductCategory | null;
  /** Keeps products whose badge names this window or a longer one. */
  lowWindow: PriceWindow | null;
  isOwnOnly: boolean;
}

export const EMPTY_PRODUCT_FILTER: ProductFilter = {
  query: '',
  category: null,
  lowWindow: null,
  isOwnOnly: false,
};

interface SortedProducts {
  ranked: Product[];
  /** By sort: priced in another currency, without an exchange rate, or without a target. */
  remaining: Product[];
}

interface SortContext {
  rates: ExchangeRates;
  watchesByProductId: ReadonlyMap<string, ProductWatch>;
}

/** Lower ranks come first. `null` puts the product among the remaining ones. */
const RANK_FUNCTIONS: Record<
  ProductSort,
  (product: Product, context: SortContext) => number | null
> = {
  discount: (product, { rates }) => (product.currency === rates.homeCurrency ? 0 : null),
  price: ({ price, currency }, { rates }) =>
    convertAmount({ amount: price, currency }, rates.homeCurrency, rates),
  target({ id, price }, { watchesByProductId }) {
    const targetPrice = watchesByProductId.get(id)?.targetPrice;
    return targetPrice ? (price - targetPrice) / price : null;
  },
};

function compareByDiscount(left: Product, right: Product): number {
  return (
    (right.change?.discountRatio ?? 0) - (left.change?.discountRatio ?? 0) ||
    (right.lowBadge ?? 0) - (left.lowBadge ?? 0)
  );
}

/** Products of equal rank are ordered by discount. */
export function sortProducts(
  products: readonly Product[],
  sort: ProductSort,
  context: SortContext,
): SortedProducts {
  const entries: { product: Product; rank: number }[] = [];
  const remaining: Product[] = [];
  for (const product of products) {
    const rank = RANK_FUNCTIONS[sort](product, context);
    if (rank === null) remaining.push(product);
    else entries.push({ product, rank });
  }
  entries.sort(
    (left, right) => left.rank - right.rank || compareByDiscount(left.product, right.product),
  );
  return {
    ranked: entries.map((entry) => entry.product),
    remaining: remaining.sort(compareByDiscount),
  };
}

/** Every word of the query must occur in the title or the merchant, in any order. */
export function filterProducts(products: readonly Product[], filter: ProductFilter): Product[] {
  const { category, lowWindow, isOwnOnly } = filter;
  const words = normalizeSearchText(filter.query).split(/\s+/);
  return products.filter(
    (product) =>
      (category === null || product.category === category) &&
      (product.lowBadge ?? 0) >= (lowWindow ?? 0) &&
      (!isOwnOnly || product.source === 'own') &&
      words.every((word) => product.searchText.includes(word)),
  );
}
