import type { DateContext } from '@/domain/dateContext';
import { addMonths } from '@/domain/dates';
import type { CardRecord } from './card';
import { changeCardTerms } from './cardEdits';
import { summarizeCard } from './cardSummary';
import { findFirstCycle, getCycleDates, type CycleDates, type CycleTerms } from './cycleDates';

/** Returns the next closing and due dates that saving `terms` would give a new card, or `record`. */
export function previewCardDates(
  terms: CycleTerms,
  record: CardRecord | undefined,
  context: DateContext,
): Pick<CycleDates, 'closingDate' | 'dueDate'> {
  if (record) {
    const { openCycle, nextDueDate } = summarizeCard(
      changeCardTerms(record, terms, context),
      context,
    );
    return { closingDate: openCycle.closingDate, dueDate: nextDueDate };
  }
  const firstCycle = findFirstCycle(terms, context);
  let openCycle = firstCycle;
  while (openCycle.closingDate < context.today) {
    openCycle = getCycleDates(terms, addMonths(openCycle.cycleKey, 1), context.region);
  }
  return { closingDate: openCycle.closingDate, dueDate: firstCycle.dueDate };
}
