import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import {
  FEED_LIMITS,
  type FeedProduct,
  type IsoDate,
  type ProductFeed,
  type ProductPage,
  type Region,
} from '@duemap/contracts';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** A complete response, so that a request costs one document read. */
export interface FeedDocument {
  version: string;
  gzippedJson: Buffer;
}

export const FEED_PATHS = {
  productPage: (pageIndex: number) => `feed/products-${pageIndex}`,
  offers: (region: Region) => `feed/offers-${region}`,
  rates: 'feed/rates',
};

/** Room in a page for everything but its products. */
const PAGE_HEADER_BYTES = 200;

function createVersion(content: object): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 20);
}

export function createFeedDocument(
  content: object,
  version = createVersion(content),
): FeedDocument {
  return { version, gzippedJson: gzipSync(JSON.stringify({ version, ...content })) };
}

export function countJsonBytes(value: object): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Returns at least one page, each within `FEED_LIMITS.pageBytes`. */
export function createProductPages(asOfDate: IsoDate, products: FeedProduct[]): FeedDocument[] {
  let page: FeedProduct[] = [];
  let pageBytes = PAGE_HEADER_BYTES;
  const pages = [page];
  for (const product of products) {
    const productBytes = countJsonBytes(product) + ','.length;
    if (pageBytes + productBytes > FEED_LIMITS.pageBytes) {
      page = [];
      pageBytes = PAGE_HEADER_BYTES;
      pages.push(page);
    }
    page.push(product);
    pageBytes += productBytes;
  }
  const version = createVersion({ asOfDate, products });
  return pages.map((pageProducts, pageIndex) =>
    createFeedDocument(
      { asOfDate, pageIndex, pageCount: pages.length, products: pageProducts },
      version,
    ),
  );
}

export function listProductPageReferences(firestore: Firestore): DocumentReference[] {
  return Array.from({ length: FEED_LIMITS.pageCount }, (_, pageIndex) =>
    firestore.doc(FEED_PATHS.productPage(pageIndex)),
  );
}

/** Resolves to `null` before the first publication. */
export async function readProductFeed(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<ProductFeed | null> {
  const references = listProductPageReferences(firestore);
  const snapshots = await (transaction ?? firestore).getAll(...references);
  const pages = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot): ProductPage => JSON.parse(gunzipSync(snapshot.get('gzippedJson')).toString()));
  if (!pages[0]) return null;
  const { version, asOfDate } = pages[0];
  return { version, asOfDate, products: pages.flatMap((page) => page.products) };
}
