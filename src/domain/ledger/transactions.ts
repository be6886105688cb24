import type { IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';

/** An adjustment corrects a balance. Like a transfer, it is neither income nor spending. */
export const TRANSACTION_TYPES = ['income', 'expense', 'transfer', 'adjustment'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** What a user enters. A refund is stored as an expense with a positive amount. */
export const ENTRY_KINDS = ['expense', 'income', 'transfer', 'refund'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** The fields that a transaction shares with the recurring rule that posts it. */
export interface TransactionTemplate {
  accountId: string;
  type: TransactionType;
  /** In the account's currency. Negative for money that leaves the account. */
  amount: MinorUnits;
  categoryId: string | null;
  toAccountId: string | null;
  /** What a transfer adds to its destination, in the destination's currency. */
  toAmount: MinorUnits | null;
  note: string;
}

export interface Transaction extends TransactionTemplate {
  id: string;
  date: IsoDate;
  paymentId: string | null;
  recurringId: string | null;
}

export interface EntryInput {
  kind: EntryKind;
  accountId: string;
  /** Positive. `kind` gives the direction. */
  amount: MinorUnits;
  categoryId: string | null;
  /** The account, card or loan that a transfer goes to. */
  destinationId: string | null;
  /** What a transfer between currencies delivers. `null` means the same as `amount`. */
  toAmount: MinorUnits | null;
  note: string;
}

export function createTemplate(input: EntryInput): TransactionTemplate {
  const { kind, accountId, amount } = input;
  const isTransfer = kind === 'transfer';
  return {
    accountId,
    type: kind === 'refund' ? 'expense' : kind,
    amount: isTransfer || kind === 'expense' ? -amount : amount,
    categoryId: isTransfer ? null : input.categoryId,
    toAccountId: isTransfer ? input.destinationId : null,
    toAmount: isTransfer ? (input.toAmount ?? amount) : null,
    note: input.note,
  };
}

/** True for a transfer from an account that was deleted, or that an imported statement leaves out. */
export function isIncomingTransfer({ type, amount }: TransactionTemplate): boolean {
  return type === 'transfer' && amount > 0;
}

export function getEntryKind({ type, amount }: TransactionTemplate): EntryKind | 'adjustment' {
  return type === 'expense' && amount > 0 ? 'refund' : type;
}
