import { convertAmount, resolveExchangeRates, sumInHomeCurrency } from './exchangeRates';

const EURO_QUOTE = {
  currency: 'EUR',
  quoteCurrency: 'USD',
  rate: 1.25,
  date: '2027-01-10',
  source: 'feed',
};

describe('exchange rates', () => {
  it('leaves an amount with no rate out of a total and names its currency', () => {
    const rates = resolveExchangeRates('USD', [EURO_QUOTE]);
    const amounts = [
      { amount: 100, currency: 'USD' },
      { amount: 100, currency: 'EUR' },
      { amount: 100, currency: 'TRY' },
    ];

    expect(sumInHomeCurrency(amounts, rates)).toEqual({ total: 225, missingCurrencies: ['TRY'] });
  });

  it('rounds a total once', () => {
    const cent = { amount: 1, currency: 'EUR' };

    expect(sumInHomeCurrency([cent, cent], resolveExchangeRates('USD', [EURO_QUOTE])).total).toBe(
      3,
    );
  });

  it('uses the latest quote, whatever its source', () => {
    const olderQuote = { ...EURO_QUOTE, rate: 2, date: '2027-01-01', source: 'manual' };

    expect(resolveExchangeRates('USD', [EURO_QUOTE, olderQuote]).quotes.EUR.rate).toBe(1.25);
  });

  it('inverts a quote after the home currency changes', () => {
    const rates = resolveExchangeRates('EUR', [EURO_QUOTE]);

    expect(convertAmount({ amount: 125, currency: 'USD' }, 'EUR', rates)).toBe(100);
  });
});
