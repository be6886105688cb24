import {
  deleteLoggedPriceRow,
  deleteOwnProductRows,
  insertPriceDrops,
  upsertLoggedPrice,
  upsertOwnProduct,
  writeWatch,
} from '@/database/repositories/deals';
import type { LoggedPrice, OwnProduct } from '@/domain/deals/product';
import type { MinorUnits } from '@/domain/money';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import type { Undo } from '@/stores/undo';
import { checkPriceDrops } from './checkPriceDrops';
import { getOwnProducts } from './dealsStore';

type OwnProductInput = Omit<OwnProduct, 'createdAt' | 'isDemo'>;

function findOwnProduct({ deals }: Stores, productId: string): OwnProduct | undefined {
  return deals.own.getState().products.find((product) => product.id === productId);
}

function requireOwnProduct(stores: Stores, productId: string): OwnProduct {
  const product = findOwnProduct(stores, productId);
  if (!product) throw new UserError('common:notFound.title');
  return product;
}

function listLoggedPrices({ deals }: Stores, productId: string): LoggedPrice[] {
  return deals.own.getState().prices.filter((price) => price.productId === productId);
}

function checkOwnProduct(stores: Stores, productId: string): Promise<void> {
  const product = getOwnProducts(stores).find(({ id }) => id === productId);
  return checkPriceDrops(stores, (id) => (id === productId ? product : undefined));
}

/** Creates the product with today's `price`. A second call with the same id does nothing. */
export function addOwnProduct(
  stores: Stores,
  { price, ...input }: OwnProductInput & { price: MinorUnits },
): Promise<void> {
  const { clock, crypto } = stores.services;
  return stores.database.write(async (db) => {
    if (findOwnProduct(stores, input.id)) return;
    const row = { createdAt: clock.now().getTime(), isDemo: false };
    const date = stores.today.getState().today;
    await upsertOwnProduct(db, { ...input, ...row });
    await upsertLoggedPrice(db, {
      ...row,
      id: crypto.createId(),
      productId: input.id,
      date,
      price,
    });
  });
}

/** The currency is fixed, because the logged prices are in it. */
export function updateOwnProduct(stores: Stores, input: OwnProductInput): Promise<void> {
  return stores.database.write((db) => {
    const { currency, createdAt, isDemo } = requireOwnProduct(stores, input.id);
    return upsertOwnProduct(db, { ...input, currency, createdAt, isDemo });
  });
}

export function deleteOwnProduct(stores: Stores, productId: string): Promise<Undo> {
  const { database, deals } = stores;
  return database.write(async (db) => {
    const product = requireOwnProduct(stores, productId);
    const prices = listLoggedPrices(stores, productId);
    const watch = deals.watches.getState().byProductId.get(productId);
    const drops = deals.drops.getState().drops.filter((drop) => drop.productId === productId);
    await deleteOwnProductRows(db, productId);
    return () =>
      database.write(async (undoDb) => {
        await upsertOwnProduct(undoDb, product);
        for (const price of prices) await upsertLoggedPrice(undoDb, price);
        if (watch) await writeWatch(undoDb, watch);
        await insertPriceDrops(undoDb, drops);
      });
  });
}

export async function logPrice(
  stores: Stores,
  input: Omit<LoggedPrice, 'createdAt' | 'isDemo'>,
): Promise<void> {
  await stores.database.write((db) => {
    const { isDemo } = requireOwnProduct(stores, input.productId);
    const createdAt = stores.services.clock.now().getTime();
    return upsertLoggedPrice(db, { ...input, createdAt, isDemo });
  });
  await checkOwnProduct(stores, input.productId);
}

export async function deleteLoggedPrice(stores: Stores, price: LoggedPrice): Promise<Undo> {
  await stores.database.write((db) => {
    if (listLoggedPrices(stores, price.productId).every(({ id }) => id === price.id)) {
      throw new UserError('deals:own.lastPrice');
    }
    return deleteLoggedPriceRow(db, price.id);
  });
  // Deleting a mistyped low price re-arms the target that it set off.
  await checkOwnProduct(stores, price.productId);
  return async () => {
    await stores.database.write((db) => upsertLoggedPrice(db, price));
    await checkOwnProduct(stores, price.productId);
  };
}
