import { getCategoryAppearance } from '@/components/ledger/categoryAppearance';
import type { Option } from '@/components/ui/OptionSheet';
import { useCategoryName, useLedger } from '@/hooks/useLedger';

export function useExpenseCategoryOptions(): Option<string>[] {
  const getCategoryName = useCategoryName();
  return useLedger()
    .categories.filter(({ kind }) => kind === 'expense')
    .map((category) => ({
      ...getCategoryAppearance(category),
      value: category.id,
      label: getCategoryName(category.id),
    }));
}
