import { REGIONS } from '@duemap/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import {
  createFeedDocument,
  createProductPages,
  FEED_PATHS,
  listProductPageReferences,
  readProductFeed,
} from './feedDocuments';
import type { FeedFile } from './feedFile';
import { mergeProducts } from './mergeProducts';

/** Publishes the sections that `file` has, all or none. */
export async function publishFeed(firestore: Firestore, file: FeedFile): Promise<void> {
  const { asOfDate, offers, rates } = file;
  await firestore.runTransaction(async (transaction) => {
    if (file.products || file.delistedProductIds) {
      const products = mergeProducts(await readProductFeed(firestore, transaction), file);
      const pages = createProductPages(asOfDate, products);
      for (const [pageIndex, reference] of listProductPageReferences(firestore).entries()) {
        const page = pages[pageIndex];
        if (page) transaction.set(reference, page);
        else transaction.delete(reference);
      }
    }
    if (offers) {
      for (const region of REGIONS) {
        const content = { asOfDate, offers: offers.filter((offer) => offer.region === region) };
        transaction.set(firestore.doc(FEED_PATHS.offers(region)), createFeedDocument(content));
      }
    }
    if (rates) {
      transaction.set(firestore.doc(FEED_PATHS.rates), createFeedDocument({ asOfDate, ...rates }));
    }
  });
}
