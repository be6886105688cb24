import { buildTimeline } from '@test/fixtures/deals';
import { getPriceVerdict } from './priceVerdict';

describe('getPriceVerdict', () => {
  // prettier-ignore
  it.each([
    ['is good when higher on 80 of 100 days', [[99, 100], [19, 90]], 'good'],
    ['is usual when higher on 79 of 100 days', [[99, 100], [20, 90]], 'usual'],
    ['is high when lower on 80 of 100 days', [[99, 100], [19, 110]], 'high'],
    ['is usual when lower on 79 of 100 days', [[99, 100], [20, 110]], 'usual'],
    ['looks back only a year', [[3000, 200], [300, 100]], 'usual'],
    ['exists from 14 days of history', [[13, 100], [0, 90]], 'good'],
    ['is absent with 13 days of history', [[12, 100], [0, 90]], undefined],
    ['is absent for a price that never moved', [[400, 100]], undefined],
  ] as const)('%s', (_title, changes, rating) => {
    expect(getPriceVerdict(buildTimeline(changes))?.rating).toBe(rating);
  });

  it('reports its evidence by day', () => {
    // prettier-ignore
    const timeline = buildTimeline([[99, 120], [39, 70], [29, 90]]);

    expect(getPriceVerdict(timeline)).toEqual({
      rating: 'usual',
      dayCount: 100,
      higherDayCount: 60,
      lowerDayCount: 10,
      lowestPrice: 70,
      medianPrice: 120,
      highestPrice: 120,
    });
  });
});
