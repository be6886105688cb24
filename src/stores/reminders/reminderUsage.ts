import { listReminderTargets } from '@/domain/reminders/reminderTargets';
import { getLimitUsage, type LimitedItem, type LimitUsage } from '@/domain/tiers/tierLimits';
import type { Stores } from '@/stores/createStores';
import { getScheduleSources } from '@/stores/schedule/scheduleSources';
import { getTierLimit } from '@/stores/tiers/tierGuards';

/** Returns the items whose reminder is on. */
export function listLimitedReminders(stores: Stores): LimitedItem[] {
  const { remindersByTargetId } = stores.reminders.getState();
  return listReminderTargets(getScheduleSources(stores)).flatMap(
    ({ target: { targetId, isDemo } }) => {
      const reminder = remindersByTargetId.get(targetId);
      return reminder?.enabled ? [{ id: targetId, createdAt: reminder.createdAt, isDemo }] : [];
    },
  );
}

export function getReminderUsage(stores: Stores): LimitUsage {
  return getLimitUsage(listLimitedReminders(stores), getTierLimit(stores, 'reminders'));
}
