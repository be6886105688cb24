import type { LimitedResource } from '@duemap/contracts';
import { useStore } from 'zustand';
import { useReminderUsage } from '@/components/reminders/useReminderUsage';
import { useLimitUsage } from '@/hooks/useLimitUsage';
import { useStores } from '@/hooks/useStores';
import { listLimitedPlans } from '@/stores/loans/loanActions';

/** Returns how many items count toward each limit. */
export function useUsedCounts(): Record<LimitedResource, number> {
  const stores = useStores();
  const cards = useStore(stores.cards).records.map(({ card }) => card);
  const { subscriptions } = useStore(stores.subscriptions);
  const plans = listLimitedPlans(useStore(stores.loans).loans);
  return {
    cards: useLimitUsage('cards', cards).usedCount,
    subscriptions: useLimitUsage('subscriptions', subscriptions).usedCount,
    plans: useLimitUsage('plans', plans).usedCount,
    reminders: useReminderUsage().usedCount,
  };
}
