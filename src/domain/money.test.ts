import { calculateInterest, getUtilization, roundAmount } from './money';

describe('money', () => {
  it.each([
    [2.5, 3],
    [-2.5, -3],
    [-0.4, 0],
  ])('rounds %d half away from zero', (value, expected) => {
    expect(roundAmount(value)).toBe(expected);
  });

  it('rounds an exact half cent of interest up', () => {
    expect(calculateInterest(6_000, 4.1, 12)).toBe(21);
  });

  it.each([
    [125_000, 500_000, 0.25],
    [125_000, 0, 0],
    [-100, 500_000, 0],
  ])('gives the utilization of %d on a limit of %d', (balance, limit, expected) => {
    expect(getUtilization(balance, limit)).toBe(expected);
  });
});
