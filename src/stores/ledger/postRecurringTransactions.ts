import { postOccurrences } from '@/database/repositories/recurringRules';
import type { Stores } from '@/stores/createStores';

export function postRecurringTransactions(stores: Stores): Promise<void> {
  return stores.database.write(async (db) => {
    const { today } = stores.today.getState();
    const createdAt = stores.services.clock.now().getTime();
    for (const rule of stores.ledger.getState().recurringRules) {
      await postOccurrences(db, rule, today, createdAt);
    }
  });
}
