import { deleteReminder } from '@/database/repositories/reminders';
import { deleteRewardRows, upsertReward } from '@/database/repositories/rewards';
import type { ReminderSettings } from '@/domain/reminders/reminder';
import type { Reward } from '@/domain/rewards/reward';
import type { Stores } from '@/stores/createStores';
import { saveReminder } from '@/stores/reminders/reminderActions';
import { writeWithUndo, type Undo } from '@/stores/undo';

export type RewardInput = Omit<Reward, 'createdAt' | 'isDemo'>;

export function saveReward(
  stores: Stores,
  input: RewardInput,
  reminder?: ReminderSettings,
): Promise<void> {
  return stores.database.write(async (db) => {
    const saved = stores.rewards.getState().rewards.find(({ id }) => id === input.id);
    const createdAt = saved?.createdAt ?? stores.services.clock.now().getTime();
    const isDemo = saved?.isDemo ?? false;
    await upsertReward(db, { ...input, createdAt, isDemo });
    if (!reminder) return;
    // Points that never expire have nothing to remind of, and must not use up the tier's limit.
    if (input.expiryDate === null) await deleteReminder(db, input.id);
    else
      await saveReminder(
        db,
        stores,
        { targetType: 'reward', targetId: input.id, isDemo },
        reminder,
      );
  });
}

export function deleteReward(stores: Stores, rewardId: string): Promise<Undo> {
  return writeWithUndo(stores, (db) => deleteRewardRows(db, rewardId));
}
