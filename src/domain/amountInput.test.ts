import { MAX_AMOUNT, REGIONS } from '@duemap/contracts';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@test/propertyOptions';
import { createNumberFormatter } from '@/i18n/numberFormatter';
import { analyzeAmountInput, parseAmountInput } from './amountInput';

describe('parseAmountInput', () => {
  it.each([
    ['14,99', 'US', 1499],
    ['14.99', 'DE', 1499],
    ['1.250,50', 'US', 125050],
    ['1,250.50', 'TR', 125050],
    ['1 250,5', 'FR', 125050],
    ['1,250', 'US', 125000],
    ['1.250', 'DE', 125000],
    ['1.250.000', 'GB', 125000000],
    ['١٢٫٥', 'US', 1250],
    ['١٬٢٥٠٫٥٠', 'AE', 125050],
    ['۱۲', 'AE', 1200],
    ['.5', 'US', 50],
    ['5.', 'US', 500],
    [' $12 ', 'US', 1200],
    ['12,50 €', 'DE', 1250],
    ['0', 'US', 0],
    ['999,999,999.99', 'US', MAX_AMOUNT],
  ])('reads "%s" in %s', (text, region, expected) => {
    expect(parseAmountInput(text, region)).toBe(expected);
  });

  it.each([
    ['', 'US', 'required'],
    ['abc', 'US', 'amountInvalid'],
    ['1e3', 'US', 'amountInvalid'],
    ['.', 'US', 'amountInvalid'],
    ['1,25,0', 'US', 'amountInvalid'],
    ['1.250.50', 'DE', 'amountInvalid'],
    ['-5', 'US', 'amountNegative'],
    ['1.250', 'US', 'amountAmbiguous'],
    ['1,250', 'FR', 'amountAmbiguous'],
    ['0,250', 'US', 'amountDecimals'],
    ['12.3456', 'US', 'amountDecimals'],
    ['1000000000', 'US', 'amountTooLarge'],
  ])('rejects "%s" in %s as %s', (text, region, error) => {
    expect(analyzeAmountInput(text, region)).toEqual({ error });
  });

  it('reads back every amount that the app displays', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT }),
        fc.constantFrom(...REGIONS),
        (amount, region) => {
          const format = createNumberFormatter({ language: 'ar', region, privacyMode: false });

          expect(parseAmountInput(format.amount(amount, 'EUR'), region)).toBe(amount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
