import { MAX_AMOUNT, type MinorUnits, type Region } from '@duemap/contracts';
import { REGION_PROFILES } from './regions';

type AmountInputError =
  | 'required'
  | 'amountInvalid'
  | 'amountNegative'
  | 'amountAmbiguous'
  | 'amountDecimals'
  | 'amountTooLarge';

type AmountInputResult = { amount: MinorUnits } | { error: AmountInputError };

const ARABIC_DECIMAL_SEPARATOR = '٫';
const DIRECTION_MARKS = /[\u200e\u200f\u061c\u2066-\u2069]/g;
const CURRENCY_AFFIX = /^(?:[$€£₺]|USD|EUR|GBP|TRY|TL|AED)|(?:[$€£₺]|USD|EUR|GBP|TRY|TL|AED)$/i;

/** Digits in groups of three, with one separator throughout and no leading zero. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’٬])\d{3}(?:\1\d{3})*$/;

/** Replaces Arabic-Indic and Persian digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns -1 when `text` has no decimal separator. */
function findDecimalIndex(text: string, region: Region): number {
  const index = text.search(/[.,٫]\d*$/);
  const separator = text[index];
  if (separator === undefined || separator === ARABIC_DECIMAL_SEPARATOR) return index;
  const isRepeated = text.indexOf(separator) < index;
  const isRegionalGrouping =
    separator === REGION_PROFILES[region].groupSeparator && GROUPED_INTEGER.test(text);
  return isRepeated || isRegionalGrouping ? -1 : index;
}

/** Parses a typed amount, or names the reason that it is not one. */
export function analyzeAmountInput(input: string, region: Region): AmountInputResult {
  const trimmedInput = normalizeDigits(input).replace(DIRECTION_MARKS, '').trim();
  if (trimmedInput === '') return { error: 'required' };
  const text = trimmedInput.replace(CURRENCY_AFFIX, '').replace(/،/g, ',').trim();
  if (/^[-−]/.test(text)) return { error: 'amountNegative' };

  const decimalIndex = findDecimalIndex(text, region);
  const integerText = decimalIndex < 0 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : text.slice(decimalIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isIntegerValid || integerText + fractionText === '') return { error: 'amountInvalid' };
  if (fractionText.length > 2) {
    return { error: GROUPED_INTEGER.test(text) ? 'amountAmbiguous' : 'amountDecimals' };
  }

  const amount = Number(integerText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? { error: 'amountTooLarge' } : { amount };
}

/** Returns minor units, or `null` when `text` is not one unambiguous amount. */
export function parseAmountInput(text: string, region: Region): MinorUnits | null {
  const result = analyzeAmountInput(text, region);
  return 'amount' in result ? result.amount : null;
}
