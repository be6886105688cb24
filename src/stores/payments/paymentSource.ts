import { eq } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import { accounts } from '@/database/schema';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import type { Money } from '@/domain/money';
import type { PaymentSource } from '@/domain/payments';

/** Returns the debit of `accountId` for `payment`, or `null` with no such account or no rate. */
export async function resolvePaymentSource(
  db: Sql,
  accountId: string | null,
  payment: Money,
  rates: ExchangeRates,
): Promise<PaymentSource | null> {
  if (accountId === null) return null;
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  const amount = account ? convertAmount(payment, account.currency, rates) : null;
  return amount === null ? null : { accountId, amount };
}
