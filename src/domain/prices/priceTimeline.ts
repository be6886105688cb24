import { compareDates, toEpochDay, type IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';

export const YEAR_WINDOW_DAYS = 365;
export const PRICE_WINDOWS = [30, 60, 90, YEAR_WINDOW_DAYS] as const;
export type PriceWindow = (typeof PRICE_WINDOWS)[number];

export interface PricePoint {
  date: IsoDate;
  price: MinorUnits;
}

/** A price and the epoch days on which it held, both inclusive. Neighbors can share a day. */
export interface PriceStep {
  price: MinorUnits;
  startDay: number;
  endDay: number;
}

export interface PriceTimeline {
  /** In order, without gaps. Neighbors differ in price. */
  steps: readonly PriceStep[];
  /** The last step. It ends on the as-of date. */
  currentStep: PriceStep;
  trackedDayCount: number;
}

/** Returns `null` when `steps` is empty. */
export function createTimelineFromSteps(steps: readonly PriceStep[]): PriceTimeline | null {
  const [firstStep] = steps;
  const currentStep = steps.at(-1);
  if (!firstStep || !currentStep) return null;
  return { steps, currentStep, trackedDayCount: currentStep.endDay - firstStep.startDay + 1 };
}

/** Returns `null` when no point has a positive price on or before `asOfDate`. */
export function createPriceTimeline(
  priceHistory: readonly PricePoint[],
  asOfDate: IsoDate,
): PriceTimeline | null {
  const asOfDay = toEpochDay(asOfDate);
  // The sort is stable, so the last point of a date stays the one that carries on.
  const points = priceHistory
    .filter(({ date, price }) => price > 0 && date <= asOfDate)
    .sort((left, right) => compareDates(left.date, right.date));

  const steps: PriceStep[] = [];
  let previousPointDay = -Infinity;
  for (const { date, price } of points) {
    const day = toEpochDay(date);
    const lastStep = steps.at(-1);
    if (lastStep?.price !== price) {
      if (lastStep) lastStep.endDay = Math.max(previousPointDay, day - 1);
      steps.push({ price, startDay: day, endDay: asOfDay });
    }
    previousPointDay = day;
  }
  return createTimelineFromSteps(steps);
}

/** Returns the tracked part of the `windowDays` days that end on the as-of date. */
export function getWindowSteps(timeline: PriceTimeline, windowDays: number): PriceStep[] {
  const firstDay = timeline.currentStep.endDay - windowDays + 1;
  return timeline.steps
    .filter((step) => step.endDay >= firstDay)
    .map((step) => (step.startDay < firstDay ? { ...step, startDay: firstDay } : step));
}

/** Returns the lowest price of each tracked day in the window, oldest first. */
export function listDailyLows(timeline: PriceTimeline, windowDays: number): MinorUnits[] {
  const dayCount = Math.min(windowDays, timeline.trackedDayCount);
  const firstDay = timeline.currentStep.endDay - dayCount + 1;
  const dailyLows: MinorUnits[] = [];
  for (const { price, startDay, endDay } of getWindowSteps(timeline, windowDays)) {
    for (let index = startDay - firstDay; index <= endDay - firstDay; index += 1) {
      dailyLows[index] = Math.min(price, dailyLows[index] ?? price);
    }
  }
  return dailyLows;
}
