import { sumInHomeCurrency, type HomeTotal } from '@/domain/exchangeRates';
import { isCashAccount, type Account } from '@/domain/ledger/accounts';
import { assertLinkable, type TransferParty } from '@/domain/ledger/entryForm';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';

/** Adds the cash, checking and savings accounts in the home currency. `null` when there is none. */
export function getCashBalance({ ledger, rates }: Stores): HomeTotal | null {
  const cashAccounts = ledger.getState().assetAccounts.filter(isCashAccount);
  if (cashAccounts.length === 0) return null;
  return sumInHomeCurrency(
    cashAccounts.map(({ balance, currency }) => ({ amount: balance, currency })),
    rates.getState(),
  );
}

export function requireAccount({ ledger }: Stores, accountId: string): Account {
  const account = ledger.getState().accounts.find(({ id }) => id === accountId);
  if (!account) throw new UserError('common:notFound.title');
  return account;
}

/** Throws when `item` names an account that is missing, or on the other side of the demo. */
export function assertLinkedAccount(
  stores: Stores,
  item: TransferParty,
  accountId: string | null,
): void {
  if (accountId !== null) assertLinkable(item, requireAccount(stores, accountId));
}
