import { gunzipSync } from 'node:zlib';
import { FEED_LIMITS, REGIONS } from '@duemap/contracts';
import type { Firestore } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';
import { ApiError, parseRequest } from '../http/apiError';
import { createEndpoint } from '../http/endpoint';
import { FEED_PATHS, type FeedDocument } from './feedDocuments';

const productQuerySchema = z.object({
  pageIndex: z.coerce.number().int().nonnegative().lt(FEED_LIMITS.pageCount).default(0),
});

const offerQuerySchema = z.object({ region: z.enum(REGIONS) });

function createFeedEndpoint(
  firestore: Firestore,
  getPath: (query: unknown) => string,
): HttpsFunction {
  return createEndpoint({ methods: ['GET'] }, async (request, response) => {
    const path = getPath(request.query);
    const document = (await firestore.doc(path).get()).data() as FeedDocument | undefined;
    if (!document) throw new ApiError('notFound', `${path} is not published`);
    const etag = `"${document.version}"`;
    // Every use revalidates, so that pull to refresh never shows a stale price.
    response.set({ ETag: etag, 'Cache-Control': 'public, no-cache' }).vary('Accept-Encoding');
    // `request.fresh` is false under the `Cache-Control: no-cache` that fetch adds to such requests.
    if (request.get('If-None-Match')?.includes(etag)) {
      response.status(304).end();
    } else if (request.acceptsEncodings('identity', 'gzip') === 'gzip') {
      response.type('json').set('Content-Encoding', 'gzip').send(document.gzippedJson);
    } else {
      response.type('json').send(gunzipSync(document.gzippedJson));
    }
  });
}

export function createFeedEndpoints(
  firestore: Firestore,
): Record<'getProducts' | 'getOffers' | 'getRates', HttpsFunction> {
  return {
    getProducts: createFeedEndpoint(firestore, (query) =>
      FEED_PATHS.productPage(parseRequest(productQuerySchema, query).pageIndex),
    ),
    getOffers: createFeedEndpoint(firestore, (query) =>
      FEED_PATHS.offers(parseRequest(offerQuerySchema, query).region),
    ),
    getRates: createFeedEndpoint(firestore, () => FEED_PATHS.rates),
  };
}
