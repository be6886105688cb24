// Writes the bundled bank holiday table from date-holidays, whose data is licensed CC BY-SA 4.0.
import { writeFileSync } from 'node:fs';
import { REGIONS, type Region } from '@duemap/contracts';
import Holidays, { type HolidaysTypes } from 'date-holidays';
import {
  addDays,
  compareDates,
  countDaysBetween,
  createDate,
  getWeekday,
  getYear,
  MILLISECONDS_PER_DAY,
  type IsoDate,
} from '@/domain/dates';
import {
  FIRST_HOLIDAY_YEAR,
  LAST_HOLIDAY_YEAR,
  type HolidayId,
} from '@/domain/dueDates/holidayIds';

type SourceHoliday = HolidaysTypes.Holiday;
type TableEntry = [IsoDate, HolidayId];

const OUTPUT_PATH = 'src/domain/dueDates/holidays.generated.json';
const SUNDAY = 0;
const FRIDAY = 5;
const LONG_RAMADAN_DAY_COUNT = 30;
const RAMADAN_START_NAME = 'First day of Ramadan';

/** Keyed by the source's English name. `null` marks a day on which banks are open. */
const HOLIDAY_IDS: Record<string, HolidayId | null> = {
  'All Saints’ Day': 'allSaintsDay',
  'Armistice Day': 'armisticeDay',
  'Ascension Day': 'ascensionDay',
  Assumption: 'assumption',
  'Bastille Day': 'bastilleDay',
  'Birthday of Muhammad (Mawlid)': 'prophetsBirthday',
  'Boxing Day': 'boxingDay',
  'Christmas Day': 'christmasDay',
  'Columbus Day': 'columbusDay',
  'Commemoration of Atatürk, Youth and Sports Day': 'youthDay',
  'Democracy and National Unity Day': 'democracyDay',
  'Día de la Constitución Española': 'constitutionDay',
  'Early May bank holiday': 'earlyMayBankHoliday',
  'Easter Monday': 'easterMonday',
  'End of Ramadan (Eid al-Fitr)': 'eidAlFitr',
  Epiphany: 'epiphany',
  'Feast of the Sacrifice (Eid al-Adha)': 'eidAlAdha',
  'Fiesta Nacional de España': 'nationalDay',
  [RAMADAN_START_NAME]: null,
  'Good Friday': 'goodFriday',
  'Immaculate Conception': 'immaculateConception',
  'Independence Day': 'independenceDay',
  'Islamic New Year': 'islamicNewYear',
  Juneteenth: 'juneteenth',
  'Labour and Solidarity Day': 'mayDay',
  'Labour Day': 'mayDay',
  'Laylat al-Miʿraj': null,
  'Martin Luther King Jr. Day': 'martinLutherKingDay',
  'Memorial Day': 'memorialDay',
  'National Day': 'nationalDay',
  'National Holiday': 'germanUnityDay',
  'National Sovereignty and Children’s Day': 'childrensDay',
  'New Year’s Day': 'newYearsDay',
  'Republic Day': 'republicDay',
  'Spring bank holiday': 'springBankHoliday',
  'Summer bank holiday': 'summerBankHoliday',
  'Thanksgiving Day': 'thanksgivingDay',
  'Veterans Day': 'veteransDay',
  'Victory Day': 'victoryDay',
  'Washington’s Birthday': 'washingtonsBirthday',
  'Whit Monday': 'whitMonday',
};

/** The days that UAE decrees gave to the private sector in place of a statutory day, or beside one. */
const UAE_DECREES: { date: IsoDate; holidayId: HolidayId; replacedDate?: IsoDate }[] = [
  { date: '2024-04-08', holidayId: 'eidAlFitr' },
  { date: '2025-06-27', holidayId: 'islamicNewYear', replacedDate: '2025-06-26' },
  { date: '2025-09-05', holidayId: 'prophetsBirthday', replacedDate: '2025-09-04' },
  { date: '2025-12-01', holidayId: 'nationalDay', replacedDate: '2025-12-03' },
  { date: '2026-06-15', holidayId: 'islamicNewYear', replacedDate: '2026-06-16' },
  { date: '2026-08-28', holidayId: 'prophetsBirthday', replacedDate: '2026-08-25' },
];

function getHolidayId(holiday: SourceHoliday, region: Region): HolidayId | null {
  const name = holiday.name.replace(' (substitute day)', '');
  const holidayId = HOLIDAY_IDS[name];
  if (holidayId === undefined) throw new Error(`HOLIDAY_IDS has no entry for "${name}".`);
  return region === 'US' && holidayId === 'mayDay' ? 'laborDay' : holidayId;
}

/** `start` of a lunar holiday is the previous evening, whereas `date` is its first full day. */
function getFirstDate(holiday: SourceHoliday): IsoDate {
  return holiday.date.slice(0, 10);
}

function listFullDays(holiday: SourceHoliday): IsoDate[] {
  const duration = (holiday.end.getTime() - holiday.start.getTime()) / MILLISECONDS_PER_DAY;
  return Array.from({ length: Math.floor(duration) }, (_, index) =>
    addDays(getFirstDate(holiday), index),
  );
}

function isBankHoliday(holiday: SourceHoliday, region: Region): boolean {
  if (holiday.type !== 'public') return false;
  if (!holiday.substitute) return true;
  // The Federal Reserve stays open on the Friday before a Saturday holiday.
  if (region === 'US') return getWeekday(getFirstDate(holiday)) !== FRIDAY;
  // In Spain each autonomous community decides on substitute days.
  return region !== 'ES';
}

/** Returns the days of UAE Cabinet Resolution 27 of 2024 that the source omits. */
function listAdditionalUaeEntries(holidays: SourceHoliday[]): TableEntry[] {
  const ramadanStartDates = holidays
    .filter((holiday) => holiday.name === RAMADAN_START_NAME)
    .map(getFirstDate);
  return holidays.flatMap((holiday): TableEntry[] => {
    const date = getFirstDate(holiday);
    switch (getHolidayId(holiday, 'AE')) {
      case 'nationalDay':
        return [[createDate(getYear(date), 12, 3), 'nationalDay']];
      case 'eidAlAdha':
        return [[addDays(date, -1), 'arafatDay']];
      case 'eidAlFitr': {
        const followsLongRamadan = ramadanStartDates.some(
          (startDate) => countDaysBetween(startDate, date) === LONG_RAMADAN_DAY_COUNT,
        );
        return followsLongRamadan ? [[addDays(date, -1), 'eidAlFitr']] : [];
      }
      default:
        return [];
    }
  });
}

function applyUaeDecrees(entries: TableEntry[]): TableEntry[] {
  return [
    ...entries.filter(([date]) => UAE_DECREES.every(({ replacedDate }) => replacedDate !== date)),
    ...UAE_DECREES.map(({ date, holidayId }): TableEntry => [date, holidayId]),
  ];
}

/** The Federal Reserve closes on the Monday after every Sunday holiday. The source omits some. */
function listObservedMondays(entries: TableEntry[]): TableEntry[] {
  return entries
    .filter(([date]) => getWeekday(date) === SUNDAY)
    .map(([date, holidayId]) => [addDays(date, 1), holidayId]);
}

function listSourceHolidays(region: Region): SourceHoliday[] {
  const source = region === 'GB' ? new Holidays('GB', 'ENG') : new Holidays(region);
  // UTC has no daylight saving time, so every full day lasts 24 hours.
  source.setTimezone('UTC');
  const yearCount = LAST_HOLIDAY_YEAR - FIRST_HOLIDAY_YEAR + 1;
  return Array.from({ length: yearCount }, (_, index) => FIRST_HOLIDAY_YEAR + index)
    .flatMap((year) => source.getHolidays(year, 'en'))
    .filter((holiday) => isBankHoliday(holiday, region));
}

function buildRegionTable(region: Region): Record<IsoDate, HolidayId> {
  const holidays = listSourceHolidays(region);
  let entries = holidays.flatMap((holiday) => {
    const holidayId = getHolidayId(holiday, region);
    return holidayId ? listFullDays(holiday).map((date): TableEntry => [date, holidayId]) : [];
  });
  if (region === 'US') entries = [...entries, ...listObservedMondays(entries)];
  if (region === 'AE')
    entries = applyUaeDecrees([...entries, ...listAdditionalUaeEntries(holidays)]);
  return Object.fromEntries(entries.sort(([left], [right]) => compareDates(left, right)));
}

const table = Object.fromEntries(REGIONS.map((region) => [region, buildRegionTable(region)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
