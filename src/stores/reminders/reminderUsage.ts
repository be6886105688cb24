import { listCountedReminders, type CountedReminder } from '@/domain/reminders/reminderTargets';
import { getLimitUsage, type LimitUsage } from '@/domain/tiers/tierLimits';
import type { Stores } from '@/stores/createStores';
import { getScheduleSources } from '@/stores/schedule/scheduleSources';
import { getTierLimit } from '@/stores/tiers/tierGuards';

export function getCountedReminders(stores: Stores): CountedReminder[] {
  const { remindersByTargetId } = stores.reminders.getState();
  return listCountedReminders(getScheduleSources(stores), remindersByTargetId);
}

export function getReminderUsage(stores: Stores): LimitUsage {
  return getLimitUsage(getCountedReminders(stores), getTierLimit(stores, 'reminders'));
}

export function hasPushReminder(stores: Stores): boolean {
  return getCountedReminders(stores).some(({ channels }) => channels.includes('push'));
}
