import type { IsoDate } from '@/domain/dates';
import { NO_DESTINATION, type EntryFormValues } from '@/domain/ledger/entryForm';
import { getEntryKind, type TransactionTemplate } from '@/domain/ledger/transactions';
import type { Formatter } from '@/i18n/formatter';

export function createBlankValues(accountId: string, date: IsoDate): EntryFormValues {
  return {
    kind: 'expense',
    amount: '',
    accountId,
    categoryId: null,
    destinationId: NO_DESTINATION,
    toAmount: '',
    note: '',
    date,
  };
}

export function createStoredValues(
  entry: TransactionTemplate,
  date: IsoDate,
  format: Formatter,
): EntryFormValues {
  const kind = getEntryKind(entry);
  if (kind === 'adjustment') throw new Error('entry must not be an adjustment');
  return {
    kind,
    amount: format.amountInput(entry.amount),
    accountId: entry.accountId,
    categoryId: entry.categoryId,
    destinationId: kind === 'transfer' ? entry.toAccountId : NO_DESTINATION,
    toAmount: entry.toAmount === null ? '' : format.amountInput(entry.toAmount),
    note: entry.note,
    date,
  };
}
