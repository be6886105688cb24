import { useEffect, useState } from 'react';
import { useStores } from '@/hooks/useStores';
import type { BillingPlan } from '@/services/billing';

/** Returns `undefined` while the store's prices load, and no plans when it is unavailable. */
export function useBillingPlans(): BillingPlan[] | undefined {
  const { billing, activity } = useStores().services;
  const [plans, setPlans] = useState<BillingPlan[]>();
  useEffect(() => {
    const loadPlans = (): void => void billing.getPlans().then(setPlans);
    loadPlans();
    return activity.onReconnect(loadPlans);
  }, [billing, activity]);
  return plans;
}
