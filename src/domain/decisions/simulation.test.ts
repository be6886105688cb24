import fc from 'fast-check';
import { CardTimeline } from '@test/fixtures/cardTimeline';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import type { CardInput } from '@/domain/cards/card';
import { sumBy } from '@/domain/money';
import {
  findOverLimitMonth,
  findUnderpaidMonth,
  simulateCard,
  type PlannedEntry,
} from './simulation';
import { simulateCards } from './simulationTotals';

const NO_RATES = { homeCurrency: 'USD', quotes: {} } as const;

function buildEntry(kind: PlannedEntry['kind'], amount: number, monthNumber: number | null) {
  return { id: `${kind}-${monthNumber}`, cardId: 'card-1', kind, amount, monthNumber };
}

function buildSummary(overrides: Partial<CardInput> = {}) {
  return new CardTimeline({ balance: 1000_00, aprPercent: 24, ...overrides }).summary;
}

describe('simulateCard', () => {
  it('adds balance × APR ÷ 12 and pays the minimum with nothing planned', () => {
    expect(simulateCard(buildSummary(), []).months).toMatchObject([
      { interest: 20_00, balance: 985_00 },
      { interest: 19_70, balance: 969_70 },
      { interest: 19_39, balance: 954_09 },
    ]);
  });

  it('applies spending in its month and a payment in every month', () => {
    const entries = [buildEntry('spend', 500_00, 2), buildEntry('payment', 300_00, null)];

    expect(simulateCard(buildSummary(), entries).months).toMatchObject([
      { balance: 720_00, utilization: 0.144 },
      { balance: 934_40 },
      { balance: 653_09 },
    ]);
  });

  it('pays no more than is owed', () => {
    const { months } = simulateCard(buildSummary(), [buildEntry('payment', 5000_00, null)]);

    expect(months.map((month) => month.payment)).toEqual([1020_00, 0, 0]);
  });

  it.each([
    [null, false],
    [0, true],
  ])('with an APR of %s has isInterestKnown %s', (aprPercent, isInterestKnown) => {
    expect(simulateCard(buildSummary({ aprPercent }), []).isInterestKnown).toBe(isInterestKnown);
  });

  it('finds the month in which spending passes the limit', () => {
    const simulation = simulateCard(buildSummary(), [buildEntry('spend', 4000_00, 2)]);

    expect(findOverLimitMonth(simulation)).toMatchObject({ monthNumber: 2, overLimitAmount: 4_70 });
  });

  it('finds a payment that does not exceed the interest', () => {
    const simulation = simulateCard(buildSummary({ minimumDue: 20_00 }), []);

    expect(findUnderpaidMonth(simulation)?.monthNumber).toBe(1);
  });

  it('conserves money', () => {
    fc.assert(
      fc.property(fc.nat(9000_00), fc.nat(3000_00), fc.nat(3000_00), (balance, spend, payment) => {
        const entries = [buildEntry('spend', spend, null), buildEntry('payment', payment, null)];

        const { months } = simulateCard(buildSummary({ balance }), entries);

        const change = sumBy(months, (month) => month.interest + spend - month.payment);
        expect(months.at(-1)?.balance).toBe(balance + change);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('simulateCards', () => {
  it('needs no rate for cards that share a foreign currency', () => {
    expect(simulateCards([buildSummary({ currency: 'GBP' })], [], NO_RATES)).toMatchObject({
      currency: 'GBP',
      endBalance: 954_09,
    });
  });

  it('leaves out and names a currency that has no rate', () => {
    const summaries = [buildSummary(), buildSummary({ id: 'card-2', currency: 'GBP' })];

    expect(simulateCards(summaries, [], NO_RATES)).toMatchObject({
      endBalance: 954_09,
      missingCurrencies: ['GBP'],
    });
  });
});
