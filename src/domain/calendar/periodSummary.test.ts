import { buildDueItem, buildJanuary, buildPaidItem } from '@test/fixtures/schedule';
import { findBusiestDay, findBusiestWeek, findSelectedDay, sumDays } from './periodSummary';

const DAYS = buildJanuary([
  buildPaidItem('2027-01-04', 900_00),
  buildDueItem('2027-01-14', 300_00),
  buildDueItem('2027-01-20', 300_00),
  buildDueItem('2027-01-28', 500_00),
]);

describe('a month’s summary', () => {
  it('splits what is due into paid and outstanding', () => {
    expect(sumDays(DAYS)).toMatchObject({
      dueTotal: 2000_00,
      paidTotal: 900_00,
      outstandingTotal: 1100_00,
    });
  });

  it('picks the day with the most left to pay as the busiest', () => {
    expect(findBusiestDay(DAYS)?.date).toBe('2027-01-28');
  });

  it('finds the busiest week across a weekend', () => {
    expect(findBusiestWeek(DAYS)).toEqual({
      startDate: '2027-01-14',
      endDate: '2027-01-20',
      total: 600_00,
    });
  });

  it('has no busiest week when everything is paid', () => {
    expect(findBusiestWeek(buildJanuary([buildPaidItem('2027-01-04', 900_00)]))).toBeNull();
  });

  it.each([
    ['today in the current month', '2027-01-12', '2027-01-12'],
    ['the day with the most due, paid or not, in another month', '2027-02-12', '2027-01-04'],
  ])('opens on %s', (_title, today, expectedDate) => {
    expect(findSelectedDay(DAYS, null, today)?.date).toBe(expectedDate);
  });
});
