import { buildFeedProduct, buildHistory, buildProduct } from '@test/fixtures/deals';
import { toEpochDay } from '@/domain/dates';
import { parseFeedProduct } from './product';

describe('parseFeedProduct', () => {
  it('appends the current price at the as-of date, in minor units', () => {
    const kettle = buildFeedProduct({
      currentPrice: 89,
      history: [{ date: '2025-01-02', price: 100 }],
    });

    expect(parseFeedProduct(kettle, '2025-02-01')?.timeline.steps).toEqual([
      { price: 10_000, startDay: toEpochDay('2025-01-02'), endDay: toEpochDay('2025-01-31') },
      { price: 8900, startDay: toEpochDay('2025-02-01'), endDay: toEpochDay('2025-02-01') },
    ]);
  });

  it('adds no step when the last point is the current price', () => {
    expect(buildProduct().timeline.steps).toHaveLength(1);
  });

  it('lets the current price carry on after another point of the as-of date', () => {
    expect(buildProduct({ currentPrice: 89, history: buildHistory([[0, 70]]) }).price).toBe(8900);
  });

  it('tracks one day of a product with no history', () => {
    expect(buildProduct({ history: [] }).timeline.trackedDayCount).toBe(1);
  });
});
