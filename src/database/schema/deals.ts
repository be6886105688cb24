import { OFFER_KINDS, PRODUCT_CATEGORIES, REGIONS, SPENDING_CATEGORIES } from '@duemap/contracts';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PRICE_DROP_KINDS } from '@/domain/deals/watch';
import { createdAtColumn, currencyColumn, idColumn, isDemoColumn } from './columns';

const productColumns = {
  title: text('title').notNull(),
  merchant: text('merchant'),
  category: text('category', { enum: PRODUCT_CATEGORIES }).notNull(),
  ...currencyColumn,
  ...createdAtColumn,
  ...isDemoColumn,
};

export const ownProducts = sqliteTable('own_products', {
  ...idColumn,
  ...productColumns,
  url: text('url'),
});

export const loggedPrices = sqliteTable(
  'logged_prices',
  {
    ...idColumn,
    productId: text('product_id')
      .notNull()
      .references(() => ownProducts.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    price: integer('price').notNull(),
    ...createdAtColumn,
    ...isDemoColumn,
  },
  (table) => [index('logged_prices_by_product').on(table.productId)],
);

/** `productId` names an own product or a feed product, so it is not a foreign key. */
export const productWatches = sqliteTable('product_watches', {
  productId: text('product_id').primaryKey(),
  ...productColumns,
  lastPrice: integer('last_price').notNull(),
  lastSeenDate: text('last_seen_date').notNull(),
  isFavorite: integer('is_favorite', { mode: 'boolean' }).notNull(),
  targetPrice: integer('target_price'),
  isArmed: integer('is_armed', { mode: 'boolean' }).notNull(),
  referencePrice: integer('reference_price').notNull(),
});

export const priceDrops = sqliteTable('price_drops', {
  ...idColumn,
  productId: text('product_id').notNull(),
  title: text('title').notNull(),
  ...currencyColumn,
  kind: text('kind', { enum: PRICE_DROP_KINDS }).notNull(),
  price: integer('price').notNull(),
  comparedPrice: integer('compared_price').notNull(),
  ...createdAtColumn,
  ...isDemoColumn,
});

export const storedOffers = sqliteTable('stored_offers', {
  ...idColumn,
  region: text('region', { enum: REGIONS }).notNull(),
  merchant: text('merchant').notNull(),
  title: text('title').notNull(),
  kind: text('kind', { enum: OFFER_KINDS }).notNull(),
  cashbackPct: real('cashback_pct'),
  expiryDate: text('expiry_date'),
  description: text('description'),
  spendingCategory: text('spending_category', { enum: SPENDING_CATEGORIES }),
  url: text('url'),
  isSaved: integer('is_saved', { mode: 'boolean' }).notNull(),
  ...isDemoColumn,
});
