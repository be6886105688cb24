import type { i18n as I18n } from 'i18next';
import { BUILT_IN_CATEGORIES, type Category } from '@/domain/ledger/categories';

/** Returns the user's name for `category`, its translated name, or "Uncategorized" for none. */
export function getCategoryName(
  i18n: I18n,
  category: Pick<Category, 'id' | 'name'> | undefined,
): string {
  if (category?.name) return category.name;
  const builtIn = BUILT_IN_CATEGORIES.find(({ id }) => id === category?.id);
  return i18n.t(builtIn ? `ledger:categoryNames.${builtIn.id}` : 'ledger:uncategorized');
}
