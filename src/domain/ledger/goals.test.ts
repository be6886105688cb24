import { getGoalProgress } from './goals';

const TODAY = '2027-01-12';

describe('getGoalProgress', () => {
  it.each([
    ['2027-07-12', 100_00],
    ['2027-07-01', 100_00],
    ['2027-07-13', 85_72],
    ['2027-01-12', 600_00],
  ])('spreads the remainder until %s as %i a month', (dueDate, monthlyAmount) => {
    const progress = getGoalProgress({ target: 1000_00, saved: 400_00, dueDate }, TODAY);

    expect(progress).toMatchObject({ status: 'scheduled', monthlyAmount });
  });

  it.each([
    [290_00, 0.29],
    [999_99, 0.99],
  ])('rounds the progress of %i down to %d', (saved, ratio) => {
    expect(getGoalProgress({ target: 1000_00, saved, dueDate: null }, TODAY).ratio).toBe(ratio);
  });

  it.each([
    [400_00, null, 'undated', 600_00],
    [400_00, '2027-01-11', 'late', 600_00],
    [1000_00, '2027-01-11', 'reached', 0],
    [1200_00, null, 'reached', 0],
  ])('with %i saved and the date %s is %s', (saved, dueDate, status, remaining) => {
    expect(getGoalProgress({ target: 1000_00, saved, dueDate }, TODAY)).toMatchObject({
      status,
      remaining,
    });
  });
});
