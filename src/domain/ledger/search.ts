import type { Region } from '@duemap/contracts';
import { parseAmountInput } from '@/domain/amountInput';
import type { MinorUnits } from '@/domain/money';
import { normalizeSearchText } from '@/domain/searchText';

/** Matches a transaction whose note holds `text`, or that has one of `categoryIds` or `amount`. */
export interface SearchTerm {
  text: string;
  categoryIds: string[];
  amount: MinorUnits | null;
}

/** Returns one term for each word of `query`. */
export function parseSearchTerms(
  query: string,
  categories: readonly { id: string; name: string }[],
  region: Region,
): SearchTerm[] {
  const words = normalizeSearchText(query).match(/\S+/g) ?? [];
  return words.map((text) => ({
    text,
    categoryIds: categories
      .filter(({ name }) => normalizeSearchText(name).includes(text))
      .map(({ id }) => id),
    amount: parseAmountInput(text, region),
  }));
}
