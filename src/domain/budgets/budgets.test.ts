import { resolveExchangeRates } from '@/domain/exchangeRates';
import type { CategorySum } from '@/domain/ledger/totals';
import { createBudget, getBudgetProgress, getDailyAllowance } from './budgets';
import { suggestBudgets } from './suggestions';

const NO_RATES = resolveExchangeRates('USD', []);
const EURO_RATES = resolveExchangeRates('USD', [
  { currency: 'EUR', quoteCurrency: 'USD', rate: 1.25, date: '2027-01-01', source: 'manual' },
]);
const BUDGET = createBudget({ categoryId: 'food', monthlyLimit: 200_00, currency: 'USD' });

function buildSum(amount: number, overrides: Partial<CategorySum> = {}): CategorySum {
  return {
    month: '2027-01',
    categoryId: 'food',
    currency: 'USD',
    amount,
    isDemo: false,
    ...overrides,
  };
}

describe('getBudgetProgress', () => {
  it.each([
    [159_99, 'under'],
    [160_00, 'threshold'],
    [199_99, 'threshold'],
    [200_00, 'limit'],
  ])('rates spending of %i as %s', (amount, level) => {
    expect(getBudgetProgress(BUDGET, [buildSum(amount)], NO_RATES).level).toBe(level);
  });

  it('leaves out and names a currency that has no rate', () => {
    const sums = [buildSum(10_00), buildSum(40_00, { currency: 'EUR' })];

    expect(getBudgetProgress(BUDGET, sums, NO_RATES)).toMatchObject({
      spent: 10_00,
      missingCurrencies: ['EUR'],
    });
  });

  it('measures a budget in its own currency, whatever the home currency', () => {
    const sums = [buildSum(10_00), buildSum(40_00, { currency: 'EUR' })];

    expect(getBudgetProgress({ ...BUDGET, currency: 'EUR' }, sums, EURO_RATES).spent).toBe(48_00);
  });
});

describe('getDailyAllowance', () => {
  it.each([
    [100_00, '2027-01-12', 5_00],
    [100_00, '2027-01-29', 33_33],
    [100_00, '2027-02-28', 100_00],
    [-5_00, '2027-01-12', 0],
  ])('spreads %i from %s as %i a day', (remaining, today, expected) => {
    expect(getDailyAllowance(remaining, today)).toBe(expected);
  });
});

describe('suggestBudgets', () => {
  const MONTHS = ['2026-10', '2026-11', '2026-12'];

  function suggestLimits(sums: CategorySum[]) {
    const suggestions = suggestBudgets(sums, '2027-01', NO_RATES);
    return Object.fromEntries(suggestions.map((item) => [item.categoryId, item.monthlyLimit]));
  }

  function buildHistory(amounts: number[]) {
    return amounts.map((amount, index) => buildSum(amount, { month: MONTHS[index] }));
  }

  it.each([
    [[200_00, 250_00, 300_00], { food: 250_00 }],
    [[200_00, 250_00, 300_01], { food: 260_00 }],
    [[1, 1, 1], { food: 10_00 }],
    [[10_00, 10_00, -30_00], {}],
    [[200_00, 250_00], {}],
  ])('turns %j into %j', (amounts, expected) => {
    expect(suggestLimits(buildHistory(amounts))).toEqual(expected);
  });

  it('ignores the current month and older months', () => {
    const others = [buildSum(900_00), buildSum(900_00, { month: '2026-09' })];

    expect(suggestLimits([...buildHistory([30_00, 30_00, 30_00]), ...others])).toEqual({
      food: 30_00,
    });
  });

  it('counts a month without spending in the category as zero', () => {
    const travel = buildSum(300_00, { month: '2026-10', categoryId: 'travel' });

    expect(suggestLimits([...buildHistory([1, 1, 1]), travel]).travel).toBe(100_00);
  });

  it('skips a category whose history is shorter than three months', () => {
    const travel = buildSum(300_00, { month: '2026-11', categoryId: 'travel' });

    expect(suggestLimits([...buildHistory([1, 1, 1]), travel])).not.toHaveProperty('travel');
  });
});
