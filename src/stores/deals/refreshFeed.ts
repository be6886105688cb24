import type { ProductFeed } from '@duemap/contracts';
import { listFeedQuotes } from '@/domain/deals/feedRates';
import { parseFeedProduct, type Product } from '@/domain/deals/product';
import type { Stores } from '@/stores/createStores';
import { showErrorToast } from '@/stores/toasts/toastStore';
import { checkPriceDrops } from './checkPriceDrops';
import { loadFeedCache, OFFER_CACHE_KEY, RATE_CACHE_KEY } from './feedStore';
import { touchProductCache, writeProductCache } from './productCache';
import { syncServerAlerts } from './serverAlerts';

const PRODUCTS_PER_TASK = 200;

/** A failed write leaves the previous cache in place, and this session has the new data in memory. */
function ignoreCacheFailure(): void {}

/** Yields to the event loop between batches, so that a large feed does not delay taps. */
async function parseProducts({ products, asOfDate }: ProductFeed): Promise<Map<string, Product>> {
  const productsById = new Map<string, Product>();
  for (const [index, feedProduct] of products.entries()) {
    const product = parseFeedProduct(feedProduct, asOfDate);
    if (product) productsById.set(product.id, product);
    if ((index + 1) % PRODUCTS_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return productsById;
}

async function refreshProducts({ services, deals }: Stores): Promise<void> {
  const cachedCatalog = deals.feed.getState().catalog;
  const feed = await services.server.getProducts(cachedCatalog?.version ?? undefined);
  const content = feed
    ? { version: feed.version, productsById: await parseProducts(feed) }
    : cachedCatalog;
  if (!content) return;
  const catalog = { ...content, fetchedAt: services.clock.now().getTime() };
  deals.feed.setState({ catalog });
  const updateCache = feed ? writeProductCache : touchProductCache;
  await updateCache(services.keyValueStore, catalog).catch(ignoreCacheFailure);
}

async function refreshOffers({ services, settings, deals }: Stores): Promise<void> {
  const { region } = settings.getState();
  const cachedFeed = deals.feed.getState().offerFeed;
  const cachedVersion = cachedFeed?.region === region ? cachedFeed.version : undefined;
  const feed = await services.server.getOffers(region, cachedVersion);
  if (!feed) return;
  const offerFeed = { ...feed, region };
  deals.feed.setState({ offerFeed });
  await services.keyValueStore
    .setItem(OFFER_CACHE_KEY, JSON.stringify(offerFeed))
    .catch(ignoreCacheFailure);
}

async function refreshRates({ services, rates, deals }: Stores): Promise<void> {
  const rateFeed = await services.server.getRates(deals.feed.getState().rateFeed?.version);
  if (!rateFeed) return;
  deals.feed.setState({ rateFeed });
  rates.setFeedQuotes(listFeedQuotes(rateFeed));
  await services.keyValueStore
    .setItem(RATE_CACHE_KEY, JSON.stringify(rateFeed))
    .catch(ignoreCacheFailure);
}

async function runRefresh(stores: Stores): Promise<void> {
  const { feed } = stores.deals;
  feed.setState({ isRefreshing: true });
  await loadFeedCache(stores);
  const results = await Promise.allSettled([
    refreshProducts(stores),
    refreshOffers(stores),
    refreshRates(stores),
  ]);
  const hasFailed = results.some(({ status }) => status === 'rejected');
  feed.setState(({ offlineBanner }) => ({
    isRefreshing: false,
    hasFailed,
    offlineBanner: hasFailed && offlineBanner === 'dismissed' ? 'repeated' : offlineBanner,
  }));

  const products = feed.getState().catalog?.productsById;
  await checkPriceDrops(stores, (productId) => products?.get(productId)).catch((error: unknown) =>
    showErrorToast(stores, error),
  );
}

/** Fetches products, offers and rates, each on its own, and checks for price drops. Never rejects. */
export async function refreshFeed(stores: Stores): Promise<void> {
  await stores.deals.enqueueRefresh(() => runRefresh(stores));
  // The upload can wait 10 s for the network, which must not hold up a pull to refresh.
  void syncServerAlerts(stores);
}
