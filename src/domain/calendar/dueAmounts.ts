import { groupBy } from '@/domain/collections';
import { sumInHomeCurrency, type ExchangeRates, type HomeTotal } from '@/domain/exchangeRates';
import type { MinorUnits } from '@/domain/money';
import type { DueItem } from '@/domain/schedule';
import type { Settings } from '@/domain/settings';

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

export function isOverdue({ status, missedMinimum = 0 }: DueItem): boolean {
  return status === 'overdue' || missedMinimum > 0;
}

/** Returns the figure that stands beside the item: what it asks for, or else what was paid. */
export function getListedAmount(item: DueItem, amountMode: AmountMode): MinorUnits {
  if (isOutstanding(item, amountMode)) return getOutstandingAmount(item, amountMode);
  return isOverdue(item) ? (item.missedMinimum ?? 0) : item.paidAmount;
}

/** Returns true when the item can be settled for less than its remainder. */
export function hasSmallerMinimum({ remainingMinimum, remainingAmount }: DueItem): boolean {
  return remainingMinimum > 0 && remainingMinimum < remainingAmount;
}

/** Leaves out items that are billed to a tracked card, because its statement includes them. */
export function sumCashItems(
  items: readonly DueItem[],
  rates: ExchangeRates,
  getAmount: (item: DueItem) => MinorUnits,
): HomeTotal {
  const amounts = items
    .filter((item) => item.billedToCardId === null)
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
