import {
  AMOUNT_MASK,
  MINOR_UNITS_PER_MAJOR_UNIT,
  type Currency,
  type MinorUnits,
} from '@duemap/contracts';
import { roundAmount } from '@/domain/money';
import { REGION_PROFILES } from '@/domain/regions';
import type { Settings } from '@/domain/settings';
import { isRightToLeft } from './createI18n';

const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  TRY: '₺',
  AED: 'AED',
};

const MINUS = '−';
const NO_BREAK_SPACE = '\u00a0';
const COMPACT_UNITS = ['', 'k', 'M', 'B', 'T'];

export interface AmountOptions {
  /** Prefixes a positive amount with a plus sign. */
  showsPlus?: boolean;
  /** Rounds to whole currency units. */
  hidesCents?: boolean;
}

export interface AmountParts {
  sign: string;
  prefix: string;
  integer: string;
  /** The decimal separator and the cents, then the symbol where it follows the number. */
  suffix: string;
}

export interface NumberFormatter {
  /** `$1,250.00`, or the mask in Privacy Mode. */
  amount(amount: MinorUnits, currency: Currency, options?: AmountOptions): string;
  /** The pieces of `amount`. In Privacy Mode `integer` is the mask and the rest is empty. */
  amountParts(amount: MinorUnits, currency: Currency, options?: AmountOptions): AmountParts;
  /** `$1.7k`, for day cells and chart axes, or the mask. A three-letter symbol is left out. */
  compactAmount(amount: MinorUnits, currency: Currency): string;
  /** `1250.00`, as the initial text of an amount field. Never masked. */
  amountInput(amount: MinorUnits): string;
  /** `0.25` gives `25%`. */
  percent(ratio: number, maxFractionDigits?: number): string;
  number(value: number, maxFractionDigits?: number): string;
  /** `19.99`, ungrouped, as the initial text of a decimal field. */
  numberInput(value: number): string;
}

/** Formats by the region's separators, which are the ones that amount fields parse. */
export function createNumberFormatter({
  language,
  region,
  privacyMode,
}: Pick<Settings, 'language' | 'region' | 'privacyMode'>): NumberFormatter {
  const { decimalSeparator, groupSeparator, currencyPosition } = REGION_PROFILES[region];

  /** Keeps signs and symbols on their side of the digits inside right-to-left text. */
  function isolateDirection(text: string): string {
    return isRightToLeft(language) ? `\u2066${text}\u2069` : text;
  }

  function groupDigits(integer: number | string): string {
    return String(integer).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  }

  function formatNumber(value: number, maxFractionDigits = 0): string {
    const rounded = Number(value.toFixed(maxFractionDigits));
    const [integer = '', fraction] = String(Math.abs(rounded)).split('.');
    const sign = rounded < 0 ? MINUS : '';
    return sign + groupDigits(integer) + (fraction ? decimalSeparator + fraction : '');
  }

  function formatCents(amount: MinorUnits): string {
    return (
      decimalSeparator + String(Math.abs(amount) % MINOR_UNITS_PER_MAJOR_UNIT).padStart(2, '0')
    );
  }

  function getAmountParts(
    amount: MinorUnits,
    currency: Currency,
    { showsPlus = false, hidesCents = false }: AmountOptions = {},
  ): AmountParts {
    if (privacyMode) return { sign: '', prefix: '', integer: AMOUNT_MASK, suffix: '' };
    const symbol = CURRENCY_SYMBOLS[currency];
    const majorUnits = Math.abs(amount) / MINOR_UNITS_PER_MAJOR_UNIT;
    const cents = hidesCents ? '' : formatCents(amount);
    const isSymbolFirst = currencyPosition === 'before';
    const plus = showsPlus && amount > 0 ? '+' : '';
    return {
      sign: amount < 0 ? MINUS : plus,
      prefix: isSymbolFirst ? symbol + (symbol.length > 1 ? NO_BREAK_SPACE : '') : '',
      integer: groupDigits(hidesCents ? roundAmount(majorUnits) : Math.floor(majorUnits)),
      suffix: isSymbolFirst ? cents : cents + NO_BREAK_SPACE + symbol,
    };
  }

  function formatCompactAmount(amount: MinorUnits, currency: Currency): string {
    if (privacyMode) return AMOUNT_MASK;
    let value = Math.abs(amount) / MINOR_UNITS_PER_MAJOR_UNIT;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < COMPACT_UNITS.length - 1) {
      value /= 1000;
      unitIndex += 1;
    }
    const hasFraction = unitIndex > 0 ? value < 10 : value < 1;
    const digits = formatNumber(value, hasFraction ? 1 : 0) + COMPACT_UNITS[unitIndex];
    const symbol = CURRENCY_SYMBOLS[currency].length > 1 ? '' : CURRENCY_SYMBOLS[currency];
    const text = currencyPosition === 'before' ? symbol + digits : digits + symbol;
    return isolateDirection(amount < 0 ? MINUS + text : text);
  }

  function formatPercent(ratio: number, maxFractionDigits = 0): string {
    const digits = formatNumber(Math.abs(ratio) * 100, maxFractionDigits);
    const sign = ratio < 0 && digits !== '0' ? MINUS : '';
    if (language === 'tr') return `${sign}%${digits}`;
    const space = ['de', 'fr', 'es'].includes(language) ? NO_BREAK_SPACE : '';
    return isolateDirection(`${sign}${digits}${space}%`);
  }

  return {
    amount(amount, currency, options) {
      const { sign, prefix, integer, suffix } = getAmountParts(amount, currency, options);
      return isolateDirection(sign + prefix + integer + suffix);
    },
    amountParts: getAmountParts,
    compactAmount: formatCompactAmount,
    amountInput: (amount) =>
      Math.floor(Math.abs(amount) / MINOR_UNITS_PER_MAJOR_UNIT) + formatCents(amount),
    percent: formatPercent,
    number: formatNumber,
    numberInput: (value) => String(value).replace('.', decimalSeparator),
  };
}
