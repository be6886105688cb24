import { normalizeDigits } from '@/domain/amountInput';
import { addDays, createDate, getYear, isValidDate, type IsoDate } from '@/domain/dates';
import type { DateOrder } from '@/domain/regions';
import { findMonth } from './monthNames';
import { countMatches, findBest } from './ranking';
import { DATE_ORDERS } from './statement';

const MAX_CELL_LENGTH = 48;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_SUFFIX = /(?:[\s,T-]+|\sat\s)\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?[\w\s:+.صم-]{0,12}$/;
const WEEKDAY_AFFIX = /^[^\d\s]{2,10} | [^\d\s]{2,10}$/;
const NUMERIC_DATE = /^(\d{1,4})(?: ?[./-] ?| )(\d{1,2})(?: ?[./'-] ?| )(\d{1,4})\.?$/;
const COMPACT_DATE = /^(\d{8})(?:\d{4}|\d{6})?(?:\.\d+)?(?: ?\[.*\])?$/;
const SIX_DIGIT_DATE = /^(\d\d)(\d\d)(\d\d)$/;
const SPREADSHEET_SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SHORT_NUMBER = /^\d{5,6}(?:[.,]\d+)?$/;

function buildDate(yearText: string, month: string | number, day: string): IsoDate | null {
  let year = Number(yearText);
  if (yearText.length <= 2) year += year < MIN_YEAR % 100 ? 2000 : 1900;
  const date = createDate(year, Number(month), Number(day));
  return year >= MIN_YEAR && year <= MAX_YEAR && isValidDate(date) ? date : null;
}

function buildOrderedDate(parts: readonly string[], order: DateOrder): IsoDate | null {
  const [first = '', second = '', third = ''] = parts;
  if (first.length === 4) return buildDate(first, second, third);
  if (order === 'YMD') return buildDate(first, second, third);
  return order === 'DMY' ? buildDate(third, second, first) : buildDate(third, first, second);
}

function parseCompactDate(digits: string, order: DateOrder): IsoDate | null {
  return (
    buildDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)) ??
    buildOrderedDate([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)], order)
  );
}

function parseNamedMonthDate(text: string): IsoDate | null {
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || otherNumbers.length > 0) return null;
  const month = findMonth(text);
  if (month === undefined) return null;
  return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** Returns the calendar date as written; a time and its zone are ignored. */
export function parseDateCell(cell: string, order: DateOrder): IsoDate | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const text = normalizeDigits(cell).replace(TIME_SUFFIX, '');
  const numericMatch =
    NUMERIC_DATE.exec(text.replace(WEEKDAY_AFFIX, '')) ?? SIX_DIGIT_DATE.exec(text);
  if (numericMatch) return buildOrderedDate(numericMatch.slice(1), order);
  const compactDigits = COMPACT_DATE.exec(text)?.[1];
  if (compactDigits) return parseCompactDate(compactDigits, order);
  if (SPREADSHEET_SERIAL.test(text)) return addDays(SPREADSHEET_EPOCH, Number.parseInt(text, 10));
  return parseNamedMonthDate(text);
}

export function isDateInAnyOrder(cell: string): boolean {
  return DATE_ORDERS.some((order) => parseDateCell(cell, order) !== null);
}

/** Leaves out serial numbers and six-digit dates, which only a header can tell from amounts. */
export function isDateCell(cell: string): boolean {
  return !SHORT_NUMBER.test(cell) && isDateInAnyOrder(cell);
}

function countYears(dates: readonly (IsoDate | null)[]): number {
  return new Set(dates.flatMap((date) => (date ? [getYear(date)] : []))).size;
}

interface DateOrderGuess {
  dateOrder: DateOrder;
  /** The column reads equally well, and differently, with day and month swapped. */
  isAmbiguous: boolean;
}

/** Picks the order under which most of a column's `cells` are dates. */
export function guessDateOrder(cells: readonly string[], fallbackOrder: DateOrder): DateOrderGuess {
  const distinctCells = [...new Set(cells)];
  const parseAll = (order: DateOrder): (IsoDate | null)[] =>
    distinctCells.map((cell) => parseDateCell(cell, order));
  const dates = { DMY: parseAll('DMY'), MDY: parseAll('MDY'), YMD: parseAll('YMD') };
  const countDates = (order: DateOrder): number => countMatches(dates[order], Boolean);

  const preferredOrder = findConventionalOrder(distinctCells) ?? fallbackOrder;
  const dateOrder = findBest([preferredOrder, 'DMY', 'MDY'] as const, countDates) ?? preferredOrder;
  // With two-digit years `27-01-15` is valid either way, but only one reading stays within a year.
  const isYearFirst =
    countDates('YMD') >= countDates(dateOrder) &&
    countYears(dates.YMD) <= 2 &&
    countYears(dates[dateOrder]) > 2;
  return {
    dateOrder: isYearFirst ? 'YMD' : dateOrder,
    isAmbiguous:
      countDates('DMY') === countDates('MDY') &&
      dates.DMY.some((date, index) => date !== dates.MDY[index]),
  };
}

/** No region writes the month first with points between the numbers. */
export function findConventionalOrder(cells: readonly string[]): DateOrder | undefined {
  // A pending row at the top can have a word in place of its date.
  const cell = cells.find(isDateInAnyOrder) ?? '';
  if (/^\d{4}/.test(cell)) return 'YMD';
  return /^\d{1,2}\.\d{1,2}\./.test(cell) ? 'DMY' : undefined;
}
