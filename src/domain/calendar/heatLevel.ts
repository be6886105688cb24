import type { MinorUnits } from '@/domain/money';

export const HEAT_LEVELS = [0, 1, 2, 3, 4] as const;
export type HeatLevel = (typeof HEAT_LEVELS)[number];

const MAX_HEAT_LEVEL = 4;

/** The square root keeps ordinary days apart when one day, such as rent day, dwarfs the rest. */
export function getHeatLevel(dayTotal: MinorUnits, peakDayTotal: MinorUnits): HeatLevel {
  if (dayTotal <= 0) return 0;
  if (peakDayTotal <= 0) return MAX_HEAT_LEVEL;
  const level = Math.ceil(MAX_HEAT_LEVEL * Math.sqrt(dayTotal / peakDayTotal));
  return HEAT_LEVELS[level] ?? MAX_HEAT_LEVEL;
}
