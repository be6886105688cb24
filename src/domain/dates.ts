import type { IsoDate } from '@duemap/contracts';

export type { IsoDate };

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const EPOCH_WEEKDAY = 4;
const SHORTEST_MONTH_DAYS = 28;

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

export function createDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getYear(date: IsoDate | YearMonth): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January to 12 for December. */
function getMonth(date: IsoDate | YearMonth): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getYearMonth(date: IsoDate): YearMonth {
  return date.slice(0, 7);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: IsoDate): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDayOfMonth(date)) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): IsoDate {
  const instant = new Date(epochDay * MILLISECONDS_PER_DAY);
  return createDate(instant.getUTCFullYear(), instant.getUTCMonth() + 1, instant.getUTCDate());
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): IsoDate {
  return createDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns the instant at which the device's clock shows `hour`:00 on `date`. */
export function toLocalInstant(date: IsoDate, hour: number): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDayOfMonth(date), hour);
}

export function isValidDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && fromEpochDay(toEpochDay(text)) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return (((toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the latest date on or before `date` whose weekday is `firstWeekday`. */
export function getWeekStart(date: IsoDate, firstWeekday: number): IsoDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

function toMonthIndex(yearMonth: YearMonth): number {
  return getYear(yearMonth) * MONTHS_PER_YEAR + getMonth(yearMonth) - 1;
}

export function addMonths(yearMonth: YearMonth, monthCount: number): YearMonth {
  const monthIndex = toMonthIndex(yearMonth) + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return `${year}-${padTwoDigits((monthIndex % MONTHS_PER_YEAR) + 1)}`;
}

export function countMonthsBetween(startMonth: YearMonth, endMonth: YearMonth): number {
  return toMonthIndex(endMonth) - toMonthIndex(startMonth);
}

export function countDaysInMonth(yearMonth: YearMonth): number {
  return new Date(Date.UTC(getYear(yearMonth), getMonth(yearMonth), 0)).getUTCDate();
}

/** Returns `day` of the month, or the month's last day when the month is shorter. */
export function getClampedDate(yearMonth: YearMonth, day: number): IsoDate {
  const clampedDay = day <= SHORTEST_MONTH_DAYS ? day : Math.min(day, countDaysInMonth(yearMonth));
  return `${yearMonth}-${padTwoDigits(clampedDay)}`;
}

export function getMonthRange(yearMonth: YearMonth): DateRange {
  return { startDate: `${yearMonth}-01`, endDate: getClampedDate(yearMonth, 31) };
}

export function isDateInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const startDay = toEpochDay(startDate);
  const length = toEpochDay(endDate) - startDay + 1;
  return Array.from({ length }, (_, index) => fromEpochDay(startDay + index));
}

export function listMonths(startMonth: YearMonth, monthCount: number): YearMonth[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(startMonth, index));
}

/** Orders ISO dates, or months, from earliest to latest. */
export function compareDates(left: IsoDate, right: IsoDate): number {
  return Number(left > right) - Number(left < right);
}
