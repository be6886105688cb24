import { sumBy } from '@/domain/money';

export const TARGET_SAVINGS_RATE = 0.2;
export const MAX_SCORE = 100;

const FACTOR_WEIGHTS = { creditUse: 30, onTime: 30, saving: 20, nothingOverdue: 20 };

type FactorName = keyof typeof FACTOR_WEIGHTS;

/** `null` means that there is no data for the factor. */
export interface HealthInput {
  utilization: number | null;
  /** The share of the last six months' payments that were on time. */
  onTimeRatio: number | null;
  savingsRate: number | null;
  overdueCount: number | null;
}

export interface HealthFactor {
  name: FactorName;
  /** Whole points when every factor has data, and otherwise tenths. */
  points: number | null;
  maxPoints: number;
}

export interface HealthScore {
  /** From 0 to 100, or `null` when no factor has data. */
  score: number | null;
  factors: HealthFactor[];
  /** The sums over the factors that have data. */
  earnedPoints: number;
  availablePoints: number;
}

function getFactorRatios(input: HealthInput): Record<FactorName, number | null> {
  const { utilization, onTimeRatio, savingsRate, overdueCount } = input;
  return {
    creditUse: utilization === null ? null : 1 - utilization,
    onTime: onTimeRatio,
    saving: savingsRate === null ? null : savingsRate / TARGET_SAVINGS_RATE,
    nothingOverdue: overdueCount === null ? null : Number(overdueCount === 0),
  };
}

/** Removes floating-point error first, so that 22.499999999999996 rounds as 22.5 does. */
function roundPoints(value: number): number {
  return Math.round(Number(value.toFixed(6)));
}

/** Rounds `values` by largest remainder, so that they add up to their rounded sum. */
function roundKeepingSum(values: readonly number[]): number[] {
  const shortfall = roundPoints(sumBy(values, Number)) - sumBy(values, Math.floor);
  const raisedIndexes = [...values.entries()]
    .sort(([, left], [, right]) => (right % 1) - (left % 1))
    .slice(0, shortfall)
    .map(([index]) => index);
  return values.map((value, index) => Math.floor(value) + Number(raisedIndexes.includes(index)));
}

/** Scores the factors that have data, and rescales their sum to 100. */
export function calculateHealthScore(input: HealthInput): HealthScore {
  const ratios = getFactorRatios(input);
  const names = Object.keys(FACTOR_WEIGHTS) as FactorName[];
  const exactPoints = names.map(
    (name) => FACTOR_WEIGHTS[name] * Math.min(1, Math.max(0, ratios[name] ?? 0)),
  );
  const availablePoints = sumBy(names, (name) =>
    ratios[name] === null ? 0 : FACTOR_WEIGHTS[name],
  );

  // Rescaling magnifies rounding, so whole points would no longer explain the score.
  const unitsPerPoint = availablePoints === MAX_SCORE ? 1 : 10;
  const units = roundKeepingSum(exactPoints.map((points) => points * unitsPerPoint));
  const exactScore = (sumBy(exactPoints, Number) * MAX_SCORE) / availablePoints;
  return {
    score: availablePoints === 0 ? null : roundPoints(exactScore),
    factors: names.map((name, index) => ({
      name,
      points: ratios[name] === null ? null : (units[index] ?? 0) / unitsPerPoint,
      maxPoints: FACTOR_WEIGHTS[name],
    })),
    earnedPoints: sumBy(units, Number) / unitsPerPoint,
    availablePoints,
  };
}
