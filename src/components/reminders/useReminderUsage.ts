import { useStore } from 'zustand';
import type { LimitUsage } from '@/domain/tiers/tierLimits';
import { useLimitUsage } from '@/hooks/useLimitUsage';
import { useStores } from '@/hooks/useStores';
import { listLimitedReminders } from '@/stores/reminders/reminderUsage';

export function useReminderUsage(): LimitUsage {
  const stores = useStores();
  useStore(stores.reminders);
  // Paying off a loan frees its reminder.
  useStore(stores.loans);
  return useLimitUsage('reminders', listLimitedReminders(stores));
}
