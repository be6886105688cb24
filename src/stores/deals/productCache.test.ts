import type { FeedProduct } from '@duemap/contracts';
import { MemoryKeyValueStore } from '@test/fakes/memoryKeyValueStore';
import { buildFeedProduct, buildLargeFeed, buildProduct } from '@test/fixtures/deals';
import { readProductCache, writeProductCache } from './productCache';

function buildCatalog(version: string, feedProducts: FeedProduct[]) {
  const productsById = new Map(feedProducts.map((product) => [product.id, buildProduct(product)]));
  return { version, fetchedAt: 1, productsById };
}

function countBytes(values: Iterable<string>) {
  return Buffer.byteLength([...values].join(''));
}

const TWO_PAGE_FEED = buildLargeFeed(400);
const LARGEST_FEED = buildLargeFeed(2000);

describe('the product cache', () => {
  it('reads back what was written', async () => {
    const storage = new MemoryKeyValueStore();
    const catalog = buildCatalog('v1', buildLargeFeed(3));

    await writeProductCache(storage, catalog);

    expect(await readProductCache(storage)).toEqual(catalog);
  });

  it.each([0, 1, 2])(
    'keeps the last cache when write %d of the next one fails',
    async (failingIndex) => {
      const storage = new MemoryKeyValueStore();
      await writeProductCache(storage, buildCatalog('v1', [buildFeedProduct()]));
      let writeIndex = 0;
      storage.setItem = async (key, value) => {
        if (writeIndex++ === failingIndex) throw new Error('SQLITE_FULL');
        storage.items.set(key, value);
      };

      await expect(writeProductCache(storage, buildCatalog('v2', TWO_PAGE_FEED))).rejects.toThrow();

      expect(await readProductCache(storage)).toEqual(buildCatalog('v1', [buildFeedProduct()]));
    },
  );

  it('removes the pages of the previous feed', async () => {
    const storage = new MemoryKeyValueStore();
    await writeProductCache(storage, buildCatalog('v1', TWO_PAGE_FEED));

    await writeProductCache(storage, buildCatalog('v2', [buildFeedProduct()]));

    expect(await storage.getAllKeys()).toEqual(['feed:products', 'feed:products:b:0']);
  });

  it.each(['{', '[{"id":1}]'])('counts as missing when a page is %s', async (page) => {
    const storage = new MemoryKeyValueStore();
    await writeProductCache(storage, buildCatalog('v1', [buildFeedProduct()]));

    storage.items.set('feed:products:a:0', page);

    expect(await readProductCache(storage)).toBeNull();
  });

  it('holds all of a feed at the size limit', async () => {
    const storage = new MemoryKeyValueStore();

    await writeProductCache(storage, buildCatalog('v1', LARGEST_FEED));

    expect((await readProductCache(storage))?.productsById.size).toBe(2000);
  });

  it('stays within half of the storage, and drops the version, when the feed does not fit', async () => {
    const storage = new MemoryKeyValueStore();
    const url = `https://example.com/${'a'.repeat(470)}`;
    const products = LARGEST_FEED.map(({ id }) =>
      buildFeedProduct({ id, url, imageUrl: url, title: 'غ'.repeat(160) }),
    );

    await writeProductCache(storage, buildCatalog('v1', products));

    expect(countBytes(storage.items.values())).toBeLessThan(2_501_000);
    expect((await readProductCache(storage))?.version).toBeNull();
  });
});
