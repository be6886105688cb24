import { createTestStores } from '@test/createTestStores';
import { publishKettlePrices, publishProducts, watchProduct } from '@test/fixtures/deals';
import type { WatchChoices } from '@/domain/deals/watch';
import type { Settings } from '@/domain/settings';

async function watchKettle(choices: Partial<WatchChoices>, settings?: Partial<Settings>) {
  const stores = await createTestStores({ settings });
  await publishKettlePrices(stores, 100);
  await watchProduct(stores, 'p1', choices);
  return stores;
}

describe('price drops on a refresh', () => {
  it.each([
    ['a target fires at exactly its price', { targetPrice: 9000 }, [90], 1],
    ['a target is silent above its price', { targetPrice: 9000 }, [90.01], 0],
    ['a target fires once while it stays met', { targetPrice: 9000 }, [89, 89, 80], 1],
    ['a target re-arms after a rise above it', { targetPrice: 9000 }, [89, 91, 88], 2],
    ['a target that was met when set is silent', { targetPrice: 11_000 }, [100, 95], 0],
    ['a favorite fires at 5%', { isFavorite: true }, [95], 1],
    ['a favorite is silent under 5%', { isFavorite: true }, [95.01], 0],
    ['a favorite adds up small drops', { isFavorite: true }, [98, 96, 94], 1],
    ['a favorite with a target waits for it', { isFavorite: true, targetPrice: 5000 }, [80], 0],
  ])('%s', async (_title, choices, prices, notificationCount) => {
    const stores = await watchKettle(choices);

    await publishKettlePrices(stores, ...prices);

    expect(stores.services.push.delivered).toHaveLength(notificationCount);
  });

  it('re-arms when the target changes', async () => {
    const stores = await watchKettle({ targetPrice: 9000 });
    await publishKettlePrices(stores, 89);

    await watchProduct(stores, 'p1', { targetPrice: 8500 });
    await publishKettlePrices(stores, 85);

    expect(stores.services.push.delivered).toHaveLength(2);
  });

  it('masks the amounts in Privacy Mode', async () => {
    const stores = await watchKettle({ targetPrice: 9000 }, { privacyMode: true });

    await publishKettlePrices(stores, 89);

    expect(stores.services.push.delivered[0]?.body.text).toBe(
      'Kettle is now ••••. Your target was ••••.',
    );
  });

  it('records the drop among the recent alerts', async () => {
    const stores = await watchKettle({ isFavorite: true });

    await publishKettlePrices(stores, 89);

    expect(stores.deals.drops.getState().drops).toMatchObject([
      { kind: 'favorite', price: 8900, comparedPrice: 10_000 },
    ]);
  });

  it('fires for a delisted product that returns under its target', async () => {
    const stores = await watchKettle({ targetPrice: 9000 });
    await publishProducts(stores, []);

    await publishKettlePrices(stores, 89);

    expect(stores.services.push.delivered).toHaveLength(1);
  });
});
