import fc from 'fast-check';
import { buildLoanInput, buildPlanInput } from '@test/fixtures/loans';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { getMonthRange, listMonths, type DateRange } from '@/domain/dates';
import { LOAN_FREQUENCIES } from './amortization';
import { createLoanRecords, type LoanInput } from './loanInput';
import { getLoanSchedule } from './loanSchedule';
import { trackLoan } from './trackLoan';

const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

function getSchedule(input: LoanInput, range: DateRange = YEAR, today = '2027-01-12') {
  const tracked = trackLoan(createLoanRecords(input, { today, createdAt: 0, isDemo: false }));
  return getLoanSchedule({ loans: [tracked] }, { range, today, region: 'US' });
}

it('keeps day 31 after a short month', () => {
  const { dueItems } = getSchedule(buildLoanInput({ nextDueDate: '2027-01-31' }));

  expect(dueItems.slice(0, 3).map(({ nominalDate }) => nominalDate)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

it('lists a payment in the month that it shifts into', () => {
  const { dueItems } = getSchedule(
    buildLoanInput({ nextDueDate: '2027-01-31' }),
    getMonthRange('2027-02'),
  );

  expect(dueItems).toMatchObject([{ nominalDate: '2027-01-31', date: '2027-02-01' }]);
});

it.each([
  ['2027-01-24', 'unpaid'],
  ['2027-01-25', 'unpaid'],
  ['2027-01-26', 'overdue'],
])('on %s, a payment moved from Saturday Jan 23 is %s', (today, status) => {
  const { dueItems } = getSchedule(buildLoanInput({ nextDueDate: '2027-01-23' }), YEAR, today);

  expect(dueItems[0]?.status).toBe(status);
});

it('lists nothing before the first due date', () => {
  expect(getSchedule(buildLoanInput(), getMonthRange('2026-12')).dueItems).toEqual([]);
});

it('numbers the installments after the prior payments', () => {
  const { dueItems } = getSchedule(buildPlanInput({ balance: 100_00, priorPaymentCount: 2 }));

  expect(dueItems.map(({ installment }) => installment)).toEqual([
    { number: 3, count: 4 },
    { number: 4, count: 4 },
  ]);
});

it('lets only the next installment be paid ahead', () => {
  expect(getSchedule(buildPlanInput()).dueItems.map(({ isPayable }) => isPayable)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('marks the end of a plan with the monthly payment that it frees', () => {
  expect(getSchedule(buildPlanInput()).milestones).toMatchObject([
    { kind: 'debtEnd', date: '2027-02-25', amount: 108_33 },
  ]);
});

it('keeps listing a debt that never ends', () => {
  const { dueItems } = getSchedule(
    buildLoanInput({ paymentAmount: 10_00 }),
    getMonthRange('2090-06'),
  );

  expect(dueItems).toMatchObject([{ remainingAmount: 10_00, installment: { count: null } }]);
});

it('lists the same items month by month as for the whole year', () => {
  const inputs = fc.record({
    frequency: fc.constantFrom(...LOAN_FREQUENCIES),
    nextDueDate: fc.integer({ min: 10, max: 31 }).map((day) => `2026-12-${day}`),
    shiftsToBusinessDay: fc.boolean(),
    balance: fc.integer({ min: 1, max: 8000_00 }),
  });

  fc.assert(
    fc.property(inputs.map(buildLoanInput), (input) => {
      const monthlyItems = listMonths('2027-01', 12).flatMap(
        (month) => getSchedule(input, getMonthRange(month)).dueItems,
      );

      expect(monthlyItems).toEqual(getSchedule(input).dueItems);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});
