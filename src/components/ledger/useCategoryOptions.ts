import type { Option } from '@/components/ui/OptionSheet';
import type { CategoryKind } from '@/domain/ledger/categories';
import { useCategoryName, useLedger } from '@/hooks/useLedger';
import { getCategoryAppearance } from './categoryAppearance';

/** Lists the categories of `kind`, or all of them. */
export function useCategoryOptions(kind?: CategoryKind): Option<string>[] {
  const { categories } = useLedger();
  const getCategoryName = useCategoryName();
  return categories
    .filter((category) => kind === undefined || category.kind === kind)
    .map((category) => ({
      value: category.id,
      label: getCategoryName(category.id),
      ...getCategoryAppearance(category),
    }));
}
