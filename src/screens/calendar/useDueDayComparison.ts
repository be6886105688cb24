import { useMemo } from 'react';
import type { CalendarDay } from '@/domain/calendar/calendarDays';
import {
  listDueDayOptions,
  previewDueDay,
  suggestDueDay,
  type DueDayOption,
} from '@/domain/calendar/dueDayOptions';
import type { CardRecord } from '@/domain/cards/card';
import type { MinorUnits } from '@/domain/money';
import { useScheduleSources } from '@/hooks/useSchedule';
import { useSetting } from '@/hooks/useStores';
import { getDueDayContext } from '@/stores/calendar/dueDayContext';

export interface DueDayComparison {
  dueDay: number;
  suggestedDueDay: number | null;
  options: DueDayOption[];
  daysBefore: CalendarDay[];
  daysAfter: CalendarDay[];
  /** Negative when the busiest week gets lighter. */
  busiestWeekChange: MinorUnits;
  /** Negative when the week of the card's own payment gets lighter. */
  cardWeekChange: MinorUnits;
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
  const daysBefore = useMemo(() => previewDueDay(context, currentDueDay), [context, currentDueDay]);
  const daysAfter = useMemo(() => previewDueDay(context, dueDay), [context, dueDay]);

  function getChange(total: 'busiestWeekTotal' | 'cardWeekTotal'): MinorUnits {
    return (options[dueDay - 1]?.[total] ?? 0) - (options[currentDueDay - 1]?.[total] ?? 0);
  }

  return {
    dueDay,
    suggestedDueDay,
    options,
    daysBefore,
    daysAfter,
    busiestWeekChange: getChange('busiestWeekTotal'),
    cardWeekChange: getChange('cardWeekTotal'),
  };
}
