import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { EntryFormValues } from '@/domain/ledger/entryForm';
import { CategoryPicker } from './CategoryPicker';

export function EntryCategoryField(): ReactElement | null {
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [kind, categoryId] = useWatch({ control, name: ['kind', 'categoryId'] });
  if (kind === 'transfer') return null;
  return (
    <CategoryPicker
      kind={kind === 'income' ? 'income' : 'expense'}
      value={categoryId}
      onChange={(value) => setValue('categoryId', value, { shouldDirty: true })}
    />
  );
}
