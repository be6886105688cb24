import type { Sql } from '@/database/database';
import { replaceBudgets } from '@/database/repositories/budgets';
import { sumCategories } from '@/database/repositories/ledgerTotals';
import {
  createBudget,
  getBudgetProgress,
  getRearmedLevel,
  type Budget,
  type BudgetInput,
  type BudgetProgress,
} from '@/domain/budgets/budgets';
import { getYearMonth, type YearMonth } from '@/domain/dates';
import type { Stores } from '@/stores/createStores';
import type { Undo } from '@/stores/undo';

function listBudgets(stores: Stores, categoryIds: readonly string[]): Budget[] {
  return stores.budgets
    .getState()
    .budgets.filter(({ categoryId }) => categoryIds.includes(categoryId));
}

/** Measures `budgets` against the spending in `month` without the demo's, as alerts do. */
export async function loadOwnProgress(
  db: Sql,
  stores: Stores,
  budgets: readonly Budget[],
  month: YearMonth,
): Promise<BudgetProgress[]> {
  const sums = await sumCategories(db, [month]);
  const ownSums = sums.filter(({ isDemo }) => !isDemo);
  return budgets.map((budget) => getBudgetProgress(budget, ownSums, stores.rates.getState()));
}

/** Sets the budget of each input's category. */
export async function saveBudgets(stores: Stores, inputs: readonly BudgetInput[]): Promise<Undo> {
  const categoryIds = inputs.map(({ categoryId }) => categoryId);
  const previousBudgets = await stores.database.write(async (db) => {
    const month = getYearMonth(stores.today.getState().today);
    const existing = listBudgets(stores, categoryIds);
    const budgets = inputs.map((input) =>
      createBudget(
        input,
        existing.find(({ categoryId }) => categoryId === input.categoryId),
      ),
    );
    const rearmedBudgets = (await loadOwnProgress(db, stores, budgets, month)).map((progress) => ({
      ...progress.budget,
      alertedLevel: getRearmedLevel(progress),
    }));
    await replaceBudgets(db, categoryIds, rearmedBudgets);
    return existing;
  });
  return () => stores.database.write((db) => replaceBudgets(db, categoryIds, previousBudgets));
}

export async function deleteBudget(stores: Stores, budget: Budget): Promise<Undo> {
  const categoryIds = [budget.categoryId];
  await stores.database.write((db) => replaceBudgets(db, categoryIds, []));
  return () => stores.database.write((db) => replaceBudgets(db, categoryIds, [budget]));
}
