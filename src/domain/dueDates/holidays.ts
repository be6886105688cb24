import type { Region } from '@duemap/contracts';
import type { IsoDate } from '../dates';
import { LUNAR_HOLIDAY_IDS, type HolidayId } from './holidayIds';
import holidayTable from './holidays.generated.json';

// A JSON import widens each id to `string`; the generator writes only `HolidayId` values.
const HOLIDAYS = holidayTable as Record<Region, Record<IsoDate, HolidayId>>;

export function findHoliday(date: IsoDate, region: Region): HolidayId | null {
  return HOLIDAYS[region][date] ?? null;
}

export function isProvisionalHoliday(holidayId: HolidayId, date: IsoDate, today: IsoDate): boolean {
  return date > today && LUNAR_HOLIDAY_IDS.some((lunarId) => lunarId === holidayId);
}
