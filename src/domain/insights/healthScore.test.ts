import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { buildHealthReport } from './healthReport';
import { calculateHealthScore } from './healthScore';
import { getOnTimeRange } from './paymentOutcomes';

const NO_DATA = { utilization: null, onTimeRatio: null, savingsRate: null, overdueCount: null };

describe('calculateHealthScore', () => {
  it.each([
    [{ utilization: 0, onTimeRatio: 1, savingsRate: 0.2, overdueCount: 0 }, 100],
    [{ utilization: 0.3, onTimeRatio: 0.5, savingsRate: 0.1, overdueCount: 2 }, 46],
    [{ utilization: 1.4, onTimeRatio: 1, savingsRate: -3, overdueCount: 0 }, 50],
    [{ ...NO_DATA, savingsRate: 0.9 }, 100],
    [{ ...NO_DATA, utilization: 0.25, overdueCount: 0 }, 85],
    [NO_DATA, null],
  ])('scores %j as %s', (input, expected) => {
    expect(calculateHealthScore(input).score).toBe(expected);
  });

  it('gives a factor without data no points', () => {
    const { factors } = calculateHealthScore({ ...NO_DATA, utilization: 0.25 });

    expect(factors.map(({ points }) => points)).toEqual([22.5, null, null, null]);
  });

  it('shows four factors that add up to the score', () => {
    const ratio = fc.double({ min: 0, max: 1, noNaN: true });
    const input = fc.record({
      utilization: ratio,
      onTimeRatio: ratio,
      savingsRate: ratio,
      overdueCount: fc.nat(1),
    });
    fc.assert(
      fc.property(input, (values) => {
        const { score, factors } = calculateHealthScore(values);
        expect(factors.reduce((sum, { points }) => sum + points, 0)).toBe(score);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('buildHealthReport', () => {
  const FACTS = {
    cardTotals: { balance: 0, creditLimit: 1000_00 },
    outcomes: [{ dueDate: '2027-01-05', isOnTime: true }],
    cashFlow: { income: 1000_00, expense: 800_00, savingsRate: 0.2 },
    overdueCount: 0,
  };

  it('has no advice for a full score', () => {
    expect(buildHealthReport(FACTS).advice).toEqual([]);
  });

  it('orders its advice by the points to gain', () => {
    const { advice } = buildHealthReport({
      ...FACTS,
      cardTotals: { balance: 500_00, creditLimit: 1000_00 },
      cashFlow: { income: 1000_00, expense: 900_00, savingsRate: 0.1 },
      overdueCount: 1,
    });

    expect(advice).toEqual([
      { kind: 'clearOverdue', count: 1, gain: 20 },
      { kind: 'saveMore', amount: 100_00, gain: 10 },
      { kind: 'lowerUtilization', amount: 200_01, gain: 6 },
    ]);
  });
});

it('counts payments over the six months that end today', () => {
  expect(getOnTimeRange('2027-08-31')).toEqual({ startDate: '2027-03-01', endDate: '2027-08-31' });
});
