import type { Region } from '@duemap/contracts';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import { getDayOfMonth, type IsoDate } from '@/domain/dates';
import { isBusinessDay } from '@/domain/dueDates/dueDate';
import { findHoliday } from '@/domain/dueDates/holidays';
import type { Currency } from '@/domain/money';
import { useFormat, useSetting, useToday } from '@/hooks/useStores';
import type { Formatter } from '@/i18n/formatter';
import type { DayMarks } from './DayTile';

const MAX_SPOKEN_NAME_COUNT = 3;

export interface DayCell {
  date: IsoDate;
  marks: DayMarks;
  /** Says everything that `marks` shows. */
  spokenLabel: string;
}

interface CellContext {
  t: TFunction<['calendar', 'common']>;
  format: Formatter;
  today: IsoDate;
  region: Region;
  currency: Currency;
  shortfallDate: IsoDate | undefined;
}

function getMarks(day: CalendarDay, context: CellContext): DayMarks {
  const { date, status, heatLevel, outstandingTotal, milestones } = day;
  const { format, currency } = context;
  return {
    dayOfMonth: getDayOfMonth(date),
    status,
    heatLevel,
    totalText: outstandingTotal > 0 ? format.compactAmount(outstandingTotal, currency) : undefined,
    isToday: date === context.today,
    isNonBusinessDay: !isBusinessDay(date, context.region),
    hasShift: day.shiftedItems.length > 0,
    hasPayday: milestones.some(({ kind }) => kind === 'payday'),
    hasMilestone: date >= context.today && milestones.some(({ kind }) => kind !== 'payday'),
    hasShortfall: date === context.shortfallDate,
  };
}

function describeStatus(day: CalendarDay, { t, format, currency }: CellContext): string {
  const { status, outstandingTotal, heatLevel } = day;
  if (status === 'free') return t('spoken.nothingDue');
  if (status === 'paid' || status === 'carried') return t(`spoken.${status}`);
  if (outstandingTotal === 0) {
    return t(status === 'overdue' ? 'common:status.overdue' : 'legend.uncounted');
  }
  const amount = format.amount(outstandingTotal, currency);
  return `${t(`spoken.${status}`, { amount })}, ${t('spoken.heat', { level: heatLevel })}`;
}

function getSpokenLabel(day: CalendarDay, marks: DayMarks, context: CellContext): string {
  const { t, format, region } = context;
  const holiday = findHoliday(day.date, region);
  const unspokenCount = day.dueItems.length - MAX_SPOKEN_NAME_COUNT;
  const parts = [
    format.weekdayDate(day.date),
    marks.isToday && t('common:relative.today'),
    describeStatus(day, context),
    ...day.dueItems.slice(0, MAX_SPOKEN_NAME_COUNT).map((item) => item.name),
    unspokenCount > 0 && t('spoken.more', { number: unspokenCount }),
    holiday && t(`holidays.${holiday.id}`),
    marks.hasShift && t('legend.shifted'),
    marks.hasPayday && t('milestones.payday'),
    marks.hasMilestone && t('legend.milestone'),
    marks.hasShortfall && t('cash.belowZero'),
  ];
  return parts.filter(Boolean).join(', ');
}

export function useDayCells(days: readonly CalendarDay[], shortfallDate?: IsoDate): DayCell[] {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useFormat();
  const today = useToday();
  const region = useSetting('region');
  const currency = useSetting('homeCurrency');

  return useMemo(() => {
    const context = { t, format, today, region, currency, shortfallDate };
    return days.map((day) => {
      const marks = getMarks(day, context);
      return { date: day.date, marks, spokenLabel: getSpokenLabel(day, marks, context) };
    });
  }, [days, t, format, today, region, currency, shortfallDate]);
}
