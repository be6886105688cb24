import { resolveExchangeRates } from '@/domain/exchangeRates';
import { getSpendingShares } from './spendingShares';

const RATES = resolveExchangeRates('USD', [
  { currency: 'EUR', quoteCurrency: 'USD', rate: 2, date: '2027-01-01', source: 'manual' },
]);

function createSum(categoryId, amount, currency = 'USD') {
  return { month: '2027-01', categoryId, amount, currency, isDemo: false };
}

function getShares(...amounts) {
  const sums = amounts.map((amount, index) => createSum(String(index), amount));
  return getSpendingShares(sums, RATES);
}

it('folds the categories after the fourth into Other', () => {
  expect(getShares(30, 25, 20, 10, 9, 6).other).toMatchObject({ amount: 15, ratio: 0.15 });
});

it('folds slices under 3% into Other', () => {
  expect(getShares(96, 2, 2).slices).toHaveLength(1);
});

it('names a single small category in place of Other', () => {
  expect(getShares(99, 1).other).toBeNull();
});

it('leaves out a category whose refunds exceed its spending', () => {
  expect(getShares(50, -20).slices).toEqual([{ categoryId: '0', amount: 50, ratio: 1 }]);
});

it('adds a category across currencies', () => {
  const { slices } = getSpendingShares(
    [createSum('food', 10), createSum('food', 10, 'EUR')],
    RATES,
  );

  expect(slices).toMatchObject([{ amount: 30 }]);
});
