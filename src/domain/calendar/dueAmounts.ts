import { groupBy } from '../collections';
import { sumInHomeCurrency, type ExchangeRates, type HomeTotal } from '../exchangeRates';
import type { MinorUnits } from '../money';
import type { DueItem } from '../schedule';
import type { Settings } from '../settings';

export type AmountMode = Settings['calendarAmountMode'];

/** Returns true while the item still asks for a payment under `amountMode`. */
export function isOutstanding({ status }: DueItem, amountMode: AmountMode): boolean {
  if (status === 'min_paid') return amountMode === 'full';
  return status === 'unpaid' || status === 'overdue';
}

export function getOutstandingAmount(item: DueItem, amountMode: AmountMode): MinorUnits {
  if (!isOutstanding(item, amountMode)) return 0;
  return amountMode === 'minimum' ? item.remainingMinimum : item.remainingAmount;
}

/** A charge to a tracked card and a carried remainder both count in a card statement instead. */
function isCashItem(item: DueItem): boolean {
  return item.billedToCardId === null && item.status !== 'carried';
}

export function sumCashItems(
  items: readonly DueItem[],
  rates: ExchangeRates,
  getAmount: (item: DueItem) => MinorUnits,
): HomeTotal {
  const amounts = items
    .filter(isCashItem)
    .map((item) => ({ amount: getAmount(item), currency: item.currency }));
  return sumInHomeCurrency(amounts, rates);
}

/** Returns the largest scheduled total of one day, paid or not. */
export function getPeakDayTotal(items: readonly DueItem[], rates: ExchangeRates): MinorUnits {
  const dayTotals = [...groupBy(items, (item) => item.date).values()].map(
    (dayItems) => sumCashItems(dayItems, rates, (item) => item.scheduledAmount).total,
  );
  return Math.max(0, ...dayTotals);
}
