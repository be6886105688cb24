import { useFormContext, useWatch } from 'react-hook-form';
import type { Account } from '@/domain/ledger/accounts';
import type { EntryFormValues } from '@/domain/ledger/entryForm';
import { useLedger } from '@/hooks/useLedger';

/** Returns the account chosen in the entry form that provides the context. */
export function useEntryAccount(): Account | undefined {
  const { control } = useFormContext<EntryFormValues>();
  const accountId = useWatch({ control, name: 'accountId' });
  return useLedger().accounts.find(({ id }) => id === accountId);
}
