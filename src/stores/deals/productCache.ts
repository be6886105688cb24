// The products are cached in pages, in one of two slots. A write fills the idle slot and then points
// the manifest at it, so the last valid cache survives a failure at any step.
import { CURRENCIES, PRODUCT_CATEGORIES } from '@duemap/contracts';
import { z } from 'zod';
import {
  createProduct,
  httpsUrlSchema,
  type Product,
  type ProductCatalog,
} from '@/domain/deals/product';
import { createTimelineFromSteps } from '@/domain/prices/priceTimeline';
import type { KeyValueStore } from '@/services/system';
import { readStoredJson } from '@/stores/storedJson';

const MANIFEST_KEY = 'feed:products';

/** Both slots together take at most 5 MB of the 6 MB that AsyncStorage has on Android. */
const MAX_PAGE_BYTES = 250_000;
const MAX_PAGE_COUNT = 10;

const manifestSchema = z.object({
  slot: z.enum(['a', 'b']),
  pageCount: z.int().min(0).max(MAX_PAGE_COUNT),
  version: z.string().nullable(),
  fetchedAt: z.number(),
});
type Manifest = z.infer<typeof manifestSchema>;

const cachedProductSchema = z.object({
  id: z.string(),
  title: z.string(),
  merchant: z.string().nullable(),
  category: z.enum(PRODUCT_CATEGORIES),
  currency: z.enum(CURRENCIES),
  url: httpsUrlSchema.nullable(),
  imageUrl: httpsUrlSchema.nullable(),
  /** The start day, the number of further days, and the price. */
  steps: z.array(z.tuple([z.number(), z.number(), z.number()])).min(1),
});
type CachedProduct = z.infer<typeof cachedProductSchema>;

const pageSchema = z.array(cachedProductSchema);

function getPageKey(slot: Manifest['slot'], pageIndex: number | ''): string {
  return `${MANIFEST_KEY}:${slot}:${pageIndex}`;
}

function encodeProduct(product: Product): CachedProduct {
  const { id, title, merchant, category, currency, url, imageUrl, timeline } = product;
  const steps: CachedProduct['steps'] = timeline.steps.map(({ startDay, endDay, price }) => [
    startDay,
    endDay - startDay,
    price,
  ]);
  return { id, title, merchant, category, currency, url, imageUrl, steps };
}

function decodeProduct({ steps, ...details }: CachedProduct): Product | null {
  const timeline = createTimelineFromSteps(
    steps.map(([startDay, dayCount, price]) => ({ price, startDay, endDay: startDay + dayCount })),
  );
  return timeline && createProduct({ ...details, source: 'feed', isDemo: false }, timeline);
}

/** A generator, so that a page is encoded only after the previous one's write has yielded. */
function* encodePages(products: Iterable<Product>): Generator<string> {
  const encoder = new TextEncoder();
  let entries: string[] = [];
  let byteCount = 0;
  for (const product of products) {
    const entry = JSON.stringify(encodeProduct(product));
    const entryByteCount = encoder.encode(entry).length + 1;
    if (byteCount + entryByteCount >= MAX_PAGE_BYTES) {
      yield `[${entries.join(',')}]`;
      entries = [];
      byteCount = 0;
    }
    entries.push(entry);
    byteCount += entryByteCount;
  }
  yield `[${entries.join(',')}]`;
}

async function removeSlot(storage: KeyValueStore, slot: Manifest['slot']): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getPageKey(slot, '')));
  for (const key of keys) await storage.removeItem(key);
}

/** Resolves to `null` when there is no cache, or any part of it is invalid. */
export async function readProductCache(storage: KeyValueStore): Promise<ProductCatalog | null> {
  const manifest = await readStoredJson(storage, MANIFEST_KEY, manifestSchema);
  if (!manifest) return null;
  const productsById = new Map<string, Product>();
  for (let pageIndex = 0; pageIndex < manifest.pageCount; pageIndex += 1) {
    const page = await readStoredJson(storage, getPageKey(manifest.slot, pageIndex), pageSchema);
    if (!page) return null;
    for (const product of page.map(decodeProduct)) {
      if (product) productsById.set(product.id, product);
    }
  }
  return { version: manifest.version, fetchedAt: manifest.fetchedAt, productsById };
}

/** A feed that exceeds the slot is cached in part and without its version, so it is fetched again. */
export async function writeProductCache(
  storage: KeyValueStore,
  { version, fetchedAt, productsById }: ProductCatalog,
): Promise<void> {
  const activeSlot = (await readStoredJson(storage, MANIFEST_KEY, manifestSchema))?.slot ?? 'b';
  const slot = activeSlot === 'a' ? 'b' : 'a';
  const manifest: Manifest = { slot, pageCount: 0, version, fetchedAt };
  await removeSlot(storage, slot);
  for (const page of encodePages(productsById.values())) {
    if (manifest.pageCount === MAX_PAGE_COUNT) {
      manifest.version = null;
      break;
    }
    await storage.setItem(getPageKey(slot, manifest.pageCount), page);
    manifest.pageCount += 1;
  }
  await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  await removeSlot(storage, activeSlot);
}

/** Records that the server confirmed the catalog, if that version is the cached one. */
export async function touchProductCache(
  storage: KeyValueStore,
  { version, fetchedAt }: ProductCatalog,
): Promise<void> {
  const manifest = await readStoredJson(storage, MANIFEST_KEY, manifestSchema);
  if (manifest?.version !== version) return;
  await storage.setItem(MANIFEST_KEY, JSON.stringify({ ...manifest, fetchedAt }));
}
