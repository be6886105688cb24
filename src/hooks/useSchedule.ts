import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { selectNextDueItems } from '@/domain/calendar/nextDueItems';
import type { DateRange } from '@/domain/dates';
import type { DueItem } from '@/domain/schedule';
import { getCalendarDays, type CalendarFilters } from '@/stores/calendar/calendarDays';
import { getOutlook, listOverdueItems } from '@/stores/schedule/schedule';
import {
  getScheduleSources,
  subscribeToScheduleSources,
  type ScheduleSources,
} from '@/stores/schedule/scheduleSources';
import { useStores } from './useStores';

export function useScheduleSources(): ScheduleSources {
  const stores = useStores();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToScheduleSources(stores, listener),
    [stores],
  );
  return useSyncExternalStore(subscribe, () => getScheduleSources(stores));
}

export function useOverdueItems(): DueItem[] {
  return listOverdueItems(useScheduleSources());
}

/** Returns the next payment of each of the `count` soonest cards, loans, subscriptions and bills. */
export function useNextDueItems(count: number): DueItem[] {
  const sources = useScheduleSources();
  return useMemo(
    () => selectNextDueItems(getOutlook(sources).dueItems, sources.today, count),
    [sources, count],
  );
}

export function useCalendarDays(
  { startDate, endDate }: DateRange,
  { amountMode, hiddenKinds }: CalendarFilters,
): CalendarDay[] {
  const sources = useScheduleSources();
  return useMemo(
    () => getCalendarDays(sources, { startDate, endDate }, { amountMode, hiddenKinds }),
    [sources, startDate, endDate, amountMode, hiddenKinds],
  );
}
