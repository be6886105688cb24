import type { Region } from '@duemap/contracts';
import type { CardRecord } from '@/domain/cards/card';
import { getScheduleWithDueDay } from '@/domain/cards/cardSchedule';
import { MAX_DUE_MONTH_OFFSET } from '@/domain/cards/cycleDates';
import { addMonths, isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { DueItem } from '@/domain/schedule';
import { buildCalendarDays, type CalendarDay, type CalendarOptions } from './calendarDays';
import { getOutstandingAmount, sumCashItems } from './dueAmounts';
import { getMonthSpan } from './monthSpan';
import { listWeekTotals, type DayTotal, type WeekTotal } from './periodSummary';

export const MAX_DUE_DAY = 31;
/** Issuers offer only the days that every month has. */
const MAX_SUGGESTED_DUE_DAY = 28;
const PREVIEW_MONTH_COUNT = 3;

export interface DueDayContext extends CalendarOptions {
  record: CardRecord;
  /** Everything in `range` but the card's own payments. */
  otherItems: DueItem[];
  range: DateRange;
  today: IsoDate;
  region: Region;
}

export interface DueDayOption {
  dueDay: number;
  busiestWeekTotal: MinorUnits;
  /** The total of the heaviest week that includes a payment of the card. */
  cardWeekTotal: MinorUnits;
}

export interface DueDayOutcome extends DueDayOption {
  days: CalendarDay[];
}

/** Starts after the changeover, so that each month holds one payment of the card on any due day. */
export function getPreviewRange({ card }: CardRecord): DateRange {
  return getMonthSpan(addMonths(card.openCycleKey, MAX_DUE_MONTH_OFFSET), PREVIEW_MONTH_COUNT);
}

function listCardItems(context: DueDayContext, dueDay: number): DueItem[] {
  const { dueItems } = getScheduleWithDueDay(context.record, dueDay, context);
  // A changeover payment can shift into the range, and would count against that one due day.
  return dueItems.filter(({ nominalDate }) => nominalDate >= context.range.startDate);
}

function buildDays(context: DueDayContext, dueItems: DueItem[]): CalendarDay[] {
  return buildCalendarDays({ dueItems, milestones: [] }, context.range, context);
}

function getLargestTotal(weeks: readonly WeekTotal[]): MinorUnits {
  return Math.max(0, ...weeks.map(({ total }) => total));
}

function createOption(
  dueDay: number,
  days: readonly DayTotal[],
  cardItems: readonly DueItem[],
): DueDayOption {
  const weeks = listWeekTotals(days);
  const cardWeeks = weeks.filter((week) => cardItems.some(({ date }) => isDateInRange(date, week)));
  return {
    dueDay,
    busiestWeekTotal: getLargestTotal(weeks),
    cardWeekTotal: getLargestTotal(cardWeeks),
  };
}

export function previewDueDay(context: DueDayContext, dueDay: number): DueDayOutcome {
  const cardItems = listCardItems(context, dueDay);
  const days = buildDays(context, [...context.otherItems, ...cardItems]);
  return { ...createOption(dueDay, days, cardItems), days };
}

/** Returns the totals of each due day from 1 to 31. The other items are summed only once. */
export function listDueDayOptions(context: DueDayContext): DueDayOption[] {
  const { rates, amountMode } = context;
  const otherDays = buildDays(context, context.otherItems);

  return Array.from({ length: MAX_DUE_DAY }, (_, index) => {
    const cardItems = listCardItems(context, index + 1);
    const days = otherDays.map((day) => {
      const cardItem = cardItems.find(({ date }) => date === day.date);
      if (!cardItem) return day;
      const { total } = sumCashItems([cardItem], rates, (item) =>
        getOutstandingAmount(item, amountMode),
      );
      return { date: day.date, outstandingTotal: day.outstandingTotal + total };
    });
    return createOption(index + 1, days, cardItems);
  });
}

/**
 * Returns the nearest day that gives the card its lightest week, or `null` when none beats
 * `currentDueDay`. Other weeks do not depend on the day, so this also minimizes the busiest week.
 */
export function suggestDueDay(
  options: readonly DueDayOption[],
  currentDueDay: number,
): number | null {
  const currentTotal = options.find(({ dueDay }) => dueDay === currentDueDay)?.cardWeekTotal ?? 0;
  const [bestOption] = options
    .filter(
      ({ dueDay, cardWeekTotal }) =>
        dueDay <= MAX_SUGGESTED_DUE_DAY && cardWeekTotal < currentTotal,
    )
    .sort(
      (left, right) =>
        left.cardWeekTotal - right.cardWeekTotal ||
        Math.abs(left.dueDay - currentDueDay) - Math.abs(right.dueDay - currentDueDay),
    );
  return bestOption?.dueDay ?? null;
}
