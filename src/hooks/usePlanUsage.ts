import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LimitUsage } from '@/domain/tiers/tierLimits';
import { listLimitedPlans } from '@/stores/loans/loanActions';
import { useLimitUsage } from './useLimitUsage';
import { useStores } from './useStores';

/** The payment plans against the tier's limit. */
export function usePlanUsage(): LimitUsage {
  const { loans } = useStore(useStores().loans);
  const plans = useMemo(() => listLimitedPlans(loans), [loans]);
  return useLimitUsage('plans', plans);
}
