import { getLimitUsage, type LimitedItem, type LimitUsage } from '@/domain/tiers/tierLimits';
import type { Stores } from '@/stores/createStores';
import { getTierLimit } from '@/stores/tiers/tierGuards';

/** Returns the items whose reminder is on. */
export function listLimitedReminders(stores: Stores): LimitedItem[] {
  return [...stores.reminders.getState().remindersByTargetId.values()]
    .filter((reminder) => reminder.enabled)
    .map(({ targetId, createdAt, isDemo }) => ({ id: targetId, createdAt, isDemo }));
}

export function getReminderUsage(stores: Stores): LimitUsage {
  return getLimitUsage(listLimitedReminders(stores), getTierLimit(stores, 'reminders'));
}
