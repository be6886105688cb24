import { buildTimeline } from '@test/fixtures/deals';
import { getLowBadge, getPriceChange } from './priceSignals';

describe('getPriceChange', () => {
  // prettier-ignore
  it.each([
    ['measures a drop from the lowest price of the 30 days before', [[90, 120], [30, 100], [20, 110], [5, 80]], 'discount', 0.2],
    ['counts back from when the price began, not from today', [[200, 100], [100, 80]], 'discount', 0.2],
    ['ignores a lower price from more than 30 days before', [[90, 50], [35, 100], [5, 80]], 'discount', 0.2],
    ['treats a repeated price as one', [[90, 100], [60, 80], [1, 80]], 'discount', 0.2],
    ['flags a drop that undoes a recent rise', [[90, 100], [20, 130], [5, 100]], 'raisedBeforeSale', 0],
    ['flags a drop that undoes part of a recent rise', [[90, 100], [20, 130], [5, 110]], 'raisedBeforeSale', 0],
    ['credits only the part of a drop beyond the rise', [[90, 100], [20, 130], [5, 90]], 'discount', 0.1],
    ['gives a rise no discount', [[90, 100], [5, 110]], 'rise', 0],
  ] as const)('%s', (_title, changes, kind, discountRatio) => {
    expect(getPriceChange(buildTimeline(changes))).toMatchObject({ kind, discountRatio });
  });

  it('gives null for a price that never moved', () => {
    expect(getPriceChange(buildTimeline([[90, 100]]))).toBeNull();
  });
});

describe('getLowBadge', () => {
  // prettier-ignore
  it.each([
    ['names the year', [[364, 100], [5, 80]], 365],
    ['skips a window that is not fully tracked', [[363, 100], [5, 80]], 90],
    ['stops at a window that holds a lower price', [[400, 70], [70, 100], [5, 80]], 60],
    ['accepts an equal earlier low', [[400, 80], [70, 100], [5, 80]], 365],
    ['needs a higher price in the window', [[400, 70], [200, 100], [100, 80]], null],
    ['gives none to a price that never moved', [[400, 100]], null],
    ['gives none to a short history', [[12, 100], [5, 80]], null],
    ['gives none after a rise', [[400, 80], [5, 100]], null],
  ] as const)('%s', (_title, changes, expected) => {
    expect(getLowBadge(buildTimeline(changes))).toBe(expected);
  });
});
