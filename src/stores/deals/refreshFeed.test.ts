import { createTestStores, type TestStores } from '@test/createTestStores';
import { buildFeedOffer, publishKettlePrices, syncDeals } from '@test/fixtures/deals';
import { ServerError } from '@/services/server';
import { createStores } from '@/stores/createStores';
import { refreshFeed } from './refreshFeed';
import { startFeedSync } from './startFeedSync';

async function restartStores({ services }: TestStores): Promise<TestStores> {
  return { ...(await createStores(services)), services };
}

function getKettlePrice(stores: TestStores) {
  return stores.deals.feed.getState().catalog?.productsById.get('p1')?.price;
}

describe('refreshFeed', () => {
  it.each(['unreachable', 'refused', 'malformed', 'timeout'] as const)(
    'falls back to the cache when the server is %s',
    async (failure) => {
      const stores = await createTestStores();
      await publishKettlePrices(stores, 100);
      stores.services.server.failure = failure;
      const restarted = await restartStores(stores);

      await refreshFeed(restarted);

      expect(getKettlePrice(restarted)).toBe(10_000);
      expect(restarted.deals.feed.getState().hasFailed).toBe(true);
    },
  );

  it('downloads nothing after a restart when the feed is unchanged', async () => {
    const stores = await createTestStores();
    await publishKettlePrices(stores, 100);
    const getProducts = jest.spyOn(stores.services.server, 'getProducts');

    await refreshFeed(await restartStores(stores));

    expect(await Promise.all(getProducts.mock.results.map(({ value }) => value))).toEqual([null]);
  });

  it('shows a new feed that cannot be cached', async () => {
    const stores = await createTestStores();
    stores.services.keyValueStore.isDiskFull = true;

    await publishKettlePrices(stores, 100);

    expect(getKettlePrice(stores)).toBe(10_000);
    expect(stores.deals.feed.getState().hasFailed).toBe(false);
  });

  it('takes the products when only the offers fail', async () => {
    const stores = await createTestStores();
    jest.spyOn(stores.services.server, 'getOffers').mockRejectedValue(new ServerError('refused'));

    await publishKettlePrices(stores, 100);

    expect(getKettlePrice(stores)).toBe(10_000);
  });

  it('has the cached rates, with their date, at launch', async () => {
    const stores = await createTestStores();
    stores.services.server.setFeed({ asOfDate: '2027-01-11', base: 'USD', rates: { EUR: 0.8 } });
    await syncDeals(stores);

    const { rates } = await restartStores(stores);

    expect(rates.getState().quotes.EUR).toMatchObject({ rate: 1.25, date: '2027-01-11' });
  });
});

describe('startFeedSync', () => {
  async function startSyncedStores() {
    const stores = await createTestStores();
    startFeedSync(stores);
    await syncDeals(stores);
    return stores;
  }

  it.each(['emitForeground', 'emitReconnect'] as const)('refreshes on %s', async (event) => {
    const { services } = await startSyncedStores();
    const getProducts = jest.spyOn(services.server, 'getProducts');

    services.activity[event]();
    await new Promise(setImmediate);

    expect(getProducts).toHaveBeenCalledTimes(1);
  });

  it('fetches the offers of a new region', async () => {
    const stores = await startSyncedStores();
    stores.services.server.setFeed({ offers: [buildFeedOffer({ id: 'german', region: 'DE' })] });

    await stores.settings.update({ region: 'DE' });
    await new Promise(setImmediate);

    expect(stores.deals.feed.getState().offerFeed?.offers).toMatchObject([{ id: 'german' }]);
  });
});
