import { useDeferredValue, useMemo } from 'react';
import type { CashProjection } from '@/domain/calendar/cashProjection';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useSetting, useStores } from '@/hooks/useStores';
import {
  createMonthReader,
  type CalendarFilters,
  type MonthReader,
} from '@/stores/calendar/calendarDays';
import { getCashProjection } from '@/stores/calendar/cashProjection';

export function useCalendarFilters(): CalendarFilters {
  return {
    amountMode: useSetting('calendarAmountMode'),
    hiddenKinds: useSetting('calendarHiddenKinds'),
  };
}

/** Lags behind `useCalendarFilters`, so that a switch moves before the view behind it is redrawn. */
export function useDeferredFilters(): CalendarFilters {
  const { amountMode, hiddenKinds } = useCalendarFilters();
  return { amountMode: useDeferredValue(amountMode), hiddenKinds: useDeferredValue(hiddenKinds) };
}

export function useMonthReader(): MonthReader {
  const sources = useScheduleSources();
  const { amountMode, hiddenKinds } = useDeferredFilters();
  return useMemo(
    () => createMonthReader(sources, { amountMode, hiddenKinds }),
    [sources, amountMode, hiddenKinds],
  );
}

export function useCashProjection(): CashProjection | null {
  const stores = useStores();
  const sources = useScheduleSources();
  const { amountMode } = useDeferredFilters();
  return useMemo(
    () => getCashProjection(stores, sources, amountMode),
    [stores, sources, amountMode],
  );
}
