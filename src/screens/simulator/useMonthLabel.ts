import { useTranslation } from 'react-i18next';
import { getSimulatedDate } from '@/domain/decisions/simulation';
import { useFormat, useToday } from '@/hooks/useStores';

/** Returns a function that names a simulated month by its last day. Month 0 ends today. */
export function useMonthLabel(): (monthNumber: number) => string {
  const format = useFormat();
  const today = useToday();
  return (monthNumber) => format.monthDay(getSimulatedDate(today, monthNumber));
}

/** Returns a function that says when a planned entry happens: "Month 1, to Feb 12" or "Every month". */
export function useTimingLabel(): (monthNumber: number | null) => string {
  const { t } = useTranslation('decisions');
  const getMonthLabel = useMonthLabel();
  return (monthNumber) =>
    monthNumber === null
      ? t('simulator.everyMonth')
      : t('simulator.inMonth', { number: monthNumber, date: getMonthLabel(monthNumber) });
}
