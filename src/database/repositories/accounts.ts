import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { accounts, transactions } from '@/database/schema';
import type { Account, AccountWithBalance } from '@/domain/ledger/accounts';

export function listAccounts(db: Sql): Promise<Account[]> {
  return db
    .select()
    .from(accounts)
    .orderBy(accounts.isDemo, accounts.createdAt, sql`rowid`);
}

export async function findAccount(db: Sql, accountId: string): Promise<Account | null> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  return account ?? null;
}

/** Adds the balance to each of `allAccounts` that is not a card. Cards derive their own. */
export async function listAssetAccounts(
  db: Sql,
  allAccounts: readonly Account[],
): Promise<AccountWithBalance[]> {
  const rows = await db.values<[string, number]>(sql`
    select id,
      (select coalesce(sum(amount), 0) from transactions where account_id = accounts.id) +
      (select coalesce(sum(to_amount), 0) from transactions where to_account_id = accounts.id)
    from accounts where type <> 'card'`);
  const changes = new Map(rows);
  return allAccounts.flatMap((account) => {
    const change = changes.get(account.id);
    return change === undefined ? [] : { ...account, balance: account.openingBalance + change };
  });
}

/**
 * Deletes an account with its transactions and recurring rules. A transfer that it sent moves to the
 * receiving account, so that no other balance changes.
 */
export async function deleteAccountRows(db: Sql, accountId: string): Promise<void> {
  await db
    .update(transactions)
    .set({
      accountId: sql`to_account_id`,
      amount: sql`to_amount`,
      toAccountId: null,
      toAmount: null,
      importId: null,
      importHash: null,
    })
    .where(
      and(
        eq(transactions.accountId, accountId),
        isNotNull(transactions.toAccountId),
        // A card's balance counts the payment itself, which stays.
        isNull(transactions.paymentId),
      ),
    );
  await db.delete(accounts).where(eq(accounts.id, accountId));
}
