import type { Currency, MinorUnits } from '@duemap/contracts';

export type { Currency, MinorUnits };

export interface Money {
  amount: MinorUnits;
  currency: Currency;
}

/** Rounds half away from zero. */
export function roundAmount(value: number): MinorUnits {
  // `+ 0` turns -0 into 0.
  return Math.sign(value) * Math.round(Math.abs(value)) + 0;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

const RATE_SCALE = 10_000;

/** Returns one period's interest. The rate is scaled to an integer so that exact halves round up. */
export function calculateInterest(
  balance: MinorUnits,
  annualRatePercent: number,
  periodsPerYear: number,
): MinorUnits {
  const scaledRate = Math.round(annualRatePercent * RATE_SCALE);
  return roundAmount((balance * scaledRate) / (periodsPerYear * 100 * RATE_SCALE));
}

/** Returns `balance` as a ratio of `limit`: 0 when `limit` is 0 or the balance is in credit. */
export function getUtilization(balance: MinorUnits, limit: MinorUnits): number {
  return limit > 0 ? Math.max(0, balance) / limit : 0;
}
