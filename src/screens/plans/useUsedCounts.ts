import type { LimitedResource } from '@duemap/contracts';
import { useStore } from 'zustand';
import { useReminderUsage } from '@/components/reminders/useReminderUsage';
import { useCardLimitUsage } from '@/hooks/useCardSummaries';
import { useLimitUsage } from '@/hooks/useLimitUsage';
import { usePlanUsage } from '@/hooks/usePlanUsage';
import { useStores } from '@/hooks/useStores';

/** Returns how many items count toward each limit. */
export function useUsedCounts(): Record<LimitedResource, number> {
  const { subscriptions } = useStore(useStores().subscriptions);
  return {
    cards: useCardLimitUsage().usedCount,
    subscriptions: useLimitUsage('subscriptions', subscriptions).usedCount,
    plans: usePlanUsage().usedCount,
    reminders: useReminderUsage().usedCount,
  };
}
