import type { CardSummary } from '@/domain/cards/cardSummary';
import { groupBy } from '@/domain/collections';
import type { YearMonth } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates } from '@/domain/exchangeRates';
import type { AccountWithBalance } from '@/domain/ledger/accounts';
import type { TrackedLoan } from '@/domain/loans/trackLoan';
import { sumBy, type Currency, type MinorUnits, type Money } from '@/domain/money';

export interface NetWorthSnapshot {
  month: YearMonth;
  value: MinorUnits;
  currency: Currency;
  isDemo: boolean;
}

/** Positive for an asset and negative for a debt. */
interface Holding extends Money {
  isDemo: boolean;
}

/** Savings goals are left out, because their money is already in an account. */
export function listHoldings(
  accounts: readonly AccountWithBalance[],
  cards: readonly Pick<CardSummary, 'card' | 'balance'>[],
  loans: readonly TrackedLoan[],
): Holding[] {
  const toHolding = ({ currency, isDemo }: Omit<Holding, 'amount'>, amount: number): Holding => ({
    amount,
    currency,
    isDemo,
  });
  return [
    ...accounts.map((account) => toHolding(account, account.balance)),
    ...cards.map(({ card, balance }) => toHolding(card, -balance)),
    ...loans.map(({ loan, balance }) => toHolding(loan, -balance)),
  ];
}

/** Returns a snapshot of the user's own holdings and one of the demo's, where there are any. */
export function createSnapshots(
  month: YearMonth,
  holdings: readonly Holding[],
  rates: ExchangeRates,
): NetWorthSnapshot[] {
  return [false, true].flatMap((isDemo) => {
    const group = holdings.filter((holding) => holding.isDemo === isDemo);
    if (group.length === 0) return [];
    const value = sumInHomeCurrency(group, rates).total;
    return [{ month, value, currency: rates.homeCurrency, isDemo }];
  });
}

/** Leaves out months in another currency, since converting them would change them with the rate. */
export function sumSnapshotsByMonth(
  snapshots: readonly NetWorthSnapshot[],
  currency: Currency,
): Pick<NetWorthSnapshot, 'month' | 'value'>[] {
  const comparableSnapshots = snapshots.filter((snapshot) => snapshot.currency === currency);
  return [...groupBy(comparableSnapshots, ({ month }) => month)].map(([month, group]) => ({
    month,
    value: sumBy(group, ({ value }) => value),
  }));
}
