import { getFormatter } from './formatter';

function createFormatter(language, region, privacyMode = false) {
  return getFormatter({ language, region, privacyMode });
}

describe('formatter', () => {
  it.each([
    ['en', 'US', 'USD', '−$1,250.50'],
    ['de', 'DE', 'EUR', '−1.250,50\u00a0€'],
    ['fr', 'FR', 'EUR', '−1\u00a0250,50\u00a0€'],
    ['tr', 'TR', 'TRY', '−₺1.250,50'],
    ['ar', 'AE', 'AED', '\u2066−AED\u00a01,250.50\u2069'],
  ])('formats an amount in %s-%s', (language, region, currency, expected) => {
    expect(createFormatter(language, region).amount(-125_050, currency)).toBe(expected);
  });

  it.each([
    [1_599, '$16'],
    [99_950, '$1k'],
    [166_200, '$1.7k'],
    [2_540_000, '$25k'],
    [120_000_000, '$1.2M'],
  ])('abbreviates %d', (amount, expected) => {
    expect(createFormatter('en', 'US').compactAmount(amount, 'USD')).toBe(expected);
  });

  it.each(['amount', 'compactAmount'])('masks %s in Privacy Mode', (method) => {
    expect(createFormatter('en', 'US', true)[method](125_050, 'USD')).toBe('••••');
  });

  it.each([
    ['en', 'US', 'Friday, Jan 15'],
    ['en', 'GB', 'Friday, 15 Jan'],
    ['de', 'DE', 'Freitag, 15. Jan.'],
    ['tr', 'TR', '15 Oca Cuma'],
    ['fr', 'FR', 'Vendredi 15 janv.'],
  ])('formats a date in %s-%s', (language, region, expected) => {
    expect(createFormatter(language, region).weekdayDate('2027-01-15')).toBe(expected);
  });

  it('puts the percent sign first in Turkish', () => {
    expect(createFormatter('tr', 'TR').percent(0.25)).toBe('%25');
  });
});
