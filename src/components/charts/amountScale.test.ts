import { getFormatter } from '@/i18n/formatter';
import { createAmountScale, listAmountTicks } from './amountScale';

function listLabels(amounts, privacyMode = false) {
  const format = getFormatter({ language: 'en', region: 'US', privacyMode });
  return listAmountTicks(createAmountScale(amounts, 100), 'USD', format).map(({ label }) => label);
}

it.each([
  [
    [0, 2900_00],
    ['$0', '$1k', '$2k', '$3k'],
  ],
  [
    [12_410_00, 12_690_00],
    ['$12,400', '$12,500', '$12,600', '$12,700'],
  ],
  [
    [1_10, 2_40],
    ['$1.00', '$1.50', '$2.00', '$2.50'],
  ],
])('labels the range %j without rounding a tick', (amounts, expected) => {
  expect(listLabels(amounts)).toEqual(expected);
});

it('centers a single amount', () => {
  expect(createAmountScale([500_00], 100)(500_00)).toBe(50);
});

it('masks the labels in Privacy Mode', () => {
  expect(new Set(listLabels([0, 2900_00], true))).toEqual(new Set(['••••']));
});
