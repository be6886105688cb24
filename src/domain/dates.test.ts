import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getClampedDate,
  getWeekday,
  getWeekStart,
  isValidDate,
} from './dates';

describe('dates', () => {
  it.each([
    ['2027-02', 31, '2027-02-28'],
    ['2028-02', 31, '2028-02-29'],
    ['2027-04', 31, '2027-04-30'],
    ['2027-01', 5, '2027-01-05'],
  ])('clamps, in %s, day %d', (yearMonth, day, expected) => {
    expect(getClampedDate(yearMonth, day)).toBe(expected);
  });

  it.each([
    ['2027-01', -1, '2026-12'],
    ['2027-11', 14, '2029-01'],
  ])('moves %s by %d months', (yearMonth, monthCount, expected) => {
    expect(addMonths(yearMonth, monthCount)).toBe(expected);
  });

  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it.each([
    [0, '2027-01-10'],
    [1, '2027-01-04'],
  ])('starts the week on weekday %d', (firstWeekday, expected) => {
    expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
  });

  it.each(['2027-02-29', '2027-13-01', '2027-1-1', ''])('rejects the date "%s"', (text) => {
    expect(isValidDate(text)).toBe(false);
  });

  it('counts the days that addDays added', () => {
    fc.assert(
      fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
        expect(countDaysBetween('2027-03-14', addDays('2027-03-14', dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
