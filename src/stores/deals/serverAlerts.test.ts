import { createTestStores } from '@test/createTestStores';
import { publishKettlePrices, syncDeals, watchProduct } from '@test/fixtures/deals';
import { startDemo } from '@/stores/demo/demoActions';
import { addOwnProduct } from './ownProductActions';
import { enableServerAlerts } from './serverAlerts';
import { startFeedSync } from './startFeedSync';

async function createStoresWithTarget({ isOptedIn = true } = {}) {
  const stores = await createTestStores();
  await publishKettlePrices(stores, 100);
  await watchProduct(stores, 'p1', { targetPrice: 9000 });
  if (isOptedIn) await enableServerAlerts(stores);
  await syncDeals(stores);
  return { stores, ...stores.services };
}

describe('alerts when the app is closed', () => {
  it('starts no session before the opt-in', async () => {
    const { server } = await createStoresWithTarget({ isOptedIn: false });

    expect(server.session).toBeNull();
  });

  it('stays off when notifications are denied', async () => {
    const { stores, push } = await createStoresWithTarget({ isOptedIn: false });
    push.permission = 'denied';

    await enableServerAlerts(stores);

    expect(stores.settings.getState().serverPriceAlerts).toBe(false);
  });

  it('uploads feed targets, but none of own products or samples', async () => {
    const { stores, server } = await createStoresWithTarget();
    await startDemo(stores);
    await addOwnProduct(stores, {
      id: 'own',
      title: 'Beans',
      price: 1500,
      currency: 'USD',
      category: 'other',
      merchant: null,
      url: null,
    });
    await watchProduct(stores, 'own', { targetPrice: 1000 });

    await syncDeals(stores);

    expect(server.priceAlerts).toEqual([{ productId: 'p1', targetPrice: 9000, isArmed: true }]);
  });

  it('leaves the notification of an uploaded target to the server', async () => {
    const { stores, push } = await createStoresWithTarget();

    await publishKettlePrices(stores, 89);

    expect(push.delivered).toEqual([]);
  });

  it('notifies on the device for a target that is not uploaded yet', async () => {
    const { stores, push } = await createStoresWithTarget();
    await watchProduct(stores, 'p1', { targetPrice: 9500 });

    await publishKettlePrices(stores, 94);

    expect(push.delivered).toHaveLength(1);
  });

  it('lists a push from the server once among the recent alerts', async () => {
    const { stores, server } = await createStoresWithTarget();
    server.alertDeliveries = [{ productId: 'p1', targetPrice: 9000, price: 8900, deliveredAt: 5 }];

    await publishKettlePrices(stores, 89, 89);

    expect(stores.deals.drops.getState().drops).toMatchObject([{ title: 'Kettle', price: 8900 }]);
  });

  it.each([{ privacyMode: true }, { language: 'de' }, { region: 'DE' }] as const)(
    'registers again after the change %j',
    async (changes) => {
      const { stores, server } = await createStoresWithTarget();
      startFeedSync(stores);
      await syncDeals(stores);

      await stores.settings.update(changes);
      await new Promise(setImmediate);

      expect(server.pushRegistration).toMatchObject(changes);
    },
  );

  it('uploads again for a new session', async () => {
    const { stores, server } = await createStoresWithTarget();
    server.session = { userId: 'another-user', email: null };
    server.priceAlerts = [];

    await syncDeals(stores);

    expect(server.priceAlerts).toHaveLength(1);
  });

  it('finishes an offline opt-out when the server is back', async () => {
    const { stores, server } = await createStoresWithTarget();
    server.failure = 'unreachable';
    await stores.settings.update({ serverPriceAlerts: false });
    await syncDeals(stores);
    expect(stores.deals.upload.getState().isPending).toBe(true);

    server.failure = null;
    await syncDeals(stores);

    expect([server.priceAlerts, server.pushRegistration]).toEqual([[], null]);
  });
});
