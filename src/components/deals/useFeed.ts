import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { countDaysBetween, toLocalDate } from '@/domain/dates';
import { useFormat, useStores, useToday } from '@/hooks/useStores';
import type { FeedState } from '@/stores/deals/feedStore';

export function useFeed<Value>(select: (state: FeedState) => Value): Value {
  return useStore(useStores().deals.feed, select);
}

/** Returns "Updated 8:40 AM" or "Updated 3 days ago", or `null` before the first download. */
export function useFeedAge(): string | null {
  const { t } = useTranslation('deals');
  const format = useFormat();
  const today = useToday();
  const fetchedAt = useFeed((state) => state.catalog?.fetchedAt);
  if (fetchedAt === undefined) return null;
  const instant = new Date(fetchedAt);
  const count = countDaysBetween(toLocalDate(instant), today);
  return count > 0
    ? t('feed.updatedDaysAgo', { count })
    : t('feed.updatedAt', { time: format.time(instant) });
}

/** For the tab bar and tab screens. Unlike focus, it stays true under a pushed screen. */
export function useIsDealsTabSelected(): boolean {
  return useNavigationState((state) => state.routes[state.index]?.name === 'Deals');
}
