import type { StoreApi } from 'zustand/vanilla';
import { budgets, categories } from '@/database/schema';
import type { Budget } from '@/domain/budgets/budgets';
import type { CoreStores } from '@/stores/createStores';
import { createQueryStore } from '@/stores/queryStore';

export function createBudgetsStore({
  database,
}: CoreStores): Promise<StoreApi<{ budgets: Budget[] }>> {
  return createQueryStore(database, {
    tables: [budgets, categories],
    load: async (db) => ({ budgets: await db.select().from(budgets) }),
  });
}
