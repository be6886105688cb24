import { buildTimeline } from '@test/fixtures/deals';
import { getTargetMetDate, getTargetReach, suggestTargets } from './priceTargets';

// prettier-ignore
const TIMELINE = buildTimeline([[400, 1200], [200, 700], [190, 1200], [50, 900], [45, 1100], [10, 1000]]);

describe('suggestTargets', () => {
  it('offers each price once, nearest first, and prefers a past low to a percentage', () => {
    expect(suggestTargets(TIMELINE)).toEqual([
      { price: 950, dropRatio: 0.05 },
      { price: 900, windowDays: 90 },
      { price: 700, windowDays: 365 },
    ]);
  });

  it.each([
    [8900, [8400, 8000]],
    [799, [750, 700]],
    [249, [230, 220]],
    [1, []],
  ])('rounds the drops from %d down', (price, expected) => {
    const suggestions = suggestTargets(buildTimeline([[0, price]]));

    expect(suggestions.map((suggestion) => suggestion.price)).toEqual(expected);
  });

  it('offers nothing that is already met', () => {
    const prices = suggestTargets(buildTimeline([[400, 1000]])).map(({ price }) => price);

    expect(prices).toEqual([950, 900]);
  });
});

describe('getTargetReach', () => {
  it.each([
    [900, 15, '2026-11-27'],
    [700, 10, '2026-07-05'],
    [699, 0, null],
  ])('counts the days at or under %d', (targetPrice, reachedDayCount, lastReachedDate) => {
    expect(getTargetReach(TIMELINE, targetPrice)).toEqual({ reachedDayCount, lastReachedDate });
  });
});

describe('getTargetMetDate', () => {
  it.each([
    [1000, '2027-01-02'],
    [1100, '2026-11-23'],
    [999, null],
  ])('finds since when %d has been met', (targetPrice, expected) => {
    expect(getTargetMetDate(TIMELINE, targetPrice)).toBe(expected);
  });
});
