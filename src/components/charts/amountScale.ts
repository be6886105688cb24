import { MINOR_UNITS_PER_MAJOR_UNIT } from '@duemap/contracts';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { Currency, MinorUnits } from '@/domain/money';
import type { Formatter } from '@/i18n/formatter';

const TICK_COUNT = 3;

/** Keeps strokes and dots at the extremes inside the plot. */
export const PLOT_INSET = 6;

export type AmountScale = ScaleLinear<number, number>;

export interface AmountTick {
  y: number;
  label: string;
}

/** Maps the range of `amounts`, widened to round ticks, onto a plot of `height`. */
export function createAmountScale(amounts: readonly MinorUnits[], height: number): AmountScale {
  const minimum = Math.min(...amounts);
  const maximum = Math.max(...amounts);
  const padding = minimum === maximum ? Math.max(Math.abs(maximum) / 10, 1000) : 0;
  return scaleLinear()
    .domain([minimum === 0 ? 0 : minimum - padding, maximum + padding])
    .nice(TICK_COUNT)
    .range([height - PLOT_INSET, PLOT_INSET]);
}

function countSignificantDigits(amount: MinorUnits): number {
  return String(Math.abs(amount)).replace(/0+$/, '').length;
}

/** Labels ticks in the shortest form that rounds none of them. */
export function listAmountTicks(
  scale: AmountScale,
  currency: Currency,
  format: Formatter,
): AmountTick[] {
  const amounts = scale.ticks(TICK_COUNT).filter(Number.isInteger);
  const hidesCents = amounts.every((amount) => amount % MINOR_UNITS_PER_MAJOR_UNIT === 0);
  const isCompact = hidesCents && amounts.every((amount) => countSignificantDigits(amount) <= 2);
  return amounts.map((amount) => ({
    y: scale(amount),
    label: isCompact
      ? format.compactAmount(amount, currency)
      : format.amount(amount, currency, { hidesCents }),
  }));
}
