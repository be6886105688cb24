import type { MinorUnits } from '@/domain/money';

export interface ChartPoint {
  /** An integer, such as a month index or an epoch day. */
  x: number;
  y: MinorUnits;
}

export function findNearestValue(values: readonly number[], target: number): number {
  return values.reduce((nearest, value) =>
    Math.abs(value - target) < Math.abs(nearest - target) ? value : nearest,
  );
}

/** Returns the last point at or before `x`, or `undefined` when `x` is outside the series. */
export function findPointAt(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  if (!points.some((point) => point.x >= x)) return undefined;
  return points.filter((point) => point.x <= x).at(-1);
}

/** Returns at most `maxCount` evenly spaced integers from `startX` to `endX`, both included. */
export function listXTicks(startX: number, endX: number, maxCount: number): number[] {
  const span = endX - startX;
  const intervalCount = Math.min(span, maxCount - 1);
  if (intervalCount === 0) return [startX];
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => startX + Math.round((span * index) / intervalCount),
  );
}
