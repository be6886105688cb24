import { getYear, type DateRange } from '@/domain/dates';
import type { Formatter } from '@/i18n/formatter';

export function formatDateRange(format: Formatter, { startDate, endDate }: DateRange): string {
  if (startDate === endDate) return format.date(endDate);
  const isOneYear = getYear(startDate) === getYear(endDate);
  return `${isOneYear ? format.monthDay(startDate) : format.date(startDate)} – ${format.date(endDate)}`;
}
