import { useStore } from 'zustand';
import type { Subscription } from '@/domain/subscriptions/subscription';
import { useStores } from '@/hooks/useStores';

export function useSubscription(subscriptionId: string | undefined): Subscription | undefined {
  return useStore(useStores().subscriptions, ({ subscriptions }) =>
    subscriptions.find(({ id }) => id === subscriptionId),
  );
}
