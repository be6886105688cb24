import { eq } from 'drizzle-orm';
import type { Sql } from '@/database/database';
import type { PaymentRecord } from '@/database/repositories/payments';
import { accounts } from '@/database/schema';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import { roundAmount, type MinorUnits } from '@/domain/money';
import type { Payment, PaymentTarget } from '@/domain/payments';
import { UserError } from '@/domain/userError';

/** Overrides for the ledger transfer that mirrors a payment. */
export interface TransferOptions {
  /** Defaults to the target's payment account. `null` debits no account. */
  sourceAccountId?: string | null;
  /** The debit in the source account's currency. Defaults to the payment at the latest rate. */
  sourceAmount?: MinorUnits;
  /** Defaults to the target's name. */
  note?: string;
}

interface PaymentContext {
  target: PaymentTarget;
  rates: ExchangeRates;
  transfer?: TransferOptions;
}

/**
 * Adds the debit of the source account to `payment`. With no exchange rate it throws, except for an
 * automatic payment, whose refusal would cause a false overdue. Home warns of that case beforehand.
 */
export async function createPaymentRecord(
  db: Sql,
  payment: Payment,
  { target, rates, transfer = {} }: PaymentContext,
): Promise<PaymentRecord> {
  const { sourceAccountId = target.paymentAccountId, note = target.name } = transfer;
  const recordWithoutDebit = { payment, note, source: null };
  if (sourceAccountId === null) return recordWithoutDebit;
  const [account] = await db.select().from(accounts).where(eq(accounts.id, sourceAccountId));
  if (!account) throw new UserError('common:notFound.title');

  const money = { amount: payment.amount, currency: target.currency };
  const amount = transfer.sourceAmount ?? convertAmount(money, account.currency, rates);
  if (amount !== null) return { payment, note, source: { accountId: account.id, amount } };
  if (payment.isAutomatic) return recordWithoutDebit;
  throw new UserError('cards:errors.missingRate', { account: account.name });
}

/** An edited payment keeps its account, exchange rate and note, unless `changes` names others. */
export function getEditedTransfer(
  { payment, source, note }: PaymentRecord,
  changes: TransferOptions & { amount: MinorUnits },
): TransferOptions {
  const { sourceAccountId = source?.accountId ?? null } = changes;
  const amountAtSavedRate =
    source?.accountId === sourceAccountId
      ? roundAmount((source.amount * changes.amount) / payment.amount)
      : undefined;
  return {
    sourceAccountId,
    sourceAmount: changes.sourceAmount ?? amountAtSavedRate,
    note: changes.note ?? (note || undefined),
  };
}
