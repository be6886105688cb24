import type { Sql } from '@/database/database';
import { payoffChoices } from '@/database/schema';
import type { PayoffChoice } from '@/domain/payoff/payoffChoice';

export async function findPayoffChoice(db: Sql): Promise<PayoffChoice | null> {
  const [choice] = await db.select().from(payoffChoices);
  return choice ?? null;
}

export async function replacePayoffChoice(db: Sql, choice: PayoffChoice | null): Promise<void> {
  await db.delete(payoffChoices);
  if (choice) await db.insert(payoffChoices).values(choice);
}
