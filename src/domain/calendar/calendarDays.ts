import { groupBy } from '@/domain/collections';
import { listDates, type DateRange, type IsoDate } from '@/domain/dates';
import type { ExchangeRates } from '@/domain/exchangeRates';
import type { Currency, MinorUnits } from '@/domain/money';
import { compareDueItems, type DueItem, type Schedule } from '@/domain/schedule';
import {
  getOutstandingAmount,
  isOutstanding,
  isOverdue,
  sumCashItems,
  type AmountMode,
} from './dueAmounts';
import { getHeatLevel, type HeatLevel } from './heatLevel';

export type DayStatus = 'free' | 'overdue' | 'estimated' | 'confirmed' | 'carried' | 'paid';

/** Totals are in the home currency. */
export interface CalendarDay extends Schedule {
  date: IsoDate;
  /** The items whose nominal date this is, and which shifted to a later date. */
  shiftedItems: DueItem[];
  status: DayStatus;
  outstandingTotal: MinorUnits;
  paidTotal: MinorUnits;
  missingCurrencies: Currency[];
  heatLevel: HeatLevel;
}

export interface CalendarOptions {
  amountMode: AmountMode;
  rates: ExchangeRates;
  peakDayTotal: MinorUnits;
}

function getDayStatus(dueItems: readonly DueItem[], amountMode: AmountMode): DayStatus {
  if (dueItems.length === 0) return 'free';
  if (dueItems.some(isOverdue)) return 'overdue';
  const outstandingItems = dueItems.filter((item) => isOutstanding(item, amountMode));
  if (outstandingItems.some((item) => item.isEstimate)) return 'estimated';
  if (outstandingItems.length > 0) return 'confirmed';
  return dueItems.some((item) => item.status === 'carried') ? 'carried' : 'paid';
}

/** Returns one day for each date of `range`, in order. */
export function buildCalendarDays(
  schedule: Schedule,
  range: DateRange,
  { amountMode, rates, peakDayTotal }: CalendarOptions,
): CalendarDay[] {
  const dueItemsByDate = groupBy(schedule.dueItems, (item) => item.date);
  const milestonesByDate = groupBy(schedule.milestones, ({ date }) => date);
  const shiftedItemsByDate = groupBy(
    schedule.dueItems.filter((item) => item.nominalDate !== item.date),
    (item) => item.nominalDate,
  );

  return listDates(range).map((date) => {
    const dueItems = dueItemsByDate.get(date)?.sort(compareDueItems) ?? [];
    const outstanding = sumCashItems(dueItems, rates, (item) =>
      getOutstandingAmount(item, amountMode),
    );
    const paid = sumCashItems(dueItems, rates, (item) => item.paidAmount);
    return {
      date,
      dueItems,
      milestones: milestonesByDate.get(date) ?? [],
      shiftedItems: shiftedItemsByDate.get(date) ?? [],
      status: getDayStatus(dueItems, amountMode),
      outstandingTotal: outstanding.total,
      paidTotal: paid.total,
      missingCurrencies: [...outstanding.missingCurrencies, ...paid.missingCurrencies],
      heatLevel: getHeatLevel(outstanding.total, peakDayTotal),
    };
  });
}
