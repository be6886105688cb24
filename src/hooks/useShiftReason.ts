import { useTranslation } from 'react-i18next';
import { isProvisionalHoliday, type Holiday } from '@/domain/dueDates/holidays';
import { getShiftReason, type ShiftReason } from '@/domain/dueDates/shiftReason';
import type { DueDate } from '@/domain/schedule';
import { useFormat, useSetting, useToday } from './useStores';

/** Returns a function that names a holiday, and marks a future lunar date as provisional. */
export function useHolidayName(): (holiday: Holiday) => string {
  const { t } = useTranslation('calendar');
  const today = useToday();
  return (holiday) => {
    const name = t(`holidays.${holiday.id}`);
    return isProvisionalHoliday(holiday, today) ? t('shift.provisional', { holiday: name }) : name;
  };
}

/** Returns a function that gives "Moved from Jan 1, New Year’s Day", or `null` with no shift. */
export function useShiftReason(): (dueDate: DueDate) => string | null {
  const { t } = useTranslation('calendar');
  const format = useFormat();
  const region = useSetting('region');
  const getHolidayName = useHolidayName();

  function describeReason({ startsOnWeekend, holiday }: ShiftReason): string {
    if (!holiday) return t('shift.weekend');
    const name = getHolidayName(holiday);
    return startsOnWeekend ? t('shift.weekendAndHoliday', { holiday: name }) : name;
  }

  return (dueDate) => {
    const reason = getShiftReason(dueDate, region);
    if (!reason) return null;
    const date = format.monthDay(dueDate.nominalDate);
    return t('shift.movedFrom', { date, reason: describeReason(reason) });
  };
}
