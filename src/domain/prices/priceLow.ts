import { fromEpochDay, type IsoDate } from '@/domain/dates';
import {
  createPriceTimeline,
  getWindowSteps,
  type PricePoint,
  type PriceTimeline,
} from './priceTimeline';

/** Returns the window's lowest price, and the last day in the window on which it held. */
export function getWindowLow(timeline: PriceTimeline, windowDays: number): PricePoint {
  const { price, endDay } = getWindowSteps(timeline, windowDays).reduceRight(
    (lowestStep, step) => (step.price < lowestStep.price ? step : lowestStep),
    timeline.currentStep,
  );
  return { price, date: fromEpochDay(endDay) };
}

/** Returns the low of the `windowDays` days ending on `asOfDate`, or `null` with no valid point. */
export function getPriceLow({
  priceHistory,
  asOfDate,
  windowDays,
}: {
  priceHistory: readonly PricePoint[];
  asOfDate: IsoDate;
  windowDays: number;
}): PricePoint | null {
  const timeline = createPriceTimeline(priceHistory, asOfDate);
  return timeline && windowDays >= 1 ? getWindowLow(timeline, windowDays) : null;
}
