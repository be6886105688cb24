import type { StoreApi } from 'zustand/vanilla';
import { findPayoffChoice, replacePayoffChoice } from '@/database/repositories/payoff';
import { payoffChoices } from '@/database/schema';
import type { PayoffChoice } from '@/domain/payoff/payoffChoice';
import type { CoreStores, Stores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';
import type { Undo } from '@/stores/undo';

interface PayoffState {
  choice: PayoffChoice | null;
}

export function createPayoffStore({ database }: CoreStores): Promise<StoreApi<PayoffState>> {
  return createQueryStore<PayoffState>(database, {
    tables: [payoffChoices],
    load: async (db) => ({ choice: await findPayoffChoice(db) }),
  });
}

/** `null` stops following a plan. */
export async function setPayoffChoice(stores: Stores, choice: PayoffChoice | null): Promise<Undo> {
  const previous = stores.payoff.getState().choice;
  await stores.database.write((db) => replacePayoffChoice(db, choice));
  return () => stores.database.write((db) => replacePayoffChoice(db, previous));
}
