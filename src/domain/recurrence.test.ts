import { getOccurrenceDate, listOccurrenceDates } from './recurrence';

const FIRST_QUARTER = { startDate: '2027-01-01', endDate: '2027-03-31' };

describe('recurrence', () => {
  it('returns to the anchor day after a short month', () => {
    const recurrence = { startDate: '2027-01-31', everyMonths: 1, anchorDay: 31 };

    expect(listOccurrenceDates(recurrence, FIRST_QUARTER)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it('returns a yearly February 29 in the next leap year', () => {
    const recurrence = { startDate: '2028-02-29', everyMonths: 12, anchorDay: 29 };

    expect([1, 4].map((index) => getOccurrenceDate(recurrence, index))).toEqual([
      '2029-02-28',
      '2032-02-29',
    ]);
  });

  it('lists nothing before the start date', () => {
    const recurrence = { startDate: '2027-03-17', everyDays: 14 };

    expect(listOccurrenceDates(recurrence, FIRST_QUARTER)).toEqual(['2027-03-17', '2027-03-31']);
  });
});
