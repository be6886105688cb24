import type { Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { listCardRecords, replaceStatements } from '@/database/repositories/cards';
import { hasOpenStatement, restateOpenStatements } from '@/domain/cards/openStatements';
import { getDateContext } from '@/stores/cards/cardsStore';
import type { Stores } from '@/stores/createStores';
import type { Undo } from '@/stores/undo';

async function restateCards(db: Sql, stores: Stores): Promise<void> {
  const context = getDateContext(stores);
  if (!stores.cards.getState().records.some((record) => hasOpenStatement(record, context))) return;
  for (const record of await listCardRecords(db)) {
    const restated = restateOpenStatements(record, context);
    if (restated !== record) await replaceStatements(db, restated);
  }
}

/** Runs `work`, which can change a card's past rows, and restates the open statements with it. */
export function writeLedger<Result>(
  stores: Stores,
  work: (db: Sql) => Promise<Result>,
): Promise<Result> {
  return stores.database.write(async (db) => {
    const result = await work(db);
    await restateCards(db, stores);
    return result;
  });
}

export async function writeLedgerWithUndo(
  stores: Stores,
  work: (db: Sql) => Promise<Revert>,
): Promise<Undo> {
  const revert = await writeLedger(stores, work);
  return () => writeLedger(stores, revert);
}
