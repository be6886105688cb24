import fc from 'fast-check';
import { TEST_TODAY } from '@test/createTestServices';
import { buildHistory } from '@test/fixtures/deals';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { addDays, listDates } from '@/domain/dates';
import { getPriceLow } from './priceLow';
import { createPriceTimeline, listDailyLows, type PricePoint } from './priceTimeline';

/** The reference: walks the calendar and lists every price that held on each day of the window. */
function listWindowDays(priceHistory: PricePoint[], windowDays: number) {
  let carriedPrices: number[] = [];
  return listDates({ startDate: addDays(TEST_TODAY, -60), endDate: TEST_TODAY })
    .map((date) => {
      const points = priceHistory.filter((point) => point.date === date && point.price > 0);
      const prices = points.length > 0 ? points.map((point) => point.price) : carriedPrices;
      carriedPrices = prices.slice(-1);
      return { date, prices };
    })
    .slice(-windowDays)
    .filter(({ prices }) => prices.length > 0);
}

// Narrow ranges make shared dates, equal prices, invalid prices and future points common.
const historyArbitrary = fc
  .array(fc.tuple(fc.integer({ min: -3, max: 40 }), fc.integer({ min: -1, max: 6 })), {
    maxLength: 40,
    size: 'max',
  })
  .map(buildHistory);
const windowArbitrary = fc.integer({ min: 1, max: 50 });

describe('getPriceLow', () => {
  it.each([
    [
      'counts the price in force on the first day',
      [
        [40, 80],
        [28, 100],
      ],
      80,
      29,
    ],
    [
      'leaves out a price replaced on the first day',
      [
        [40, 80],
        [29, 100],
      ],
      100,
      0,
    ],
    [
      'dates the low on the last day that it held',
      [
        [20, 80],
        [15, 100],
        [10, 80],
        [5, 90],
      ],
      80,
      6,
    ],
    [
      'counts every point of one date',
      [
        [20, 100],
        [10, 70],
        [10, 90],
      ],
      70,
      10,
    ],
    [
      'sorts its input',
      [
        [5, 90],
        [20, 80],
      ],
      80,
      6,
    ],
    [
      'ignores prices of zero or less',
      [
        [20, 80],
        [10, 0],
        [5, -1],
      ],
      80,
      0,
    ],
    [
      'ignores future points',
      [
        [20, 80],
        [-1, 10],
      ],
      80,
      0,
    ],
  ] as const)('%s', (_title, changes, price, daysAgo) => {
    const low = getPriceLow({
      priceHistory: buildHistory(changes),
      asOfDate: TEST_TODAY,
      windowDays: 30,
    });

    expect(low).toEqual({ price, date: addDays(TEST_TODAY, -daysAgo) });
  });

  it('gives null without a valid point', () => {
    expect(getPriceLow({ priceHistory: [], asOfDate: TEST_TODAY, windowDays: 30 })).toBeNull();
  });

  it('agrees with a day-by-day reference', () => {
    fc.assert(
      fc.property(historyArbitrary, windowArbitrary, (priceHistory, windowDays) => {
        const days = listWindowDays(priceHistory, windowDays);
        const price = Math.min(...days.flatMap(({ prices }) => prices));
        const date = days.findLast(({ prices }) => prices.includes(price))?.date;

        const low = getPriceLow({ priceHistory, asOfDate: TEST_TODAY, windowDays });

        expect(low).toEqual(date ? { price, date } : null);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});

describe('listDailyLows', () => {
  it('agrees with a day-by-day reference', () => {
    fc.assert(
      fc.property(historyArbitrary, windowArbitrary, (priceHistory, windowDays) => {
        const timeline = createPriceTimeline(priceHistory, TEST_TODAY);
        const expected = listWindowDays(priceHistory, windowDays).map(({ prices }) =>
          Math.min(...prices),
        );

        expect(timeline ? listDailyLows(timeline, windowDays) : []).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
