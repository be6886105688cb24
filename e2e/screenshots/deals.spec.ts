import type { TestStores } from '@test/createTestStores';
import {
  buildFeedOffer,
  buildFeedProduct,
  buildHistory,
  publishProducts,
  syncDeals,
  watchProduct,
} from '@test/fixtures/deals';
import { listOffers } from '@/domain/deals/offer';
import { setOfferSaved } from '@/stores/deals/watchActions';
import { startDemo } from '@/stores/demo/demoActions';
import { openLink } from '../support/app';
import { defineScene, type Scene } from '../support/screenshots';

const IMAGE_URL = 'https://example.com/piano.png';

async function openSegment({ page, t }: Scene, segment: 'offers' | 'saved' | 'products') {
  await page.getByRole('radio', { name: t(`deals:segments.${segment}`), exact: true }).click();
}

async function closeSheet({ page, t }: Scene) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('actions.close') })
    .click();
}

/** A met target, a favorite that dropped, a delisted favorite and an expired offer. */
async function seedSavedDeals(stores: TestStores) {
  const { region, homeCurrency: currency } = stores.settings.getState();
  const history = buildHistory([
    [400, 115],
    [245, 99],
    [230, 112],
    [187, 79],
    [179, 110],
    [65, 96],
    [53, 104],
    [30, 100],
  ]);
  const kettle = buildFeedProduct({
    currency,
    history,
    title: 'Gooseneck kettle',
    merchant: 'Hearth & Co',
    category: 'kitchen',
    url: 'https://example.com/kettle',
  });
  const piano = buildFeedProduct({
    id: 'p2',
    title: 'Concert grand piano with a hand-finished walnut case and a matching bench',
    imageUrl: IMAGE_URL,
    currency: 'TRY',
    currentPrice: 123_456_789,
    history: buildHistory([
      [45, 150_000_000],
      [6, 123_456_789],
    ]),
  });
  const lamp = buildFeedProduct({ id: 'p3', title: 'Desk lamp', category: 'home', currency });
  stores.services.server.setFeed({ offers: [buildFeedOffer({ region, expires: '2027-01-05' })] });
  await publishProducts(stores, [kettle, piano, lamp]);
  await watchProduct(stores, 'p1', { isFavorite: true, targetPrice: 9000 });
  await watchProduct(stores, 'p2', { targetPrice: 10_000_000_000 });
  await watchProduct(stores, 'p3', { isFavorite: true });
  const [offer] = listOffers([], stores.deals.feed.getState().offerFeed, region, '2027-01-01');
  await setOfferSaved(stores, offer!, true);
  await publishProducts(stores, [{ ...kettle, currentPrice: 89 }, piano]);
}

defineScene('deals', {}, async (scene) => {
  const { page, t, capture } = scene;
  await openLink(page, 'deals');
  await capture('products');
  await page.getByRole('button', { name: t('deals:sort.title') }).click();
  await capture('sort');
  await page.getByRole('radio', { name: t('deals:sort.price.hint') }).click();
  await capture('by-price');
  await page.getByRole('checkbox', { name: t('deals:filters.lows') }).click();
  await capture('low-filter');
  await closeSheet(scene);
  await page.getByRole('searchbox').fill('zzz');
  await capture('no-match');
  await page.getByRole('button', { name: t('deals:noMatch.action') }).click();
  await page.getByRole('checkbox', { name: t('deals:own.title') }).click();
  await capture('own-empty');

  await openSegment(scene, 'saved');
  await capture('saved-empty');
  await page.getByRole('switch').click();
  await capture('server-alerts');
  await closeSheet(scene);

  await openSegment(scene, 'offers');
  await capture('offers');
  await page.getByRole('button', { name: /%/ }).first().click();
  await capture('offer');

  await openLink(page, 'ProductForm');
  await page.getByLabel(t('deals:form.url'), { exact: true }).fill('http://example.com');
  await page.getByRole('button', { name: t('actions.save'), exact: true }).click();
  await capture('form');
});

defineScene('deals-saved', { seed: seedSavedDeals }, async (scene) => {
  const { page, t, capture } = scene;
  await page.route(IMAGE_URL, (route) => route.fulfill({ path: 'assets/icon.png' }));
  await openLink(page, 'deals?segment=saved');
  await capture('list', { isFullHeight: true });
  await openLink(page, 'product/p1');
  await page.getByRole('img', { name: t('deals:chart.summary').slice(0, 8) }).click();
  await capture('product', { isFullHeight: true });
  await page.getByRole('button', { name: t('deals:target.title') }).click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await capture('target');
  await openLink(page, 'product/p2');
  await capture('large-amount', { isFullHeight: true });
  await openLink(page, 'product/p3');
  await capture('delisted');
});

defineScene('deals-demo', { seed: startDemo }, async ({ page, t, capture }) => {
  await openLink(page, 'deals');
  await page.getByRole('checkbox', { name: t('deals:own.title') }).click();
  await capture('products', { isFullHeight: true });
  await openLink(page, 'product/demo-product-watch');
  await capture('raised', { isFullHeight: true });
  await openLink(page, 'product/demo-product-shoes');
  await capture('short-history', { isFullHeight: true });
  await page.getByRole('button', { name: t('deals:own.logPrice') }).click();
  await capture('log-price');
});

defineScene(
  'deals-private',
  { seed: startDemo, settings: { privacyMode: true } },
  async ({ page, capture }) => {
    await openLink(page, 'product/demo-product-kettle');
    await capture('product');
  },
);

async function seedOfflineCache(stores: TestStores) {
  await syncDeals(stores);
  stores.services.server.failure = 'unreachable';
}

defineScene('deals-offline', { seed: seedOfflineCache }, async ({ page, capture }) => {
  await openLink(page, 'deals');
  await capture('cached');
});

defineScene(
  'deals-offline-first',
  { seed: async (stores) => void (stores.services.server.failure = 'unreachable') },
  async ({ page, t, capture }) => {
    await openLink(page, 'deals');
    await capture('empty');
    await page.evaluate(() => {
      window.duemap.server.getProducts = () => new Promise(() => {});
    });
    await page.getByRole('button', { name: t('actions.retry') }).click();
    await capture('loading');
  },
);

defineScene(
  'deals-empty-feed',
  { seed: async (stores) => stores.services.server.setFeed({ products: [], offers: [] }) },
  async (scene) => {
    await openLink(scene.page, 'deals');
    await scene.capture('products');
    await openSegment(scene, 'offers');
    await scene.capture('offers');
  },
);
