import { TEST_TODAY } from '@test/createTestServices';
import { createTestStores, type TestStores } from '@test/createTestStores';
import { watchProduct } from '@test/fixtures/deals';
import { clearDemo, startDemo } from '@/stores/demo/demoActions';
import { getOwnProducts } from './dealsStore';
import { addOwnProduct, deleteLoggedPrice, deleteOwnProduct, logPrice } from './ownProductActions';

const BEANS = {
  id: 'beans',
  title: 'Coffee beans',
  price: 2000,
  currency: 'USD',
  category: 'kitchen',
  merchant: null,
  url: null,
} as const;

async function createStoresWithBeans() {
  const stores = await createTestStores();
  await addOwnProduct(stores, BEANS);
  return stores;
}

function getStoredState({ deals }: TestStores) {
  return [deals.own, deals.watches, deals.drops, deals.offers].map((store) => store.getState());
}

describe('own products', () => {
  it('saves once on a double tap', async () => {
    const stores = await createTestStores();

    await Promise.all([addOwnProduct(stores, BEANS), addOwnProduct(stores, BEANS)]);

    expect(stores.deals.own.getState().prices).toHaveLength(1);
  });

  it('keeps the current price when an earlier one is logged', async () => {
    const stores = await createStoresWithBeans();

    await logPrice(stores, { id: 'old', productId: 'beans', date: '2027-01-01', price: 2500 });

    expect(getOwnProducts(stores)).toMatchObject([{ price: 2000, change: { discountRatio: 0.2 } }]);
  });

  it('notifies when a logged price meets the target', async () => {
    const stores = await createStoresWithBeans();
    await watchProduct(stores, 'beans', { targetPrice: 1800 });

    await logPrice(stores, { id: 'new', productId: 'beans', date: TEST_TODAY, price: 1700 });

    expect(stores.services.push.delivered).toHaveLength(1);
  });

  it('refuses to delete the only price', async () => {
    const stores = await createStoresWithBeans();

    await expect(deleteLoggedPrice(stores, stores.deals.own.getState().prices[0]!)).rejects.toThrow(
      'deals:own.lastPrice',
    );
  });

  it('restores a deleted product with its prices, target and alerts', async () => {
    const stores = await createStoresWithBeans();
    await watchProduct(stores, 'beans', { targetPrice: 1800 });
    await logPrice(stores, { id: 'new', productId: 'beans', date: TEST_TODAY, price: 1700 });
    const expected = getStoredState(stores);

    const undo = await deleteOwnProduct(stores, 'beans');
    await undo();

    expect(getStoredState(stores)).toEqual(expected);
  });
});

describe('sample products', () => {
  const LOW_PRICE = { id: 'low', productId: 'demo-product-lamp', date: TEST_TODAY, price: 100 };

  it('never notify', async () => {
    const stores = await createTestStores();
    await startDemo(stores);

    await logPrice(stores, LOW_PRICE);

    expect(stores.services.push.delivered).toEqual([]);
  });

  it('leave nothing behind after Clear demo, and take nothing of the user’s', async () => {
    const stores = await createStoresWithBeans();
    const expected = getStoredState(stores);
    await startDemo(stores);
    await logPrice(stores, LOW_PRICE);
    await watchProduct(stores, 'demo-product-headset', { isFavorite: true });

    await clearDemo(stores);

    expect(getStoredState(stores)).toEqual(expected);
  });
});
