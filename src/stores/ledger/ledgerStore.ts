import type { StoreApi } from 'zustand/vanilla';
import type { Sql } from '@/database/database';
import { listAccounts, listAssetAccounts } from '@/database/repositories/accounts';
import { insertBuiltInCategories, listCategories } from '@/database/repositories/categories';
import { listGoals } from '@/database/repositories/goals';
import { LEDGER_TABLES } from '@/database/repositories/ledgerTotals';
import { listPostedOccurrences, listRecurringRules } from '@/database/repositories/recurringRules';
import { goalContributions, recurringRules, savingsGoals } from '@/database/schema';
import type { AccountWithBalance } from '@/domain/ledger/accounts';
import type { Category } from '@/domain/ledger/categories';
import type { SavingsGoal } from '@/domain/ledger/goals';
import type { RecurringState } from '@/domain/ledger/recurringSchedule';
import type { CoreStores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';

export interface LedgerState extends RecurringState {
  /** The accounts that are not tracked cards. `accounts` also has the cards, with no balance. */
  assetAccounts: readonly AccountWithBalance[];
  categories: readonly Category[];
  goals: readonly SavingsGoal[];
}

async function loadLedger(db: Sql): Promise<LedgerState> {
  const accounts = await listAccounts(db);
  return {
    accounts,
    assetAccounts: await listAssetAccounts(db, accounts),
    categories: await listCategories(db),
    recurringRules: await listRecurringRules(db),
    postedOccurrences: await listPostedOccurrences(db),
    goals: await listGoals(db),
  };
}

export async function createLedgerStore({ database }: CoreStores): Promise<StoreApi<LedgerState>> {
  const store = await createQueryStore(database, {
    tables: [...LEDGER_TABLES, recurringRules, savingsGoals, goalContributions],
    load: loadLedger,
  });
  // The last category of a kind cannot be deleted, so only a new database has none.
  if (store.getState().categories.length === 0) await database.write(insertBuiltInCategories);
  return store;
}
