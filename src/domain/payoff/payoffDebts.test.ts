import { resolveExchangeRates } from '@/domain/exchangeRates';
import { collectPayoffDebts, type SourceDebt } from './payoffDebts';

const RATES = resolveExchangeRates('USD', [
  { currency: 'EUR', quoteCurrency: 'USD', rate: 1.1, date: '2027-01-12', source: 'manual' },
]);

function collectDebt(overrides: Partial<SourceDebt>) {
  const debt: SourceDebt = {
    id: 'card-1',
    kind: 'card',
    name: 'Summit Visa',
    isDemo: false,
    currency: 'USD',
    balance: 1000_00,
    annualRatePercent: 20,
    minimumPayment: 30_00,
    ...overrides,
  };
  return collectPayoffDebts([debt], RATES);
}

it('converts a debt to the home currency', () => {
  expect(collectDebt({ currency: 'EUR' }).debts).toMatchObject([
    { balance: 1100_00, minimumPayment: 33_00 },
  ]);
});

it.each([
  ['noInterestRate', { annualRatePercent: null }],
  ['noExchangeRate', { currency: 'TRY' }],
] as const)('names a debt with %s and leaves it out', (reason, overrides) => {
  expect(collectDebt(overrides)).toMatchObject({
    debts: [],
    excludedDebts: [{ name: 'Summit Visa', reason }],
  });
});

it('includes an interest-free debt', () => {
  expect(collectDebt({ annualRatePercent: 0 }).debts).toHaveLength(1);
});

it('ignores a card in credit', () => {
  expect(collectDebt({ balance: -5_00, annualRatePercent: null })).toEqual({
    debts: [],
    excludedDebts: [],
  });
});
