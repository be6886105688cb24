import {
  feedProductSchema,
  toMinorUnits,
  type FeedProduct,
  type ProductCategory,
} from '@duemap/contracts';
import { groupBy } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import type { Currency, MinorUnits } from '@/domain/money';
import { getLowBadge, getPriceChange, type PriceChange } from '@/domain/prices/priceSignals';
import {
  createPriceTimeline,
  type PricePoint,
  type PriceTimeline,
  type PriceWindow,
} from '@/domain/prices/priceTimeline';
import { normalizeSearchText } from '@/domain/searchText';

export const httpsUrlSchema = feedProductSchema.shape.url.unwrap();

export interface ProductDetails {
  id: string;
  title: string;
  merchant: string | null;
  category: ProductCategory;
  currency: Currency;
  url: string | null;
  imageUrl: string | null;
  /**
   * `own` is tracked by hand. `snapshot` and `delisted` are what the device remembers of a watched
   * feed product: while there is no complete feed, and when the feed no longer lists it.
   */
  source: 'feed' | 'own' | 'snapshot' | 'delisted';
  isDemo: boolean;
}

export interface Product extends ProductDetails {
  price: MinorUnits;
  timeline: PriceTimeline;
  change: PriceChange | null;
  lowBadge: PriceWindow | null;
  searchText: string;
}

export interface ProductCatalog {
  /** `null` when the cache held only a part of the feed. */
  version: string | null;
  /** When the server last confirmed this content, in epoch milliseconds. */
  fetchedAt: number;
  productsById: ReadonlyMap<string, Product>;
}

export interface OwnProduct extends Omit<ProductDetails, 'imageUrl' | 'source'> {
  createdAt: number;
}

export interface LoggedPrice extends PricePoint {
  id: string;
  productId: string;
  createdAt: number;
  isDemo: boolean;
}

/** Derives, once, everything that lists search, sort and show. */
export function createProduct(details: ProductDetails, timeline: PriceTimeline): Product {
  return {
    ...details,
    price: timeline.currentStep.price,
    timeline,
    change: getPriceChange(timeline),
    lowBadge: getLowBadge(timeline),
    searchText: normalizeSearchText(`${details.title} ${details.merchant ?? ''}`),
  };
}

/** Returns `null` when the product has no valid price. */
export function parseFeedProduct(feedProduct: FeedProduct, asOfDate: IsoDate): Product | null {
  const { id, title, currency, history, currentPrice } = feedProduct;
  const { merchant = null, category = 'other', url = null, imageUrl = null } = feedProduct;
  const points = [...history, { date: asOfDate, price: currentPrice }];
  const timeline = createPriceTimeline(
    points.map(({ date, price }) => ({ date, price: toMinorUnits(price) })),
    asOfDate,
  );
  const details = { id, title, merchant, category, currency, url, imageUrl };
  return timeline && createProduct({ ...details, source: 'feed', isDemo: false }, timeline);
}

/** `loggedPrices` are ordered by date, then by entry. */
export function listOwnProducts(
  ownProducts: readonly OwnProduct[],
  loggedPrices: readonly LoggedPrice[],
  today: IsoDate,
): Product[] {
  const pricesByProductId = groupBy(loggedPrices, (loggedPrice) => loggedPrice.productId);
  return ownProducts.flatMap((ownProduct) => {
    const prices = pricesByProductId.get(ownProduct.id) ?? [];
    // After a flight west, today can precede the first entry, and the product must not vanish.
    const firstDate = prices[0]?.date ?? today;
    const timeline = createPriceTimeline(prices, firstDate > today ? firstDate : today);
    if (!timeline) return [];
    return createProduct({ ...ownProduct, imageUrl: null, source: 'own' }, timeline);
  });
}

export function hasPriceHistory({ source }: Product): boolean {
  return source === 'feed' || source === 'own';
}
