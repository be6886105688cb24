import { findFirstCycle, getCycleDates } from './cycleDates';

describe('getCycleDates', () => {
  it.each([
    [
      'in the closing month when the due day is later',
      5,
      27,
      '2027-01',
      '2027-01-05',
      '2027-01-27',
    ],
    [
      'in the next month when the due day is earlier',
      20,
      12,
      '2027-01',
      '2027-01-20',
      '2027-02-12',
    ],
    ['in the next month when the days are equal', 12, 12, '2027-01', '2027-01-12', '2027-02-12'],
    ['on the last day of a short month', 5, 31, '2027-02', '2027-02-05', '2027-02-28'],
    ['on February 29 in a leap year', 5, 31, '2028-02', '2028-02-05', '2028-02-29'],
    ['a day after closing when both days clamp', 30, 31, '2027-02', '2027-02-27', '2027-02-28'],
  ])('is due %s', (_, statementDay, dueDay, cycleKey, closingDate, nominalDate) => {
    const terms = { statementDay, dueDay, shiftsToBusinessDay: true };

    expect(getCycleDates(terms, cycleKey, 'US')).toMatchObject({
      closingDate,
      dueDate: { nominalDate },
    });
  });

  it.each([
    [true, '2027-03-01'],
    [false, '2027-02-28'],
  ])(
    'with shiftsToBusinessDay %s, makes Sunday February 28 due on %s',
    (shiftsToBusinessDay, date) => {
      const terms = { statementDay: 5, dueDay: 31, shiftsToBusinessDay };

      expect(getCycleDates(terms, '2027-02', 'US').dueDate.date).toBe(date);
    },
  );
});

describe('findFirstCycle', () => {
  it.each([
    ['a due date later this month', 15, '2027-01-12', '2027-01-15'],
    ['a due date of today', 15, '2027-01-15', '2027-01-15'],
    ['next month after the due date has passed', 12, '2027-01-13', '2027-02-12'],
    ['a Saturday due date that has moved to Monday', 9, '2027-01-10', '2027-01-11'],
  ])('picks %s', (_, dueDay, today, dueDate) => {
    const terms = { statementDay: 20, dueDay, shiftsToBusinessDay: true };

    expect(findFirstCycle(terms, { today, region: 'US' }).dueDate.date).toBe(dueDate);
  });
});
