import type { Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { restateOpenStatements } from '@/domain/cards/openStatements';
import { getDateContext } from '@/stores/cards/cardsStore';
import { processCardCycles } from '@/stores/cards/processCardCycles';
import type { Stores } from '@/stores/createStores';
import type { Undo } from '@/stores/undo';

/** Runs `work`, which can change a card's past rows, then restates the statements that follow them. */
export async function writeLedger<Result>(
  stores: Stores,
  work: (db: Sql) => Promise<Result>,
): Promise<Result> {
  const result = await stores.database.write(work);
  const context = getDateContext(stores);
  const hasStaleStatement = stores.cards
    .getState()
    .records.some((record) => restateOpenStatements(record, context) !== record);
  if (hasStaleStatement) await processCardCycles(stores);
  return result;
}

export async function writeLedgerWithUndo(
  stores: Stores,
  work: (db: Sql) => Promise<Revert>,
): Promise<Undo> {
  const revert = await writeLedger(stores, work);
  return () => writeLedger(stores, revert);
}
