import { CardTimeline } from '@test/fixtures/cardTimeline';
import type { ExchangeRates } from '@/domain/exchangeRates';
import { rankCards } from './cardRanking';

const NO_RATES: ExchangeRates = { homeCurrency: 'USD', quotes: {} };
const LIRA_RATES: ExchangeRates = {
  homeCurrency: 'USD',
  quotes: {
    TRY: { currency: 'TRY', quoteCurrency: 'USD', rate: 0.025, date: '2027-01-12', source: 'feed' },
  },
};

function rankTimelines(cards: CardTimeline[], amount: number, rates = NO_RATES) {
  const today = cards[0]?.context.today ?? '2027-01-12';
  const summaries = cards.map((card) => card.summary);
  return rankCards(summaries, { amount, currency: 'USD' }, { today, rates });
}

describe('the score', () => {
  const summit = new CardTimeline({ id: 'summit' });
  const harbor = new CardTimeline({
    id: 'harbor',
    creditLimit: 10_000_00,
    balance: 2500_00,
    statementDay: 14,
    dueDay: 27,
  });

  it('weighs days to pay, utilization after the purchase and available credit', () => {
    const [first, second] = rankTimelines([harbor, summit], 250_00).ranked;

    // 35 days, 30% used, 3,750 of 7,500; then 15 days, 27.5% used, 7,500 of 7,500.
    expect(first?.score).toBeCloseTo(0.4 * (35 / 60) + 0.4 * 0.7 + 0.2 * 0.5);
    expect(second?.score).toBeCloseTo(0.4 * (15 / 60) + 0.4 * 0.725 + 0.2 * 1);
  });

  it('gives each card the factor in which it leads as its reason', () => {
    const reasons = rankTimelines([harbor, summit], 250_00).ranked.map((card) => card.reason);

    expect(reasons).toEqual(['longestTime', 'lowestUtilization']);
  });

  it('compares available credit in one currency', () => {
    const lira = new CardTimeline({
      id: 'lira',
      currency: 'TRY',
      creditLimit: 40_000_00,
      balance: 0,
    });

    const { ranked } = rankTimelines([lira, summit], 100_00, LIRA_RATES);

    expect(ranked.find((card) => card.summary.card.id === 'lira')).toMatchObject({
      amount: 4000_00,
      availableCredit: 1000_00,
    });
  });
});

describe('the days to pay', () => {
  it.each([
    ['on the statement day', '2027-01-20', '2027-02-16', 27],
    ['on the day after', '2027-01-21', '2027-03-15', 53],
  ])('of a purchase %s run to that statement’s shifted due date', (_, today, dueDate, dayCount) => {
    const { ranked } = rankTimelines([new CardTimeline().advanceTo(today)], 100_00);

    expect(ranked).toMatchObject([{ dueDate, dayCount }]);
  });
});

describe('a card is excluded', () => {
  it('when the purchase exceeds its available credit', () => {
    expect(rankTimelines([new CardTimeline()], 3750_01).excluded).toMatchObject([
      { reason: 'insufficientCredit' },
    ]);
  });

  it('not when the purchase equals its available credit', () => {
    expect(rankTimelines([new CardTimeline()], 3750_00).ranked).toMatchObject([
      { utilizationAfter: 1 },
    ]);
  });

  it('when its currency has no rate', () => {
    expect(rankTimelines([new CardTimeline({ currency: 'TRY' })], 1_00).excluded).toMatchObject([
      { reason: 'missingRate' },
    ]);
  });
});

describe('the interest risk', () => {
  it.each([
    [null, 'a statement that is not yet due', new CardTimeline()],
    [
      null,
      'a statement paid in full',
      new CardTimeline().addPayment(1250_00).advanceTo('2027-01-21'),
    ],
    ['minimumOnly', 'a minimum payment so far', new CardTimeline().addPayment(35_00)],
    ['overdue', 'a missed due date', new CardTimeline().advanceTo('2027-01-16')],
    [
      'carrying',
      'a carried remainder',
      new CardTimeline().addPayment(35_00).advanceTo('2027-01-21'),
    ],
  ])('is %s with %s', (interestRisk, _, card) => {
    expect(rankTimelines([card], 10_00).ranked).toMatchObject([{ interestRisk }]);
  });
});
