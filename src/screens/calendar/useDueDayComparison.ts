import { useMemo } from 'react';
import {
  listDueDayOptions,
  previewDueDay,
  suggestDueDay,
  type DueDayOption,
  type DueDayOutcome,
} from '@/domain/calendar/dueDayOptions';
import type { CardRecord } from '@/domain/cards/card';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useSetting } from '@/hooks/useStores';
import { getDueDayContext } from '@/stores/calendar/dueDayContext';

export interface DueDayComparison {
  suggestedDueDay: number | null;
  options: DueDayOption[];
  before: DueDayOutcome;
  after: DueDayOutcome;
}

/** Compares the card's due day with `chosenDueDay`, or with the suggested day while that is `null`. */
export function useDueDayComparison(
  record: CardRecord,
  chosenDueDay: number | null,
): DueDayComparison {
  const sources = useScheduleSources();
  const amountMode = useSetting('calendarAmountMode');
  const currentDueDay = record.card.dueDay;
  const context = useMemo(
    () => getDueDayContext(sources, record, amountMode),
    [sources, record, amountMode],
  );
  const options = useMemo(() => listDueDayOptions(context), [context]);
  const suggestedDueDay = suggestDueDay(options, currentDueDay);
  const dueDay = chosenDueDay ?? suggestedDueDay ?? currentDueDay;
  const before = useMemo(() => previewDueDay(context, currentDueDay), [context, currentDueDay]);
  const after = useMemo(() => previewDueDay(context, dueDay), [context, dueDay]);
  return { suggestedDueDay, options, before, after };
}
