import { REGIONS, type Region } from '@duemap/contracts';
import { countDaysBetween, listDates } from '@/domain/dates';
import { getDueDate, isBusinessDay, isWeekend, MAX_SHIFT_DAYS, shiftDueDate } from './dueDate';
import { isProvisionalHoliday } from './holidays';
import { getShiftReason } from './shiftReason';

function listClosedWeekdays(region: Region, year: number) {
  return listDates({ startDate: `${year}-01-01`, endDate: `${year}-12-31` })
    .filter((date) => !isWeekend(date) && !isBusinessDay(date, region))
    .map((date) => date.slice(5))
    .join(' ');
}

describe('getDueDate', () => {
  it.each([
    ['keeps a business day', 'US', '2027-01', 15, '2027-01-15', '2027-01-15'],
    ['clamps day 31 in a leap year', 'US', '2028-02', 31, '2028-02-29', '2028-02-29'],
    ['moves a Saturday to Monday', 'US', '2026-02', 31, '2026-02-28', '2026-03-02'],
    ['skips a weekend and the holiday after it', 'US', '2027-01', 16, '2027-01-16', '2027-01-19'],
    ['keeps the Friday before a Saturday holiday', 'US', '2026-07', 3, '2026-07-03', '2026-07-03'],
    ['skips the Monday after a Sunday holiday', 'US', '2029-11', 11, '2029-11-11', '2029-11-13'],
    ['skips both substitute days of Christmas', 'GB', '2027-12', 25, '2027-12-25', '2027-12-29'],
    ['keeps a half day', 'DE', '2026-12', 24, '2026-12-24', '2026-12-24'],
    ['keeps the eve of Eid', 'TR', '2026-05', 26, '2026-05-26', '2026-05-26'],
    ['skips every day of Eid', 'TR', '2026-05', 27, '2026-05-27', '2026-06-01'],
    ['keeps December 25', 'AE', '2026-12', 25, '2026-12-25', '2026-12-25'],
    ['shifts only for weekends after 2036', 'US', '2037-12', 25, '2037-12-25', '2037-12-25'],
  ] as const)('%s (%s)', (_title, region, yearMonth, dueDay, nominalDate, date) => {
    expect(getDueDate({ yearMonth, dueDay, region })).toEqual({ nominalDate, date });
  });
});

describe('shiftDueDate', () => {
  it('leaves a Saturday in place for an item that does not shift', () => {
    expect(shiftDueDate('2027-01-16', 'US', false).date).toBe('2027-01-16');
  });

  it.each(REGIONS)('never shifts by more than MAX_SHIFT_DAYS in %s', (region) => {
    const shifts = listDates({ startDate: '2024-01-01', endDate: '2036-12-31' }).map((date) =>
      countDaysBetween(date, shiftDueDate(date, region, true).date),
    );

    expect(Math.max(...shifts)).toBeLessThanOrEqual(MAX_SHIFT_DAYS);
  });
});

describe('bank holidays', () => {
  it.each([
    ['US', 2027, '01-01 01-18 02-15 05-31 07-05 09-06 10-11 11-11 11-25'],
    ['GB', 2027, '01-01 03-26 03-29 05-03 05-31 08-30 12-27 12-28'],
    ['DE', 2025, '01-01 04-18 04-21 05-01 05-29 06-09 10-03 12-25 12-26'],
    ['FR', 2026, '01-01 04-06 05-01 05-08 05-14 05-25 07-14 11-11 12-25'],
    ['ES', 2026, '01-01 01-06 04-03 05-01 10-12 12-08 12-25'],
    ['TR', 2025, '01-01 03-31 04-01 04-23 05-01 05-19 06-06 06-09 07-15 10-29'],
    ['AE', 2026, '01-01 03-19 03-20 05-26 05-27 05-28 05-29 06-15 08-28 12-02 12-03'],
  ] as const)('closes the expected weekdays in %s in %i', (region, year, expectedDates) => {
    expect(listClosedWeekdays(region, year)).toBe(expectedDates);
  });

  it.each([
    ['a future lunar holiday', 'eidAlFitr', '2027-03-09', true],
    ['a past lunar holiday', 'eidAlFitr', '2026-03-20', false],
    ['a future fixed holiday', 'republicDay', '2027-10-29', false],
  ] as const)('decides whether %s is provisional', (_title, id, date, isProvisional) => {
    expect(isProvisionalHoliday({ id, date }, '2027-01-12')).toBe(isProvisional);
  });
});

describe('getShiftReason', () => {
  const holiday = { id: 'martinLutherKingDay', date: '2027-01-18' };

  it.each([
    ['2027-01-15', null],
    ['2027-01-09', { startsOnWeekend: true, holiday: null }],
    ['2027-01-18', { startsOnWeekend: false, holiday }],
    ['2027-01-16', { startsOnWeekend: true, holiday }],
  ])('explains the nominal date %s', (nominalDate, expectedReason) => {
    expect(getShiftReason(shiftDueDate(nominalDate, 'US', true), 'US')).toEqual(expectedReason);
  });
});
