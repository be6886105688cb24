import { fromEpochDay, type IsoDate } from '@/domain/dates';
import { roundAmount, type MinorUnits } from '@/domain/money';
import { getWindowLow } from './priceLow';
import {
  listDailyLows,
  YEAR_WINDOW_DAYS,
  type PriceTimeline,
  type PriceWindow,
} from './priceTimeline';

const SUGGESTED_WINDOWS = [YEAR_WINDOW_DAYS, 90] as const;
const SUGGESTED_DROP_RATIOS = [0.05, 0.1];
const TARGET_INCREMENTS = [100, 50, 10];

/** How often the price was at or under a target, over the tracked days of the last year. */
interface TargetReach {
  reachedDayCount: number;
  lastReachedDate: IsoDate | null;
}

type TargetSuggestion = { price: MinorUnits } & (
  { windowDays: PriceWindow } | { dropRatio: number }
);

export function getTargetReach(timeline: PriceTimeline, targetPrice: MinorUnits): TargetReach {
  const dailyLows = listDailyLows(timeline, YEAR_WINDOW_DAYS);
  const lastIndex = dailyLows.findLastIndex((dailyLow) => dailyLow <= targetPrice);
  const firstDay = timeline.currentStep.endDay - dailyLows.length + 1;
  return {
    reachedDayCount: dailyLows.filter((dailyLow) => dailyLow <= targetPrice).length,
    lastReachedDate: lastIndex < 0 ? null : fromEpochDay(firstDay + lastIndex),
  };
}

/** Returns the date since which the price has been at or under the target, or `null` if it is above. */
export function getTargetMetDate(timeline: PriceTimeline, targetPrice: MinorUnits): IsoDate | null {
  const { steps } = timeline;
  const firstMetStep = steps[steps.findLastIndex((step) => step.price > targetPrice) + 1];
  return firstMetStep ? fromEpochDay(firstMetStep.startDay) : null;
}

/** Rounds as people pick targets: to whole units from 10, to halves from 5, to tenths from 1. */
function roundDownTarget(price: MinorUnits): MinorUnits {
  const increment = TARGET_INCREMENTS.find((candidate) => price >= candidate * 10) ?? 1;
  return price - (price % increment);
}

/** Returns distinct targets under the current price, from the nearest to the farthest. */
export function suggestTargets(timeline: PriceTimeline): TargetSuggestion[] {
  const currentPrice = timeline.currentStep.price;
  const candidates: TargetSuggestion[] = [
    ...SUGGESTED_WINDOWS.map((windowDays) => ({
      windowDays,
      price: getWindowLow(timeline, windowDays).price,
    })),
    ...SUGGESTED_DROP_RATIOS.map((dropRatio) => ({
      dropRatio,
      price: roundDownTarget(roundAmount(currentPrice * (1 - dropRatio))),
    })),
  ];
  return candidates
    .filter(({ price }, index) => candidates.findIndex((other) => other.price === price) === index)
    .filter(({ price }) => price < currentPrice)
    .sort((left, right) => right.price - left.price);
}
