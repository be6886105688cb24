import { groupBy } from '@/domain/collections';
import { compareDates, toEpochDay, type IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { StatementTransaction } from './statement';

/** How long a bank may take to post a payment or a transfer. */
export const POSTING_DELAY_DAYS = 5;

/** `imported`: by an earlier import. `payment`: logged on a card or loan. `entered`: in the ledger. */
export type DuplicateKind = 'imported' | 'payment' | 'entered';

export interface HashedTransaction extends StatementTransaction {
  hash: string;
}

/** Money movement that is already recorded, signed as the statement would show it. */
export interface RecordedEntry {
  date: IsoDate;
  amount: MinorUnits;
  kind: 'payment' | 'transfer' | 'recurring' | 'other';
}

export function getHashText({ date, amount, description }: StatementTransaction): string {
  return `${date}|${amount}|${description.toLowerCase()}`;
}

/** Pairs each entry with at most one transaction of the same amount, earliest first. */
export function matchEntries(
  transactions: readonly StatementTransaction[],
  entries: readonly RecordedEntry[],
): Map<StatementTransaction, RecordedEntry> {
  const windows = entries
    .map((entry) => {
      const day = toEpochDay(entry.date);
      const delay = entry.kind === 'other' ? 0 : POSTING_DELAY_DAYS;
      return { entry, firstDay: day - delay, lastDay: day + delay };
    })
    .sort((left, right) => left.lastDay - right.lastDay);
  const windowsByAmount = groupBy(windows, ({ entry }) => entry.amount);
  const candidates = transactions
    .filter(({ amount }) => windowsByAmount.has(amount))
    .sort((left, right) => compareDates(left.date, right.date));

  const matches = new Map<StatementTransaction, RecordedEntry>();
  for (const transaction of candidates) {
    const day = toEpochDay(transaction.date);
    const openWindows = windowsByAmount.get(transaction.amount) ?? [];
    const index = openWindows.findIndex(
      ({ firstDay, lastDay }) => firstDay <= day && day <= lastDay,
    );
    const [match] = index < 0 ? [] : openWindows.splice(index, 1);
    if (match) matches.set(transaction, match.entry);
  }
  return matches;
}

/**
 * Flags as many occurrences of a hash as the account already has, so that two identical rows of a
 * file are two purchases. The other rows are then matched with what the user recorded.
 */
export function findDuplicates(
  transactions: readonly HashedTransaction[],
  importedCounts: ReadonlyMap<string, number>,
  entries: readonly RecordedEntry[],
): Map<StatementTransaction, DuplicateKind> {
  const duplicates = new Map<StatementTransaction, DuplicateKind>();
  const remainingCounts = new Map(importedCounts);
  for (const transaction of transactions) {
    const remainingCount = remainingCounts.get(transaction.hash) ?? 0;
    if (remainingCount === 0) continue;
    duplicates.set(transaction, 'imported');
    remainingCounts.set(transaction.hash, remainingCount - 1);
  }

  const otherTransactions = transactions.filter((transaction) => !duplicates.has(transaction));
  for (const transaction of matchEntries(otherTransactions, entries).keys()) {
    duplicates.set(transaction, 'entered');
  }
  return duplicates;
}
