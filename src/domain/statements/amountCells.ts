import { MAX_AMOUNT } from '@duemap/contracts';
import { normalizeDigits } from '@/domain/amountInput';
import type { MinorUnits } from '@/domain/money';
import { removeCurrencyCodes } from './currencyCodes';
import { countMatches } from './ranking';
import { parseDirection, type Direction } from './rowTerms';
import { DECIMAL_SEPARATORS, type DecimalSeparator } from './statement';

const MAX_CELL_LENGTH = 40;

/** Enough amounts to outvote a few mistyped ones. */
const SEPARATOR_SAMPLE_SIZE = 200;

/** The text before the number, the number, and the text after it. */
const AMOUNT_PARTS = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,](?:--?)?(?= |$))?(\D*)$/;
const CURRENCY_SIGN =
  /(?:US|CA|AU)?\$|[€£₺¥₹]|د\.? ?إ\.?|درهم|(?:euros?|USD|EUR|GBP|TRY|AED|TL|Dhs?|CAD|AUD|CHF|SAR)(?![a-z])\.?/gi;
const MINUS_SIGN = /[-−–—]/;

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?$/,
};

export interface AmountCell {
  /** Negative after a minus sign or in parentheses. */
  value: MinorUnits;
  /** A mark such as `CR` or `(B)` beside the number. */
  direction: Direction | null;
}

function parseMagnitude(text: string, decimalSeparator: DecimalSeparator): MinorUnits | null {
  const [, integer, fraction = ''] = NUMBER_PATTERNS[decimalSeparator].exec(text) ?? [];
  if (integer === undefined) return null;
  // Three decimals are more likely a thousands group. More are a spreadsheet's floating-point error.
  if (fraction.length === 3 && !fraction.endsWith('0')) return null;
  const truncated = Number(integer.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2));
  const magnitude = truncated + (Number(fraction[2]) >= 5 ? 1 : 0);
  return magnitude <= MAX_AMOUNT ? magnitude : null;
}

export function parseAmountCell(
  cell: string,
  decimalSeparator: DecimalSeparator,
): AmountCell | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  const text = normalizeDigits(cell)
    .replace(/[٬،]/g, decimalSeparator === '.' ? ',' : '.')
    .replace('٫', decimalSeparator);
  const [, prefix = '', digits, suffix = ''] =
    AMOUNT_PARTS.exec(removeCurrencyCodes(text.replace(CURRENCY_SIGN, ''))) ?? [];
  const magnitude = digits === undefined ? null : parseMagnitude(digits, decimalSeparator);
  if (magnitude === null) return null;

  const affixes = prefix + suffix;
  const mark = affixes.replace(/[-−–—+() ]/g, '');
  const direction = mark === '' ? null : parseDirection(mark);
  if (mark !== '' && direction === null) return null;
  const isNegative = MINUS_SIGN.test(affixes) || (prefix.includes('(') && suffix.includes(')'));
  return { value: isNegative ? 0 - magnitude : magnitude, direction };
}

export function isAmountCell(cell: string): boolean {
  return DECIMAL_SEPARATORS.some((separator) => parseAmountCell(cell, separator) !== null);
}

/** Banks fill the unused one of a debit and a credit column with nothing or with a dash. */
export function isBlankAmount(cell: string): boolean {
  return /^[-−–—]*$/.test(cell);
}

/** Returns the separator under which more of `cells` are amounts, or `null` on a tie. */
export function findDecimalSeparator(cells: readonly string[]): DecimalSeparator | null {
  // `1.234` is invalid with a decimal point but is no evidence against one.
  const decisiveCells = cells
    .filter((cell) => !/^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(cell))
    .slice(0, SEPARATOR_SAMPLE_SIZE);
  const countAmounts = (separator: DecimalSeparator): number =>
    countMatches(decisiveCells, (cell) => parseAmountCell(cell, separator) !== null);
  const difference = countAmounts('.') - countAmounts(',');
  if (difference === 0) return null;
  return difference > 0 ? '.' : ',';
}
