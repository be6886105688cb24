import type { Region } from '@duemap/contracts';
import type { IsoDate } from '@/domain/dates';
import { LUNAR_HOLIDAY_IDS, type HolidayId } from './holidayIds';
import holidayTable from './holidays.generated.json';

// A JSON import widens each id to `string`; the generator writes only `HolidayId` values.
const HOLIDAYS = holidayTable as Record<Region, Record<IsoDate, HolidayId>>;

export interface Holiday {
  id: HolidayId;
  date: IsoDate;
}

export function findHoliday(date: IsoDate, region: Region): Holiday | null {
  const id = HOLIDAYS[region][date];
  return id ? { id, date } : null;
}

export function isProvisionalHoliday({ id, date }: Holiday, today: IsoDate): boolean {
  return date > today && LUNAR_HOLIDAY_IDS.some((lunarId) => lunarId === id);
}
