import { addDays, type DateRange } from '@/domain/dates';

/** The longest run of non-business days in the holiday table is nine. */
const MAX_SHIFT_DAYS = 10;

/** Widens `range` to every nominal date that can shift into it. */
export function getNominalRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -MAX_SHIFT_DAYS), endDate };
}
