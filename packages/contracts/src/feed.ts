import { z } from 'zod';
import {
  CURRENCIES,
  MAX_AMOUNT,
  MINOR_UNITS_PER_MAJOR_UNIT,
  REGIONS,
  type MinorUnits,
} from './values';

export const FEED_LIMITS = {
  productCount: 2_000,
  historyPointCount: 1_000,
  offerCountPerRegion: 200,
  /** The JSON of all products. The app's cache must fit in AsyncStorage's 6 MB on Android. */
  productBytes: 4_000_000,
  pageBytes: 500_000,
  pageCount: 10,
} as const;

export const PRODUCT_CATEGORIES = [
  'electronics',
  'kitchen',
  'home',
  'fashion',
  'beauty',
  'sports',
  'toys',
  'other',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

export const OFFER_KINDS = ['card', 'cashback', 'rewards', 'promotion'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export const SPENDING_CATEGORIES = [
  'groceries',
  'dining',
  'transport',
  'travel',
  'shopping',
  'entertainment',
  'utilities',
  'health',
] as const;
export type SpendingCategory = (typeof SPENDING_CATEGORIES)[number];

const MAX_PRICE = MAX_AMOUNT / MINOR_UNITS_PER_MAJOR_UNIT;

/** Safe as a Firestore document ID and as a segment of a link. */
export const feedIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/);

const httpsUrlSchema = z
  .string()
  .max(500)
  .regex(/^https:\/\/[^\s/@]+(\/\S*)?$/, 'Expected an https:// URL');

const merchantSchema = z.string().trim().min(1).max(80);
const titleSchema = z.string().trim().min(1).max(160);

/** Prices are in major units. History may be unsorted; readers ignore its prices of 0 or less. */
export const feedProductSchema = z.object({
  id: feedIdSchema,
  title: titleSchema,
  currentPrice: z.number().min(0.01).max(MAX_PRICE),
  currency: z.enum(CURRENCIES),
  history: z
    .array(z.object({ date: z.iso.date(), price: z.number().max(MAX_PRICE) }))
    .max(FEED_LIMITS.historyPointCount),
  merchant: merchantSchema.optional(),
  category: z.enum(PRODUCT_CATEGORIES).optional(),
  url: httpsUrlSchema.optional(),
  imageUrl: httpsUrlSchema.optional(),
});
export type FeedProduct = z.infer<typeof feedProductSchema>;

export const feedOfferSchema = z.object({
  id: feedIdSchema,
  region: z.enum(REGIONS),
  merchant: merchantSchema,
  title: titleSchema,
  cashbackPct: z.number().positive().max(100).optional(),
  expires: z.iso.date().optional(),
  kind: z.enum(OFFER_KINDS).optional(),
  description: z.string().max(600).optional(),
  spendingCategory: z.enum(SPENDING_CATEGORIES).optional(),
  url: httpsUrlSchema.optional(),
});
export type FeedOffer = z.infer<typeof feedOfferSchema>;

/** One unit of `base` is worth `rates[currency]` units of `currency`. */
export const feedRatesSchema = z.object({
  base: z.enum(CURRENCIES),
  rates: z.partialRecord(z.enum(CURRENCIES), z.number().positive()),
});

/** Drops invalid entries. A list with entries but no valid one is malformed, not empty. */
function createLenientListSchema<Entry>(
  entrySchema: z.ZodType<Entry>,
  maxLength: number,
): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .max(maxLength)
    .transform((entries, context) => {
      const validEntries = entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
      if (entries.length > 0 && validEntries.length === 0) context.addIssue('No entry is valid');
      return validEntries;
    });
}

const feedHeaderSchema = z.object({
  /** Changes whenever the content does. In quotes, it is the response's ETag. */
  version: z.string().regex(/^[\w-]{1,64}$/),
  asOfDate: z.iso.date(),
});

export const productFeedSchema = feedHeaderSchema.extend({
  products: createLenientListSchema(feedProductSchema, FEED_LIMITS.productCount),
});
export type ProductFeed = z.infer<typeof productFeedSchema>;

export const productPageSchema = productFeedSchema.extend({
  pageIndex: z.int().nonnegative(),
  pageCount: z.int().min(1).max(FEED_LIMITS.pageCount),
});
export type ProductPage = z.infer<typeof productPageSchema>;

export const offerFeedSchema = feedHeaderSchema.extend({
  offers: createLenientListSchema(feedOfferSchema, FEED_LIMITS.offerCountPerRegion),
});
export type OfferFeed = z.infer<typeof offerFeedSchema>;

export const rateFeedSchema = feedHeaderSchema.extend(feedRatesSchema.shape);
export type RateFeed = z.infer<typeof rateFeedSchema>;

export function toMinorUnits(feedPrice: number): MinorUnits {
  // 1.005 * 100 is 100.49999999999999 in binary floating point; 15 digits restore the half.
  return Math.round(Number((feedPrice * MINOR_UNITS_PER_MAJOR_UNIT).toPrecision(15)));
}
