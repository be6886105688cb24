import type { Region } from '@duemap/contracts';
import type { DateContext } from '@/domain/dateContext';
import {
  addDays,
  addMonths,
  getClampedDate,
  getYearMonth,
  type IsoDate,
  type YearMonth,
} from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import type { DueDate } from '@/domain/schedule';
import type { CardTerms, Statement } from './card';

export type CycleTerms = Pick<CardTerms, 'statementDay' | 'dueDay' | 'shiftsToBusinessDay'>;

export interface CycleDates {
  /** The closing month. */
  cycleKey: YearMonth;
  closingDate: IsoDate;
  dueDate: DueDate;
}

/** A statement is due in the month after it closes at the latest, and a shift can add another. */
export const MAX_DUE_MONTH_OFFSET = 2;

export function getCycleDates(terms: CycleTerms, cycleKey: YearMonth, region: Region): CycleDates {
  const dueMonth = terms.dueDay > terms.statementDay ? cycleKey : addMonths(cycleKey, 1);
  const nominalDueDate = getClampedDate(dueMonth, terms.dueDay);
  const statementDate = getClampedDate(cycleKey, terms.statementDay);
  return {
    cycleKey,
    closingDate: statementDate === nominalDueDate ? addDays(statementDate, -1) : statementDate,
    dueDate: shiftDueDate(nominalDueDate, region, terms.shiftsToBusinessDay),
  };
}

/** Returns the first cycle that is due on or after `today`, and that follows `lastStatement`. */
export function findFirstCycle(
  terms: CycleTerms,
  { today, region }: DateContext,
  lastStatement?: Statement,
): CycleDates {
  const earliestKey = lastStatement
    ? addMonths(lastStatement.cycleKey, 1)
    : addMonths(getYearMonth(today), -MAX_DUE_MONTH_OFFSET);
  const lastDueDate = lastStatement?.nominalDueDate ?? '';
  let cycle = getCycleDates(terms, earliestKey, region);
  while (cycle.dueDate.date < today || cycle.dueDate.nominalDate <= lastDueDate) {
    cycle = getCycleDates(terms, addMonths(cycle.cycleKey, 1), region);
  }
  return cycle;
}
