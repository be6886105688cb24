import {
  offerFeedSchema,
  productPageSchema,
  rateFeedSchema,
  type ProductFeed,
} from '@duemap/contracts';
import type { z } from 'zod';
import { ServerError, type FeedClient } from '@/services/server';
import type { ServerConnection } from './connection';
import { fetchJson, runRequest } from './requests';

export function createFeedClient(getConnection: () => ServerConnection): FeedClient {
  function fetchFeed<Feed>(
    path: string,
    schema: z.ZodType<Feed>,
    cachedVersion?: string,
  ): Promise<Feed | null> {
    return runRequest(async (signal) => {
      const body = await fetchJson(`${getConnection().functionsUrl}/${path}`, {
        signal,
        headers: cachedVersion ? { 'If-None-Match': `"${cachedVersion}"` } : {},
      });
      return body === null ? null : schema.parse(body);
    });
  }

  async function getProducts(cachedVersion?: string): Promise<ProductFeed | null> {
    const firstPage = await fetchFeed('getProducts', productPageSchema, cachedVersion);
    if (!firstPage) return null;
    const { version, asOfDate, pageCount, products } = firstPage;
    for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
      const page = await fetchFeed(`getProducts?pageIndex=${pageIndex}`, productPageSchema);
      // Pages of two publications could repeat or omit products.
      if (page?.version !== version) throw new ServerError('malformed');
      products.push(...page.products);
    }
    return { version, asOfDate, products };
  }

  return {
    getProducts,
    getOffers: (region, cachedVersion) =>
      fetchFeed(`getOffers?region=${region}`, offerFeedSchema, cachedVersion),
    getRates: (cachedVersion) => fetchFeed('getRates', rateFeedSchema, cachedVersion),
  };
}
