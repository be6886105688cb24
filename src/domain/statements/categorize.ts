import type { CategoryKind } from '@/domain/ledger/categories';
import { normalizeSearchText } from '@/domain/searchText';
import { memoize } from './memoize';
import type { StatementTransaction } from './statement';
import { toWords } from './terms';

/** Shorter text, such as `CHECK` or `POS`, does not identify a merchant without its number. */
const MIN_MERCHANT_LENGTH = 6;
const MAX_LABEL_COUNT = 100;

export interface NamedCategory {
  id: string;
  kind: CategoryKind;
  /** Every name that a file may use for it. */
  names: string[];
}

export interface CategorizedNote {
  searchText: string;
  categoryId: string;
}

/** Indexes notes without their dates and reference numbers. `null` marks conflicting categories. */
function indexByMerchant(notes: readonly CategorizedNote[]): Map<string, string | null> {
  const categoryIds = new Map<string, string | null>();
  for (const { searchText, categoryId } of notes) {
    const merchant = toWords(searchText);
    if (merchant.length < MIN_MERCHANT_LENGTH) continue;
    const isConflict = categoryIds.has(merchant) && categoryIds.get(merchant) !== categoryId;
    categoryIds.set(merchant, isConflict ? null : categoryId);
  }
  return categoryIds;
}

/** Prefers the whole label, then a category whose name is part of it, as in `Food & Drink`. */
function findCategoryByLabel(
  categories: readonly NamedCategory[],
  label: string,
): NamedCategory | undefined {
  const words = toWords(label);
  if (words === '') return undefined;
  return (
    categories.find(({ names }) => names.some((name) => toWords(name) === words)) ??
    categories.find(({ names }) =>
      names.some((name) => ` ${words} `.includes(` ${toWords(name)} `)),
    )
  );
}

/** Returns the function that finds the category given to a description before, or the file's. */
export function createCategoryFinder(
  categories: readonly NamedCategory[],
  notes: readonly CategorizedNote[],
): (transaction: StatementTransaction) => NamedCategory | undefined {
  const idsByNote = new Map(notes.map(({ searchText, categoryId }) => [searchText, categoryId]));
  const idsByMerchant = indexByMerchant(notes);
  const findLearned = memoize((description) => {
    if (notes.length === 0) return undefined;
    const categoryId =
      idsByNote.get(normalizeSearchText(description)) ?? idsByMerchant.get(toWords(description));
    return categories.find(({ id }) => id === categoryId);
  });
  const findLabeled = memoize((label) => findCategoryByLabel(categories, label));
  return ({ description, category }) => findLearned(description) ?? findLabeled(category);
}

/** Returns the distinct category labels of `transactions` that name none of `categories`. */
export function listUnknownLabels(
  categories: readonly NamedCategory[],
  transactions: readonly StatementTransaction[],
): string[] {
  const labels = [...new Set(transactions.map(({ category }) => category))];
  // A column with more values than this holds something other than categories.
  if (labels.length > MAX_LABEL_COUNT) return [];
  const labelsByWords = new Map(labels.map((label) => [toWords(label), label]));
  labelsByWords.delete('');
  return [...labelsByWords.values()].filter((label) => !findCategoryByLabel(categories, label));
}
