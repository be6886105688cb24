import { eq, sql } from 'drizzle-orm';
import { captureRows, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { reminders, rewards } from '@/database/schema';
import type { Reward } from '@/domain/rewards/reward';
import { deleteReminder } from './reminders';

export function listRewards(db: Sql): Promise<Reward[]> {
  return db
    .select()
    .from(rewards)
    .orderBy(sql`rowid`);
}

export async function upsertReward(db: Sql, reward: Reward): Promise<void> {
  await db.insert(rewards).values(reward).onConflictDoUpdate({ target: rewards.id, set: reward });
}

export async function deleteRewardRows(db: Sql, rewardId: string): Promise<Revert> {
  const revert = await captureRows(db, [
    [rewards, eq(rewards.id, rewardId)],
    [reminders, eq(reminders.targetId, rewardId)],
  ]);
  await deleteReminder(db, rewardId);
  await db.delete(rewards).where(eq(rewards.id, rewardId));
  return revert;
}
