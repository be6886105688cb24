import { deleteAccountRows } from '@/database/repositories/accounts';
import { createTransactionRecord, upsertTransaction } from '@/database/repositories/transactions';
import { accounts } from '@/database/schema';
import type { Account } from '@/domain/ledger/accounts';
import type { MinorUnits } from '@/domain/money';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';

export type AccountInput = Omit<Account, 'createdAt' | 'isDemo'>;

/** An existing account keeps its currency, which its transactions are in. */
export function saveAccount(stores: Stores, input: AccountInput): Promise<void> {
  const { name, type, openingBalance } = input;
  return stores.database.write(async (db) => {
    await db
      .insert(accounts)
      .values({ ...input, createdAt: stores.services.clock.now().getTime(), isDemo: false })
      .onConflictDoUpdate({ target: accounts.id, set: { name, type, openingBalance } });
  });
}

/** Records the difference between `balance` and the account's balance as an adjustment. */
export function adjustBalance(
  stores: Stores,
  accountId: string,
  balance: MinorUnits,
): Promise<void> {
  const { crypto, clock } = stores.services;
  return stores.database.write(async (db) => {
    const account = stores.ledger.getState().assetAccounts.find(({ id }) => id === accountId);
    if (!account) throw new UserError('common:notFound.title');
    if (balance === account.balance) return;
    const record = createTransactionRecord({
      id: crypto.createId(),
      accountId,
      date: stores.today.getState().today,
      type: 'adjustment',
      amount: balance - account.balance,
      createdAt: clock.now().getTime(),
      isDemo: account.isDemo,
    });
    await upsertTransaction(db, record);
  });
}

export function deleteAccount(stores: Stores, accountId: string): Promise<void> {
  return stores.database.write((db) => deleteAccountRows(db, accountId));
}
