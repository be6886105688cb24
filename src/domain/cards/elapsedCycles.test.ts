import { REGIONS } from '@duemap/contracts';
import fc from 'fast-check';
import { buildCardRecord } from '@test/fixtures/cards';
import { CardTimeline } from '@test/fixtures/cardTimeline';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import {
  addDays,
  addMonths,
  getMonthRange,
  getYearMonth,
  listDates,
  listMonths,
} from '@/domain/dates';
import { sumBy } from '@/domain/money';
import { AUTOPAY_MODES } from './card';
import { removePayments } from './cardPayments';
import { getCardSchedule } from './cardSchedule';
import { summarizeCard } from './cardSummary';
import { processElapsedCycles } from './elapsedCycles';

describe('autopay', () => {
  it.each([
    ['full', 1250_00],
    ['minimum', 35_00],
  ] as const)('logs the %s amount on the due date, as automatic', (autopay, amount) => {
    const card = new CardTimeline({ autopay }).advanceTo('2027-01-17');

    expect(card.record.payments).toMatchObject([{ amount, date: '2027-01-15', isAutomatic: true }]);
  });

  it('logs only what the user has not paid', () => {
    const card = new CardTimeline({ autopay: 'full' }).addPayment(250_00).advanceTo('2027-01-15');

    expect(card.record.payments.at(-1)?.amount).toBe(1000_00);
  });

  it('does not log a deleted payment again', () => {
    const card = new CardTimeline({ autopay: 'full' }).advanceTo('2027-01-15');

    card.apply((record) => removePayments(record, ['autopay:card-1:2026-12']));

    expect(card.advanceTo('2027-01-16').record.payments).toEqual([]);
  });
});

// Days at the end of a month are where cycles clamp and overlap, so they are drawn more often.
const dayArbitrary = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(1, 28, 29, 30, 31));

const scenarioArbitrary = fc
  .record({
    terms: fc.record({
      statementDay: dayArbitrary,
      dueDay: dayArbitrary,
      shiftsToBusinessDay: fc.boolean(),
      autopay: fc.constantFrom(...AUTOPAY_MODES),
      balance: fc.nat(5000_00),
      minimumDue: fc.nat(100_00),
    }),
    region: fc.constantFrom(...REGIONS),
    startOffset: fc.nat(1500),
    dayCount: fc.integer({ min: 40, max: 300 }),
    charges: fc.uniqueArray(fc.tuple(fc.nat(300), fc.integer({ min: -200_00, max: 900_00 })), {
      selector: ([dayOffset]) => dayOffset,
    }),
  })
  .map(({ terms, region, startOffset, dayCount, charges }) => {
    const startDate = addDays('2026-01-01', startOffset);
    const dailyCharges = charges.map(([dayOffset, enteredAmount]) => ({
      date: addDays(startDate, dayOffset),
      enteredAmount,
      importedAmount: 0,
    }));
    const initial = { ...buildCardRecord({ today: startDate, region }, terms), dailyCharges };
    const context = { today: addDays(startDate, dayCount), region };
    return { startDate, initial, context, processed: processElapsedCycles(initial, context) };
  });

describe('processElapsedCycles', () => {
  it('gives the same record in one step as day by day', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ startDate, initial, context, processed }) => {
        const dayByDay = listDates({ startDate, endDate: context.today }).reduce(
          (record, today) => processElapsedCycles(record, { ...context, today }),
          initial,
        );

        expect(dayByDay).toEqual(processed);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('changes nothing on a second run', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ context, processed }) => {
        expect(processElapsedCycles(processed, context)).toBe(processed);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('neither loses nor doubles a cycle over any run of months', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ startDate, initial, context, processed }) => {
        const firstKey = summarizeCard(initial, context).cycles[0]?.cycleKey ?? '';
        const state = { records: [processed] };

        const cycleKeys = listMonths(addMonths(getYearMonth(startDate), -1), 26).flatMap((month) =>
          getCardSchedule(state, { ...context, range: getMonthRange(month) }).dueItems.map(
            (item) => item.cycleKey,
          ),
        );

        expect(cycleKeys.length).toBeGreaterThanOrEqual(23);
        expect(cycleKeys).toEqual(listMonths(firstKey, cycleKeys.length));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never asks for more than the balance', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ context, processed }) => {
        const { cycles, balance } = summarizeCard(processed, context);

        expect(sumBy(cycles, (cycle) => cycle.remainingAmount)).toBeLessThanOrEqual(
          Math.max(0, balance),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
