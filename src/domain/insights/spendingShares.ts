import { groupBy } from '@/domain/collections';
import { sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import type { CategorySum } from '@/domain/ledger/totals';
import { sumBy, type MinorUnits } from '@/domain/money';

const MAX_SLICE_COUNT = 5;
const MIN_SLICE_RATIO = 0.03;

export interface SpendingShare {
  amount: MinorUnits;
  /** Of the spending in all the shares. */
  ratio: number;
}

interface CategoryShare extends SpendingShare {
  categoryId: string | null;
}

interface SpendingShares {
  /** Largest first. */
  slices: CategoryShare[];
  /** The small categories, folded into one slice. */
  other: (SpendingShare & { categories: CategoryShare[] }) | null;
}

/** A category whose refunds exceed its spending has no share. */
export function getSpendingShares(
  sums: readonly CategorySum[],
  rates: ExchangeRates,
): SpendingShares {
  const amounts = [...groupBy(sums, ({ categoryId }) => categoryId)]
    .map(([categoryId, group]) => ({ categoryId, amount: sumInHomeCurrency(group, rates).total }))
    .filter(({ amount }) => amount > 0)
    .sort((left, right) => right.amount - left.amount);
  const total = sumBy(amounts, ({ amount }) => amount);
  const shares = amounts.map((share) => ({ ...share, ratio: share.amount / total }));

  const slices = shares
    .slice(0, MAX_SLICE_COUNT - 1)
    .filter(({ ratio }) => ratio >= MIN_SLICE_RATIO);
  const categories = shares.slice(slices.length);
  if (categories.length <= 1) return { slices: shares, other: null };
  const amount = sumBy(categories, (share) => share.amount);
  return { slices, other: { amount, ratio: amount / total, categories } };
}
