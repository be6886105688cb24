import { desc, eq, sql } from 'drizzle-orm';
import { captureRows, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { goalContributions, savingsGoals } from '@/database/schema';
import type { SavingsGoal } from '@/domain/ledger/goals';
import { sumBy } from '@/domain/money';

export async function listGoals(db: Sql): Promise<SavingsGoal[]> {
  const goals = await db
    .select()
    .from(savingsGoals)
    .orderBy(savingsGoals.createdAt, sql`rowid`);
  const allContributions = await db
    .select()
    .from(goalContributions)
    .orderBy(desc(goalContributions.date), sql`rowid desc`);
  return goals.map((goal) => {
    const contributions = allContributions.filter(({ goalId }) => goalId === goal.id);
    return { ...goal, contributions, saved: sumBy(contributions, ({ amount }) => amount) };
  });
}

export async function deleteGoalRows(db: Sql, goalId: string): Promise<Revert> {
  const revert = await captureRows(db, [
    [savingsGoals, eq(savingsGoals.id, goalId)],
    [goalContributions, eq(goalContributions.goalId, goalId)],
  ]);
  await db.delete(savingsGoals).where(eq(savingsGoals.id, goalId));
  return revert;
}
