import { addDays, type DateRange } from '@/domain/dates';
import { MAX_SHIFT_DAYS } from './dueDate';

/** Widens `range` to every nominal date that can shift into it. */
export function getNominalRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -MAX_SHIFT_DAYS), endDate };
}
