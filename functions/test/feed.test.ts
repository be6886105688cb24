import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { FEED_LIMITS, REGIONS } from '@duemap/contracts';
import { PROJECT_ID } from '@dev/backend/addresses';
import { createSeedFeed } from '@dev/backend/seed/createSeedFeed';
import { addDays } from '../src/dates';
import { clearCollections, publish } from './support/admin';
import { createClient, fetchFunction } from './support/client';
import { KETTLE } from './support/fixtures';

const AS_OF_DATE = '2025-03-01';
const OFFER = { id: 'o1', region: 'DE', merchant: 'Frischeck', title: '5% back', cashbackPct: 5 };
const RATES = { base: 'USD', rates: { EUR: 0.92 } };

const client = createClient();

function createProducts(productCount) {
  const history = Array.from({ length: 40 }, (_, index) => ({
    date: addDays(AS_OF_DATE, (index - 40) * 9),
    price: 100.99 + index,
  }));
  return Array.from({ length: productCount }, (_, index) => ({
    ...KETTLE,
    id: `p${index}`,
    history,
  }));
}

beforeEach(() => clearCollections('feed'));

describe('getProducts', () => {
  it("returns the specification's Kettle, with the price change appended", async () => {
    await publish({ asOfDate: '2025-01-02', products: [KETTLE] });
    await publish({ asOfDate: AS_OF_DATE, products: [{ ...KETTLE, currentPrice: 89 }] });

    expect(await client.getProducts()).toEqual({
      version: expect.any(String),
      asOfDate: AS_OF_DATE,
      products: [
        {
          ...KETTLE,
          currentPrice: 89,
          history: [
            { date: '2025-01-02', price: 100 },
            { date: AS_OF_DATE, price: 89 },
          ],
        },
      ],
    });
  });

  it('joins the pages of the largest product count', async () => {
    const products = createProducts(FEED_LIMITS.productCount);
    await publish({ asOfDate: AS_OF_DATE, products });

    const feed = await client.getProducts();

    expect(feed.products.map(({ id }) => id)).toEqual(products.map(({ id }) => id));
  });

  it('keeps a page within its size limit', async () => {
    await publish({ asOfDate: AS_OF_DATE, products: createProducts(500) });

    const body = await (await fetchFunction('getProducts')).arrayBuffer();

    expect(body.byteLength).toBeLessThanOrEqual(FEED_LIMITS.pageBytes);
  });

  it('drops the pages that a smaller feed no longer needs', async () => {
    const products = createProducts(500);
    await publish({ asOfDate: AS_OF_DATE, products });
    await publish({ delistedProductIds: products.slice(1).map(({ id }) => id) });

    expect((await fetchFunction('getProducts?pageIndex=1')).status).toBe(404);
  });

  it('costs one 304 while the feed is unchanged', async () => {
    await publish({ asOfDate: AS_OF_DATE, products: createProducts(500) });
    const { version } = await client.getProducts();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    expect(await client.getProducts(version)).toBeNull();
    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });

  it('answers an outdated version with the new feed', async () => {
    await publish({ products: [KETTLE] });
    const { version } = await client.getProducts();
    await publish({ products: [{ ...KETTLE, currentPrice: 89 }] });

    expect((await client.getProducts(version)).products[0].currentPrice).toBe(89);
  });

  it.each([
    ['gzip, deflate', 'gzip'],
    ['identity', null],
  ])('answers Accept-Encoding %s with cache headers', async (accepted, expectedEncoding) => {
    await publish({ products: [KETTLE] });

    const response = await fetchFunction('getProducts', {
      headers: { 'Accept-Encoding': accepted },
    });

    expect(response.headers.get('ETag')).toBe(`"${(await response.json()).version}"`);
    expect(response.headers.get('Cache-Control')).toBe('public, no-cache');
    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
  });

  it('is refused before the first publication', async () => {
    await expect(client.getProducts()).rejects.toMatchObject({ kind: 'refused' });
  });
});

it("returns only the region's offers", async () => {
  await publish({ offers: [OFFER, { ...OFFER, id: 'o2', region: 'TR' }] });

  expect((await client.getOffers('DE')).offers).toEqual([OFFER]);
});

it('keeps the date of rates that a later file leaves out', async () => {
  await publish({ asOfDate: AS_OF_DATE, rates: RATES });
  await publish({ products: [KETTLE] });

  expect(await client.getRates()).toMatchObject({ asOfDate: AS_OF_DATE, ...RATES });
});

it('publishes no section of a file whose products are refused', async () => {
  await publish({ products: [KETTLE], rates: RATES });
  const file = { products: [{ ...KETTLE, currency: 'EUR' }], rates: { base: 'GBP', rates: {} } };

  await expect(publish(file)).rejects.toThrow('products[0].currency');

  expect(await client.getRates()).toMatchObject(RATES);
});

it.each([
  'getOffers',
  'getOffers?region=BR',
  'getProducts?pageIndex=-1',
  'getProducts?pageIndex=x',
])('refuses the query of %s', async (request) => {
  expect((await fetchFunction(request)).status).toBe(400);
});

it.each(['getProducts', 'getOffers', 'getRates'])('lets no client write to %s', async (name) => {
  expect((await fetchFunction(name, { method: 'POST' })).status).toBe(405);
});

it('serves the seed with offers in every region', async () => {
  await publish(createSeedFeed(AS_OF_DATE));

  expect((await client.getProducts()).products).toHaveLength(150);
  for (const region of REGIONS) expect((await client.getOffers(region)).offers).toHaveLength(9);
});

describe('npm run feed:publish', () => {
  async function runPublishCommand(file) {
    const directory = await mkdtemp(path.join(tmpdir(), 'duemap-feed-'));
    const filePath = path.join(directory, 'feed.json');
    await writeFile(filePath, JSON.stringify(file));
    const script = path.join(__dirname, '../../scripts/publishFeed.ts');
    const args = ['--import', 'tsx', script, filePath, '--project', PROJECT_ID];
    return promisify(execFile)(process.execPath, args, { env: process.env }).finally(() =>
      rm(directory, { recursive: true }),
    );
  }

  it('publishes a file', async () => {
    await runPublishCommand({ products: [KETTLE] });

    expect((await client.getProducts()).products).toMatchObject([KETTLE]);
  });

  it('fails with the position of a bad entry', async () => {
    const file = { products: [KETTLE, { ...KETTLE, id: 'p2', currentPrice: -1 }] };

    await expect(runPublishCommand(file)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('products[1].currentPrice'),
    });
  });
});
