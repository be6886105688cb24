import { evaluateFavoriteAlert, evaluateTargetAlert } from '@duemap/contracts';
import { fromEpochDay, toEpochDay, type IsoDate } from '@/domain/dates';
import type { Currency, MinorUnits } from '@/domain/money';
import { createProduct, hasPriceHistory, type Product, type ProductDetails } from './product';

export const PRICE_DROP_KINDS = ['target', 'favorite'] as const;

/** What outlives a product's place in the feed. */
interface ProductSnapshot extends Pick<
  ProductDetails,
  'title' | 'merchant' | 'category' | 'currency' | 'isDemo'
> {
  productId: string;
  lastPrice: MinorUnits;
  lastSeenDate: IsoDate;
}

export interface WatchChoices {
  isFavorite: boolean;
  targetPrice: MinorUnits | null;
}

/** A favorite, a target or both, with the state of its alert. */
export interface ProductWatch extends ProductSnapshot, WatchChoices {
  isArmed: boolean;
  /** The price from which a favorite's drop is measured. */
  referencePrice: MinorUnits;
  createdAt: number;
}

/** An alert that fired. */
export interface PriceDrop {
  id: string;
  productId: string;
  title: string;
  currency: Currency;
  kind: (typeof PRICE_DROP_KINDS)[number];
  price: MinorUnits;
  /** The target, or the price from which a favorite dropped. */
  comparedPrice: MinorUnits;
  createdAt: number;
  isDemo: boolean;
}

interface WatchEvaluation {
  watch: ProductWatch;
  drop: Pick<PriceDrop, 'kind' | 'price' | 'comparedPrice'> | null;
}

function createSnapshot(product: Product): ProductSnapshot {
  const { id, title, merchant, category, currency, isDemo, price, timeline } = product;
  const lastSeenDate = fromEpochDay(timeline.currentStep.endDay);
  return {
    productId: id,
    title,
    merchant,
    category,
    currency,
    isDemo,
    lastPrice: price,
    lastSeenDate,
  };
}

/** A new target starts armed, unless it is already met: the screen says that on the spot. */
export function applyWatchChoices(
  product: Product,
  previousWatch: ProductWatch | undefined,
  changes: Partial<WatchChoices>,
  createdAt: number,
): ProductWatch {
  const watch = { isFavorite: false, targetPrice: null, createdAt, ...previousWatch, ...changes };
  const isArmed =
    previousWatch?.targetPrice === watch.targetPrice
      ? previousWatch.isArmed
      : watch.targetPrice !== null && product.price > watch.targetPrice;
  return { ...watch, ...createSnapshot(product), isArmed, referencePrice: product.price };
}

/** Returns the watch after seeing the product's current price, and the alert that fires, if any. */
export function evaluateWatch(watch: ProductWatch, product: Product): WatchEvaluation {
  const { price } = product;
  const { targetPrice, referencePrice } = watch;
  const seenWatch = { ...watch, ...createSnapshot(product) };
  if (targetPrice !== null) {
    const { shouldNotify, isArmed } = evaluateTargetAlert({ ...watch, price, targetPrice });
    return {
      watch: { ...seenWatch, isArmed },
      drop: shouldNotify ? { kind: 'target', price, comparedPrice: targetPrice } : null,
    };
  }
  const result = evaluateFavoriteAlert({ price, referencePrice });
  return {
    watch: { ...seenWatch, referencePrice: result.referencePrice },
    drop: result.shouldNotify ? { kind: 'favorite', price, comparedPrice: referencePrice } : null,
  };
}

export function createSnapshotProduct(watch: ProductWatch, isDelisted: boolean): Product {
  const { productId, title, merchant, category, currency, isDemo } = watch;
  const day = toEpochDay(watch.lastSeenDate);
  const currentStep = { price: watch.lastPrice, startDay: day, endDay: day };
  const source = isDelisted ? 'delisted' : 'snapshot';
  return createProduct(
    {
      id: productId,
      title,
      merchant,
      category,
      currency,
      isDemo,
      source,
      url: null,
      imageUrl: null,
    },
    { steps: [currentStep], currentStep, trackedDayCount: 1 },
  );
}

export function isTargetMet(product: Product, targetPrice: MinorUnits | null): boolean {
  return hasPriceHistory(product) && targetPrice !== null && product.price <= targetPrice;
}
