import { postOccurrences } from '@/database/repositories/recurringRules';
import type { IsoDate } from '@/domain/dates';
import type { Stores } from '@/stores/createStores';

export function postRecurringTransactions(stores: Stores, today: IsoDate): Promise<void> {
  return stores.database.write(async (db) => {
    const createdAt = stores.services.clock.now().getTime();
    for (const rule of stores.ledger.getState().recurringRules) {
      await postOccurrences(db, rule, today, createdAt);
    }
  });
}
