import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { sumBy } from '@/domain/money';
import { findRequiredExtraPayment } from './payoffChoice';
import { calculateMinimumsPlan, calculatePayoffPlan, type PayoffPlan } from './payoffPlan';

function buildDebt(id: string, balance: number, annualRatePercent: number, minimumPayment: number) {
  return { id, balance, annualRatePercent, minimumPayment };
}

function listIds(plan: PayoffPlan) {
  return plan.debts.map(({ debt }) => debt.id);
}

const DEBTS = [buildDebt('small', 100_00, 12, 20_00), buildDebt('costly', 1000_00, 24, 50_00)];

it('repays 8,000 at 7% in 65 months of 150, as published with numpy-financial', () => {
  const debts = [buildDebt('loan', 8000_00, 7, 100_00)];

  expect(
    calculatePayoffPlan({ debts, extraPayment: 50_00, strategy: 'avalanche' }).monthCount,
  ).toBe(65);
});

it('charges the published 112.98 of interest on 2,500 at 8.24%, to within a cent', () => {
  const debts = [buildDebt('loan', 2500_00, 8.24, 217_75)];

  const { totalInterest } = calculatePayoffPlan({ debts, extraPayment: 0, strategy: 'snowball' });

  expect(Math.abs(totalInterest - 112_98)).toBeLessThanOrEqual(1);
});

it.each([
  ['avalanche', ['costly', 'small']],
  ['snowball', ['small', 'costly']],
] as const)('orders the debts by %s', (strategy, expectedIds) => {
  expect(listIds(calculatePayoffPlan({ debts: DEBTS, extraPayment: 0, strategy }))).toEqual(
    expectedIds,
  );
});

it('adds interest, pays the minimums, then sends the rest to the target', () => {
  const plan = calculatePayoffPlan({ debts: DEBTS, extraPayment: 30_00, strategy: 'avalanche' });

  expect(plan.months[0]).toEqual({ interest: 21_00, payments: [80_00, 20_00], balance: 1021_00 });
});

it('sends what a finished debt leaves over to the next in the same month', () => {
  const plan = calculatePayoffPlan({ debts: DEBTS, extraPayment: 100_00, strategy: 'snowball' });

  expect(plan.months[0]?.payments).toEqual([101_00, 69_00]);
});

it('keeps the starting order when another balance becomes the smallest', () => {
  const debts = [buildDebt('first', 1000_00, 0, 10_00), buildDebt('second', 1100_00, 0, 400_00)];

  const plan = calculatePayoffPlan({ debts, extraPayment: 5_00, strategy: 'snowball' });

  expect(plan.months[1]?.payments).toEqual([15_00, 400_00]);
});

it('rolls nothing over when paying only the minimums', () => {
  expect(calculateMinimumsPlan(DEBTS).months[10]?.payments).toEqual([0, 50_00]);
});

it('takes no months when nothing is owed', () => {
  const debts = [buildDebt('paid', 0, 20, 25_00)];

  expect(calculatePayoffPlan({ debts, extraPayment: 0, strategy: 'avalanche' })).toMatchObject({
    monthCount: 0,
    totalInterest: 0,
  });
});

describe('payments below the interest', () => {
  const debts = [buildDebt('card', 10_000_00, 12, 90_00)];

  it('stop after 100 years with no debt-free month', () => {
    const plan = calculatePayoffPlan({ debts, extraPayment: 0, strategy: 'avalanche' });

    expect([plan.monthCount, plan.months.length]).toEqual([null, 1200]);
  });

  it('keep the totals finite at an extreme rate', () => {
    const plan = calculateMinimumsPlan([buildDebt('payday', 999_999_999_99, 1000, 0)]);

    expect(Number.isFinite(plan.totalInterest)).toBe(true);
  });

  it('name the smallest whole extra payment that ends the debt', () => {
    expect(findRequiredExtraPayment(debts, 'avalanche')).toBe(11_00);
  });
});

describe('any plan', () => {
  const inputs = fc.record({
    debts: fc.array(
      fc.record({
        id: fc.uuid(),
        balance: fc.integer({ min: 0, max: 20_000_00 }),
        annualRatePercent: fc
          .integer({ min: 0, max: 1500 })
          .map((basisPoints) => basisPoints / 100),
        minimumPayment: fc.integer({ min: 0, max: 600_00 }),
      }),
      { maxLength: 5 },
    ),
    extraPayment: fc.integer({ min: 0, max: 500_00 }),
    strategy: fc.constantFrom('avalanche' as const, 'snowball' as const),
  });

  it('conserves money', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const { months, totalInterest } = calculatePayoffPlan(input);
        const paidAmount = sumBy(
          months.flatMap(({ payments }) => payments),
          (payment) => payment,
        );

        expect(paidAmount + (months.at(-1)?.balance ?? 0)).toBe(
          sumBy(input.debts, ({ balance }) => balance) + totalInterest,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('pays the same total in every month but the last', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const { months, debts } = calculatePayoffPlan(input);
        const budget = sumBy(debts, ({ debt }) => debt.minimumPayment) + input.extraPayment;

        return months
          .slice(0, -1)
          .every(({ payments }) => sumBy(payments, (payment) => payment) === budget);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never ends later when paying more', () => {
    fc.assert(
      fc.property(inputs, fc.integer({ min: 1, max: 300_00 }), (input, increase) => {
        const larger = calculatePayoffPlan({
          ...input,
          extraPayment: input.extraPayment + increase,
        });

        return (
          (larger.monthCount ?? Infinity) <= (calculatePayoffPlan(input).monthCount ?? Infinity)
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
