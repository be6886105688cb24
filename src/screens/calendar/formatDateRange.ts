import type { DateRange } from '@/domain/dates';
import type { Formatter } from '@/i18n/formatter';

export function formatDateRange(format: Formatter, { startDate, endDate }: DateRange): string {
  const startText = format.monthDay(startDate);
  return startDate === endDate ? startText : `${startText} – ${format.monthDay(endDate)}`;
}
