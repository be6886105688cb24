import type { Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import type { CoreStores } from './createStores';

/** Reverts the action that returned it. */
export type Undo = () => Promise<void>;

/** Runs `work` in one transaction. The undo runs the writes that `work` returned in another. */
export async function writeWithUndo(
  { database }: CoreStores,
  work: (db: Sql) => Promise<Revert>,
): Promise<Undo> {
  const revert = await database.write(work);
  return () => database.write(revert);
}
