import type { Region } from '@duemap/contracts';
import { addDays, listDates } from '@/domain/dates';
import type { DueDate } from '@/domain/schedule';
import { isWeekend } from './dueDate';
import { findHoliday, type Holiday } from './holidays';

export interface ShiftReason {
  startsOnWeekend: boolean;
  /** The first holiday that closes a weekday between the nominal and the shifted date. */
  holiday: Holiday | null;
}

/** Returns `null` for a due date that did not shift. */
export function getShiftReason({ nominalDate, date }: DueDate, region: Region): ShiftReason | null {
  if (nominalDate === date) return null;
  const closedWeekday = listDates({ startDate: nominalDate, endDate: addDays(date, -1) }).find(
    (skippedDate) => !isWeekend(skippedDate),
  );
  return {
    startsOnWeekend: isWeekend(nominalDate),
    holiday: closedWeekday ? findHoliday(closedWeekday, region) : null,
  };
}
