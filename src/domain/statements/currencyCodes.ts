import { z } from 'zod';

const THREE_CAPITALS = /(?<![A-Za-z])[A-Z]{3}(?![A-Za-z])/g;

function isCurrencyCode(text: string): boolean {
  return z.regexes.currencyCode.test(text);
}

/** Returns the ISO 4217 codes in `text`. Only capitals count, since `all` and `top` are words. */
export function listCurrencyCodes(text: string): string[] {
  return text.match(THREE_CAPITALS)?.filter(isCurrencyCode) ?? [];
}

export function removeCurrencyCodes(text: string): string {
  return text.replace(THREE_CAPITALS, (letters) => (isCurrencyCode(letters) ? '' : letters));
}
