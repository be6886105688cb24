import { inArray } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { budgets } from '@/database/schema';
import type { Budget } from '@/domain/budgets/budgets';

/** Leaves exactly `rows` among the budgets of `categoryIds`. */
export async function replaceBudgets(
  db: Sql,
  categoryIds: readonly string[],
  rows: readonly Budget[],
): Promise<void> {
  await db.delete(budgets).where(inArray(budgets.categoryId, [...categoryIds]));
  if (rows.length > 0) await db.insert(budgets).values([...rows]);
}
