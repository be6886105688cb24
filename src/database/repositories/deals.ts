import { desc, eq, notInArray } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import {
  loggedPrices,
  ownProducts,
  priceDrops,
  productWatches,
  storedOffers,
} from '@/database/schema';
import type { StoredOffer } from '@/domain/deals/offer';
import type { LoggedPrice, OwnProduct } from '@/domain/deals/product';
import type { PriceDrop, ProductWatch } from '@/domain/deals/watch';

const MAX_PRICE_DROP_COUNT = 20;

export function selectOwnProducts(db: Sql): Promise<OwnProduct[]> {
  return db.select().from(ownProducts).orderBy(desc(ownProducts.createdAt));
}

export function selectLoggedPrices(db: Sql): Promise<LoggedPrice[]> {
  return db.select().from(loggedPrices).orderBy(loggedPrices.date, loggedPrices.createdAt);
}

export function selectWatches(db: Sql): Promise<ProductWatch[]> {
  return db.select().from(productWatches).orderBy(productWatches.createdAt);
}

export function selectPriceDrops(db: Sql): Promise<PriceDrop[]> {
  return db.select().from(priceDrops).orderBy(desc(priceDrops.createdAt));
}

export function selectStoredOffers(db: Sql): Promise<StoredOffer[]> {
  return db.select().from(storedOffers);
}

export async function upsertOwnProduct(db: Sql, product: OwnProduct): Promise<void> {
  await db
    .insert(ownProducts)
    .values(product)
    .onConflictDoUpdate({ target: ownProducts.id, set: product });
}

/** Also deletes the product's prices, watch and alerts. */
export async function deleteOwnProductRows(db: Sql, productId: string): Promise<void> {
  await db.delete(priceDrops).where(eq(priceDrops.productId, productId));
  await db.delete(productWatches).where(eq(productWatches.productId, productId));
  await db.delete(ownProducts).where(eq(ownProducts.id, productId));
}

export async function upsertLoggedPrice(db: Sql, price: LoggedPrice): Promise<void> {
  await db
    .insert(loggedPrices)
    .values(price)
    .onConflictDoUpdate({ target: loggedPrices.id, set: price });
}

export async function deleteLoggedPriceRow(db: Sql, id: string): Promise<void> {
  await db.delete(loggedPrices).where(eq(loggedPrices.id, id));
}

/** A watch with neither a star nor a target is deleted. */
export async function writeWatch(db: Sql, watch: ProductWatch): Promise<void> {
  await db.delete(productWatches).where(eq(productWatches.productId, watch.productId));
  if (watch.isFavorite || watch.targetPrice !== null) await db.insert(productWatches).values(watch);
}

/** Ignores known ids, and keeps only the most recent drops. */
export async function insertPriceDrops(db: Sql, drops: readonly PriceDrop[]): Promise<void> {
  if (drops.length === 0) return;
  for (const drop of drops) await db.insert(priceDrops).values(drop).onConflictDoNothing();
  const recentIds = db
    .select({ id: priceDrops.id })
    .from(priceDrops)
    .orderBy(desc(priceDrops.createdAt))
    .limit(MAX_PRICE_DROP_COUNT);
  await db.delete(priceDrops).where(notInArray(priceDrops.id, recentIds));
}

/** An offer that is neither saved nor a sample is deleted. */
export async function writeOffer(db: Sql, offer: StoredOffer): Promise<void> {
  await db.delete(storedOffers).where(eq(storedOffers.id, offer.id));
  if (offer.isSaved || offer.isDemo) await db.insert(storedOffers).values(offer);
}
