import { processElapsedCycles } from '@/domain/cards/elapsedCycles';
import type { Stores } from '@/stores/createStores';
import { getDateContext } from './cardsStore';
import { writeCardRecord } from './writeCardRecord';

export function processCardCycles(
  stores: Stores,
  today = stores.today.getState().today,
): Promise<void> {
  return stores.database.write(async (db) => {
    const context = { ...getDateContext(stores), today };
    const rates = stores.rates.getState();
    for (const previous of stores.cards.getState().records) {
      const next = processElapsedCycles(previous, context);
      if (next !== previous) await writeCardRecord(db, { previous, next, rates });
    }
  });
}
