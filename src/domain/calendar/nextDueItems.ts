import type { IsoDate } from '@/domain/dates';
import type { DueItem } from '@/domain/schedule';
import { isOutstanding, isOverdue } from './dueAmounts';

/** Returns the next payment of the first `count` targets. `sortedItems` must be in date order. */
export function selectNextDueItems(
  sortedItems: readonly DueItem[],
  today: IsoDate,
  count: number,
): DueItem[] {
  const itemsByTargetId = new Map<string, DueItem>();
  for (const item of sortedItems) {
    if (itemsByTargetId.size === count) break;
    const isUpcoming = item.date >= today && isOutstanding(item, 'full') && !isOverdue(item);
    if (isUpcoming && !itemsByTargetId.has(item.targetId)) itemsByTargetId.set(item.targetId, item);
  }
  return [...itemsByTargetId.values()];
}
