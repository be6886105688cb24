import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { FIRST_HOLIDAY_YEAR, LAST_HOLIDAY_YEAR } from '@/domain/dueDates/holidayIds';

/** Renders nothing for a year that the holiday table covers. */
export function HolidayCoverageNote({ year }: { year: number }): ReactElement | null {
  const { t } = useTranslation('calendar');
  if (year >= FIRST_HOLIDAY_YEAR && year <= LAST_HOLIDAY_YEAR) return null;
  const years = { firstYear: FIRST_HOLIDAY_YEAR, lastYear: LAST_HOLIDAY_YEAR };
  return <Banner message={t('month.holidayCoverage', years)} />;
}
