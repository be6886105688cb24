import { normalizeSearchText } from '@/domain/searchText';

/** Reduces a header or a label to lowercase words without diacritics, digits or punctuation. */
export function toWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z\u0621-\u064a]+/g, ' ')
    .trim();
}

/** Each argument is a regular expression source in natural spelling, matched against `toWords`. */
export function matchAnywhere(...sources: string[]): RegExp {
  return new RegExp(normalizeSearchText(sources.join('|')));
}

export function matchWhole(...sources: string[]): RegExp {
  return matchAnywhere(`^(?:${sources.join('|')})$`);
}
