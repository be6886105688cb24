import {
  FEED_LIMITS,
  feedIdSchema,
  feedOfferSchema,
  feedProductSchema,
  feedRatesSchema,
  REGIONS,
  type IsoDate,
} from '@duemap/contracts';
import { z } from 'zod';

/** Nothing was published. Each of `problems` starts with its position, such as `products[3].id`. */
export class FeedFileError extends Error {
  constructor(readonly problems: readonly string[]) {
    super(problems.join('\n'));
    this.name = 'FeedFileError';
  }
}

const historyPointSchema = z.strictObject({
  date: z.iso.date(),
  price: feedProductSchema.shape.currentPrice,
});

const productSchema = z.strictObject({
  ...feedProductSchema.shape,
  history: z.array(historyPointSchema).max(FEED_LIMITS.historyPointCount).default([]),
});

/** Strict, so that a misspelled optional field is reported and not dropped. */
const feedFileSchema = z.strictObject({
  asOfDate: z.iso.date().optional(),
  products: z.array(productSchema).max(FEED_LIMITS.productCount).optional(),
  delistedProductIds: z.array(feedIdSchema).optional(),
  offers: z.array(z.strictObject(feedOfferSchema.shape)).optional(),
  rates: z.strictObject(feedRatesSchema.shape).optional(),
});

export type FeedFileInput = z.input<typeof feedFileSchema>;
export type FeedFile = z.output<typeof feedFileSchema> & { asOfDate: IsoDate };

function findDuplicateIds(listName: string, entries: readonly { id: string }[] = []): string[] {
  const seenIds = new Set<string>();
  return entries.flatMap(({ id }, index) => {
    if (seenIds.has(id)) return `${listName}[${index}].id: "${id}" is used twice`;
    seenIds.add(id);
    return [];
  });
}

function findFuturePoints({ products = [], asOfDate }: FeedFile): string[] {
  return products.flatMap(({ history }, productIndex) =>
    history.flatMap(({ date }, pointIndex) =>
      date > asOfDate
        ? `products[${productIndex}].history[${pointIndex}].date: ${date} is after ${asOfDate}`
        : [],
    ),
  );
}

function findOversizedRegions({ offers = [] }: FeedFile): string[] {
  const limit = FEED_LIMITS.offerCountPerRegion;
  return REGIONS.filter(
    (region) => offers.filter((offer) => offer.region === region).length > limit,
  ).map((region) => `offers: region ${region} has more than ${limit} offers`);
}

export function parseFeedFile(input: unknown, today: IsoDate): FeedFile {
  const result = feedFileSchema.safeParse(input);
  if (!result.success) {
    throw new FeedFileError(
      result.error.issues.map(
        ({ path, message }) => `${z.core.toDotPath(path) || 'file'}: ${message}`,
      ),
    );
  }
  const file = { ...result.data, asOfDate: result.data.asOfDate ?? today };
  const problems = [
    ...(file.asOfDate > today ? [`asOfDate: ${file.asOfDate} is after ${today} (UTC)`] : []),
    ...findDuplicateIds('products', file.products),
    ...findDuplicateIds('offers', file.offers),
    ...findFuturePoints(file),
    ...findOversizedRegions(file),
  ];
  if (problems.length > 0) throw new FeedFileError(problems);
  return file;
}
