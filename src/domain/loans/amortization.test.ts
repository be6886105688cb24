import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { sumBy } from '@/domain/money';
import { buildAmortizationSchedule, calculateLevelPayment, LOAN_FREQUENCIES } from './amortization';

function buildMonthlySchedule(balance: number, annualRatePercent: number, paymentAmount: number) {
  return buildAmortizationSchedule({
    balance,
    annualRatePercent,
    paymentAmount,
    frequency: 'monthly',
  });
}

describe('the examples published with numpy-financial', () => {
  it('repays 8,000 at 7% with 65 payments of 150', () => {
    expect(buildMonthlySchedule(8000_00, 7, 150_00).rows).toHaveLength(65);
  });

  // The published table carries unrounded balances, where a lender rounds every period.
  it('charges the published interest on 2,500 at 8.24% over a year, to within a cent', () => {
    const published = [
      17_17, 15_79, 14_40, 13_01, 11_60, 10_18, 8_76, 7_32, 5_88, 4_42, 2_96, 1_49,
    ];

    const { rows } = buildMonthlySchedule(2500_00, 8.24, 217_75);

    const differences = published.map((interest, index) =>
      Math.abs(rows[index]!.interest - interest),
    );
    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });

  it('computes 1,854.02 a month for 200,000 at 7.5% over 15 years', () => {
    const terms = { annualRatePercent: 7.5, frequency: 'monthly' } as const;

    expect(calculateLevelPayment(200_000_00, terms, 180)).toBe(1854_02);
  });

  it('ends that loan in 180 payments although its payment is rounded down', () => {
    expect(buildMonthlySchedule(200_000_00, 7.5, 1854_02).rows).toHaveLength(180);
  });
});

it.each([
  ['weekly', 10_00],
  ['biweekly', 20_00],
  ['monthly', 43_33],
] as const)('charges one %s period of interest', (frequency, interest) => {
  const input = { balance: 5200_00, annualRatePercent: 10, paymentAmount: 100_00, frequency };

  expect(buildAmortizationSchedule(input).rows[0]).toEqual({
    paymentAmount: 100_00,
    interest,
    principal: 100_00 - interest,
    balance: 5100_00 + interest,
  });
});

it.each([
  [100_01, 25_00, [25_00, 25_00, 25_00, 25_01]],
  [99_99, 25_00, [25_00, 25_00, 25_00, 24_99]],
  [101_00, 25_00, [25_00, 25_00, 25_00, 25_00, 1_00]],
])('splits %i into payments of %i, absorbing only rounding', (balance, paymentAmount, expected) => {
  const { rows } = buildMonthlySchedule(balance, 0, paymentAmount);

  expect(rows.map((row) => row.paymentAmount)).toEqual(expected);
});

it('has no rows for a zero balance', () => {
  expect(buildMonthlySchedule(0, 7, 0)).toMatchObject({ outcome: 'paidOff', rows: [] });
});

it('rejects a balance that is not a number', () => {
  expect(() => buildMonthlySchedule(NaN, 7, 100)).toThrow(RangeError);
});

describe.each([
  { outcome: 'neverEnds', rate: 12, paymentAmount: 100_00 },
  { outcome: 'neverEnds', rate: 12, paymentAmount: 50_00 },
  { outcome: 'neverEnds', rate: 0, paymentAmount: 0 },
  { outcome: 'tooLong', rate: 0, paymentAmount: 1_00 },
])('10,000 at $rate% paying $paymentAmount', ({ outcome, rate, paymentAmount }) => {
  const schedule = buildMonthlySchedule(10_000_00, rate, paymentAmount);

  it(`is reported as ${outcome}`, () => {
    expect(schedule).toMatchObject({ outcome, rows: [] });
  });

  it('names a payment that ends the debt', () => {
    expect(buildMonthlySchedule(10_000_00, rate, schedule.requiredPayment!).outcome).toBe(
      'paidOff',
    );
  });
});

describe('a loan whose payment comes from its term', () => {
  const loans = fc
    .record({
      balance: fc.integer({ min: 5000_00, max: 900_000_00 }),
      annualRatePercent: fc.integer({ min: 0, max: 1200 }).map((basisPoints) => basisPoints / 100),
      frequency: fc.constantFrom(...LOAN_FREQUENCIES),
      paymentCount: fc.integer({ min: 1, max: 240 }),
    })
    .map((loan) => {
      const paymentAmount = calculateLevelPayment(loan.balance, loan, loan.paymentCount);
      return { ...loan, rows: buildAmortizationSchedule({ ...loan, paymentAmount }).rows };
    });

  it('takes exactly that many payments', () => {
    fc.assert(
      fc.property(loans, ({ rows, paymentCount }) => rows.length === paymentCount),
      PROPERTY_OPTIONS,
    );
  });

  it('repays exactly the balance', () => {
    fc.assert(
      fc.property(loans, ({ rows, balance }) => sumBy(rows, (row) => row.principal) === balance),
      PROPERTY_OPTIONS,
    );
  });
});
