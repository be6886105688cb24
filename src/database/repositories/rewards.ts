import { eq, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { rewards } from '@/database/schema';
import type { Reward } from '@/domain/rewards/reward';

export function listRewards(db: Sql): Promise<Reward[]> {
  return db
    .select()
    .from(rewards)
    .orderBy(sql`rowid`);
}

export async function upsertReward(db: Sql, reward: Reward): Promise<void> {
  await db.insert(rewards).values(reward).onConflictDoUpdate({ target: rewards.id, set: reward });
}

export async function deleteRewardRow(db: Sql, rewardId: string): Promise<void> {
  await db.delete(rewards).where(eq(rewards.id, rewardId));
}
