import type { AmountMode } from '@/domain/calendar/dueAmounts';
import { getPreviewRange, type DueDayContext } from '@/domain/calendar/dueDayOptions';
import type { CardRecord } from '@/domain/cards/card';
import { collectSchedule, getOutlookPeak } from '@/stores/schedule/schedule';
import type { ScheduleSources } from '@/stores/schedule/scheduleSources';

export function getDueDayContext(
  sources: ScheduleSources,
  record: CardRecord,
  amountMode: AmountMode,
): DueDayContext {
  const { today, region, rates } = sources;
  const range = getPreviewRange(record);
  const otherItems = collectSchedule(sources, range).dueItems.filter(
    ({ targetId }) => targetId !== record.card.id,
  );
  const peakDayTotal = getOutlookPeak(sources);
  return { record, otherItems, range, today, region, rates, amountMode, peakDayTotal };
}
