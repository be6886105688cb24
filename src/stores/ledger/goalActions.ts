import { eq } from 'drizzle-orm';
import { deleteGoalRows } from '@/database/repositories/goals';
import { goalContributions, savingsGoals } from '@/database/schema';
import type { GoalInput } from '@/domain/ledger/goalForm';
import type { GoalContribution, SavingsGoal } from '@/domain/ledger/goals';
import type { MinorUnits } from '@/domain/money';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { writeWithUndo, type Undo } from '@/stores/undo';

function findGoal({ ledger }: Stores, goalId: string): SavingsGoal | undefined {
  return ledger.getState().goals.find(({ id }) => id === goalId);
}

/** Returns the goal, unless changing its saved amount by `change` would take it below zero. */
function requireGoalCovering(stores: Stores, goalId: string, change: MinorUnits): SavingsGoal {
  const goal = findGoal(stores, goalId);
  if (!goal) throw new UserError('common:notFound.title');
  if (goal.saved + change < 0) throw new UserError('ledger:goals.overdrawn');
  return goal;
}

export function saveGoal(stores: Stores, { initialAmount, ...input }: GoalInput): Promise<void> {
  const { id, name, target, dueDate } = input;
  const { clock, crypto } = stores.services;
  return stores.database.write(async (db) => {
    if (findGoal(stores, id)) {
      await db.update(savingsGoals).set({ name, target, dueDate }).where(eq(savingsGoals.id, id));
      return;
    }
    await db
      .insert(savingsGoals)
      .values({ ...input, createdAt: clock.now().getTime(), isDemo: false });
    if (initialAmount === 0) return;
    await db.insert(goalContributions).values({
      id: crypto.createId(),
      goalId: id,
      date: stores.today.getState().today,
      amount: initialAmount,
      isDemo: false,
    });
  });
}

export function deleteGoal(stores: Stores, goalId: string): Promise<Undo> {
  return writeWithUndo(stores, (db) => deleteGoalRows(db, goalId));
}

export function addContribution(
  stores: Stores,
  input: Omit<GoalContribution, 'isDemo'>,
): Promise<void> {
  return stores.database.write(async (db) => {
    const { isDemo } = requireGoalCovering(stores, input.goalId, input.amount);
    await db
      .insert(goalContributions)
      .values({ ...input, isDemo })
      .onConflictDoNothing();
  });
}

export async function deleteContribution(
  stores: Stores,
  contribution: GoalContribution,
): Promise<Undo> {
  await stores.database.write(async (db) => {
    requireGoalCovering(stores, contribution.goalId, -contribution.amount);
    await db.delete(goalContributions).where(eq(goalContributions.id, contribution.id));
  });
  return () => addContribution(stores, contribution);
}
