import { useStore } from 'zustand';
import { getItemColor } from '@/constants/theme';
import { isOverdue } from '@/domain/calendar/dueAmounts';
import type { DueItem } from '@/domain/schedule';
import { useStores } from '@/hooks/useStores';
import { KIND_APPEARANCES, OVERDUE_APPEARANCE, type IconAppearance } from './kindAppearance';

/** Returns the icon of the item's kind, in a card's own color, or the alert of an overdue item. */
export function useDueItemAppearance(item: DueItem): IconAppearance {
  const colorIndex = useStore(
    useStores().cards,
    ({ records }) => records.find(({ card }) => card.id === item.targetId)?.card.colorIndex,
  );
  if (isOverdue(item)) return OVERDUE_APPEARANCE;
  const appearance = KIND_APPEARANCES[item.kind];
  return colorIndex === undefined
    ? appearance
    : { ...appearance, iconColor: getItemColor(colorIndex) };
}
