import { writeOffer, writeWatch } from '@/database/repositories/deals';
import type { StoredOffer } from '@/domain/deals/offer';
import type { Product } from '@/domain/deals/product';
import { applyWatchChoices, type WatchChoices } from '@/domain/deals/watch';
import type { Stores } from '@/stores/createStores';
import type { Undo } from '@/stores/undo';

/** Sets the star, the target or both. */
export function updateWatch(
  { database, deals, services }: Stores,
  product: Product,
  changes: Partial<WatchChoices>,
): Promise<Undo> {
  return database.write(async (db) => {
    const previousWatch = deals.watches.getState().byProductId.get(product.id);
    const watch = applyWatchChoices(
      product,
      previousWatch,
      changes,
      services.clock.now().getTime(),
    );
    await writeWatch(db, watch);
    const restoredWatch = previousWatch ?? { ...watch, isFavorite: false, targetPrice: null };
    return () => database.write((undoDb) => writeWatch(undoDb, restoredWatch));
  });
}

export function setOfferSaved(stores: Stores, offer: StoredOffer, isSaved: boolean): Promise<void> {
  return stores.database.write((db) => writeOffer(db, { ...offer, isSaved }));
}
