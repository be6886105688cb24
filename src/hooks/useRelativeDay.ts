import { useTranslation } from 'react-i18next';
import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { useToday } from './useStores';

/** Returns a function that gives "Today", "Tomorrow", "In 3 days" or "4 days ago". */
export function useRelativeDay(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (date) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('relative.today');
    if (dayCount === 1) return t('relative.tomorrow');
    if (dayCount === -1) return t('relative.yesterday');
    return dayCount > 0
      ? t('relative.inDays', { count: dayCount })
      : t('relative.daysAgo', { count: -dayCount });
  };
}
