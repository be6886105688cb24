import type { IsoDate } from '@/domain/dates';
import { compareDueItems, type DueItem } from '@/domain/schedule';
import { isOutstanding, isOverdue } from './dueAmounts';

/** Returns the next payment of each of the `count` soonest targets. */
export function selectNextDueItems(
  items: readonly DueItem[],
  today: IsoDate,
  count: number,
): DueItem[] {
  const itemsByTargetId = new Map<string, DueItem>();
  for (const item of items) {
    if (item.date < today || !isOutstanding(item, 'full') || isOverdue(item)) continue;
    const earliestItem = itemsByTargetId.get(item.targetId);
    if (!earliestItem || item.date < earliestItem.date) itemsByTargetId.set(item.targetId, item);
  }
  return [...itemsByTargetId.values()].sort(compareDueItems).slice(0, count);
}
