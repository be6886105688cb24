import type { MinorUnits } from '@/domain/money';
import {
  getWindowSteps,
  listDailyLows,
  YEAR_WINDOW_DAYS,
  type PriceTimeline,
} from './priceTimeline';

export const MIN_VERDICT_DAY_COUNT = 14;
const DECISIVE_PERCENT = 80;

/** A rating of the current price, with its evidence from the tracked days of the last year. */
export interface PriceVerdict {
  rating: 'good' | 'usual' | 'high';
  dayCount: number;
  higherDayCount: number;
  lowerDayCount: number;
  lowestPrice: MinorUnits;
  medianPrice: MinorUnits;
  highestPrice: MinorUnits;
}

/** Returns `null` for a price that never moved, or with under 14 days of history. */
export function getPriceVerdict(timeline: PriceTimeline): PriceVerdict | null {
  if (timeline.steps.length === 1 || timeline.trackedDayCount < MIN_VERDICT_DAY_COUNT) return null;
  const { price } = timeline.currentStep;
  const dailyLows = listDailyLows(timeline, YEAR_WINDOW_DAYS).sort((left, right) => left - right);
  const prices = getWindowSteps(timeline, YEAR_WINDOW_DAYS).map((step) => step.price);
  const dayCount = dailyLows.length;
  const higherDayCount = dailyLows.filter((dailyLow) => dailyLow > price).length;
  const lowerDayCount = dailyLows.filter((dailyLow) => dailyLow < price).length;

  function getRating(): PriceVerdict['rating'] {
    if (higherDayCount * 100 >= dayCount * DECISIVE_PERCENT) return 'good';
    return lowerDayCount * 100 >= dayCount * DECISIVE_PERCENT ? 'high' : 'usual';
  }

  return {
    rating: getRating(),
    dayCount,
    higherDayCount,
    lowerDayCount,
    lowestPrice: Math.min(...prices),
    medianPrice: dailyLows[Math.floor(dayCount / 2)] ?? price,
    highestPrice: Math.max(...prices),
  };
}
