import type { MinorUnits } from '@/domain/money';
import { PRICE_WINDOWS, type PriceTimeline, type PriceWindow } from './priceTimeline';

const REFERENCE_DAY_COUNT = 30;

/** How the current price compares with the 30 days before it began. */
export interface PriceChange {
  kind: 'discount' | 'raisedBeforeSale' | 'rise';
  /** The price just before the current one. */
  previousPrice: MinorUnits;
  /** The lowest price of those 30 days. */
  referencePrice: MinorUnits;
  /** The share of `referencePrice` saved. It is 0 unless `kind` is `discount`. */
  discountRatio: number;
}

/** Returns `null` for a price that never moved. */
export function getPriceChange({ steps, currentStep }: PriceTimeline): PriceChange | null {
  const firstDay = currentStep.startDay - REFERENCE_DAY_COUNT;
  const earlierPrices = steps
    .filter((step) => step !== currentStep && step.endDay >= firstDay)
    .map((step) => step.price);
  const previousPrice = earlierPrices.at(-1);
  if (previousPrice === undefined) return null;

  const { price } = currentStep;
  const referencePrice = Math.min(...earlierPrices);
  if (price < referencePrice) {
    const discountRatio = (referencePrice - price) / referencePrice;
    return { kind: 'discount', previousPrice, referencePrice, discountRatio };
  }
  const kind = price < previousPrice ? 'raisedBeforeSale' : 'rise';
  return { kind, previousPrice, referencePrice, discountRatio: 0 };
}

/** Returns the longest fully tracked window that has the current price as its low, and a higher one. */
export function getLowBadge(timeline: PriceTimeline): PriceWindow | null {
  const { steps, currentStep, trackedDayCount } = timeline;
  const lastLowerDay = steps.findLast((step) => step.price < currentStep.price)?.endDay;
  const lastHigherDay = steps.findLast((step) => step.price > currentStep.price)?.endDay;

  function isInWindow(day: number | undefined, windowDays: number): boolean {
    return day !== undefined && day > currentStep.endDay - windowDays;
  }

  return (
    PRICE_WINDOWS.findLast(
      (windowDays) =>
        windowDays <= trackedDayCount &&
        !isInWindow(lastLowerDay, windowDays) &&
        isInWindow(lastHigherDay, windowDays),
    ) ?? null
  );
}
