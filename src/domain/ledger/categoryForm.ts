import { z } from 'zod';
import { nameField } from '@/domain/fieldSchemas';
import { normalizeSearchText } from '@/domain/searchText';
import { CATEGORY_ICON_NAMES, type CategoryIconName } from './categories';

interface CategoryFormValues {
  name: string;
  icon: CategoryIconName;
  colorIndex: number;
}

export function createCategorySchema(
  usedNames: readonly string[],
): z.ZodType<CategoryFormValues, CategoryFormValues> {
  const normalizedNames = usedNames.map(normalizeSearchText);
  return z.object({
    name: nameField.refine(
      (name) => !normalizedNames.includes(normalizeSearchText(name)),
      'ledger:categories.nameTaken',
    ),
    icon: z.enum(CATEGORY_ICON_NAMES),
    colorIndex: z.number(),
  });
}
