import { FEED_LIMITS, type FeedProduct, type IsoDate, type ProductFeed } from '@duemap/contracts';
import { addDays } from '../dates';
import { countJsonBytes } from './feedDocuments';
import { FeedFileError, type FeedFile } from './feedFile';

type History = FeedProduct['history'];

/** The yearly low, and the 30 days before a price that began a year ago. */
const RETAINED_DAYS = 400;

/** Keeps the last point before the retained days, since its price is in force on the first one. */
function trimHistory(history: History, asOfDate: IsoDate): History {
  const firstDate = addDays(asOfDate, -RETAINED_DAYS);
  const olderCount = history.filter(({ date }) => date < firstDate).length;
  return history.slice(Math.max(0, olderCount - 1)).slice(-FEED_LIMITS.historyPointCount);
}

function mergeHistory(stored: History, product: FeedProduct, asOfDate: IsoDate): History {
  const storedKeys = new Set(stored.map(({ date, price }) => `${date} ${price}`));
  const newPoints = product.history.filter(
    ({ date, price }) => !storedKeys.has(`${date} ${price}`),
  );
  const history = [...stored, ...newPoints].sort((left, right) =>
    left.date.localeCompare(right.date),
  );
  const isPriceChanged = history.at(-1)?.price !== product.currentPrice;
  return isPriceChanged ? [...history, { date: asOfDate, price: product.currentPrice }] : history;
}

function findLimitProblems(products: FeedProduct[]): string[] {
  const { productCount, productBytes } = FEED_LIMITS;
  const byteCount = countJsonBytes(products);
  if (products.length > productCount) {
    return [`products: the feed would hold ${products.length}; the limit is ${productCount}`];
  }
  return byteCount > productBytes
    ? [`products: the feed would take ${byteCount} bytes; the limit is ${productBytes}`]
    : [];
}

/** Adds, updates and delists the products that `file` names, and keeps the others. */
export function mergeProducts(published: ProductFeed | null, file: FeedFile): FeedProduct[] {
  const { asOfDate, products = [], delistedProductIds = [] } = file;
  const problems: string[] = [];
  if (published && asOfDate < published.asOfDate) {
    problems.push(`asOfDate: ${asOfDate} is before the published ${published.asOfDate}`);
  }
  const productsById = new Map(published?.products.map((product) => [product.id, product]));
  for (const productId of delistedProductIds) productsById.delete(productId);
  for (const [index, product] of products.entries()) {
    const stored = productsById.get(product.id);
    // Users' targets and the history are amounts in the published currency.
    if (stored && stored.currency !== product.currency) {
      problems.push(`products[${index}].currency: "${product.id}" is in ${stored.currency}`);
    }
    const history = mergeHistory(stored?.history ?? [], product, asOfDate);
    productsById.set(product.id, { ...product, history });
  }
  const merged = [...productsById.values()].map((product) => ({
    ...product,
    history: trimHistory(product.history, asOfDate),
  }));
  problems.push(...findLimitProblems(merged));
  if (problems.length > 0) throw new FeedFileError(problems);
  return merged;
}
