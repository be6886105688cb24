import { useMemo } from 'react';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useSetting, useStores } from '@/hooks/useStores';
import type { CalendarFilters } from '@/stores/calendar/calendarDays';
import { getCashOutlook, type CashOutlook } from '@/stores/calendar/cashProjection';

export function useCalendarFilters(): CalendarFilters {
  return {
    amountMode: useSetting('calendarAmountMode'),
    hiddenKinds: useSetting('calendarHiddenKinds'),
  };
}

export function useCashOutlook(): CashOutlook | null {
  const stores = useStores();
  const sources = useScheduleSources();
  const amountMode = useSetting('calendarAmountMode');
  return useMemo(() => getCashOutlook(stores, sources, amountMode), [stores, sources, amountMode]);
}
