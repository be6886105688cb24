import type { Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { findAccount } from '@/database/repositories/accounts';
import { listUnlinkedRows } from '@/database/repositories/importMatches';
import {
  findPaymentRecord,
  NO_PAYMENT_ROWS,
  PENDING_DEBIT_AMOUNT,
  replacePaymentRows,
  unlinkDebit,
  type PaymentRecord,
} from '@/database/repositories/payments';
import {
  createTransactionRecord,
  type TransactionRecord,
} from '@/database/repositories/transactions';
import { getDebtItem, type DebtRecord } from '@/domain/debtRecord';
import { convertAmount, type ExchangeRates } from '@/domain/exchangeRates';
import { assertLinkable } from '@/domain/ledger/entryForm';
import { roundAmount, type MinorUnits } from '@/domain/money';
import { getExpectedPosting, getSearchRange, matchPostings } from '@/domain/paymentPostings';
import type { Payment } from '@/domain/payments';
import { UserError } from '@/domain/userError';

/** Overrides for the ledger transfer that mirrors a payment. */
export interface TransferOptions {
  /** Defaults to the debt's payment account. `null` debits no account. */
  sourceAccountId?: string | null;
  /** The debit in the source account's currency. Defaults to the payment at the latest rate. */
  sourceAmount?: MinorUnits;
  /** Defaults to the debt's name. */
  note?: string;
}

interface PaymentContext {
  debt: DebtRecord;
  rates: ExchangeRates;
  transfer?: TransferOptions;
}

/**
 * Returns `null` for a payment from no account. With no exchange rate it throws, except for an
 * automatic payment, whose refusal would cause a false overdue. That debit waits for the rate.
 */
async function createDebit(
  db: Sql,
  payment: Payment,
  { debt, rates, transfer = {} }: PaymentContext,
): Promise<TransactionRecord | null> {
  const target = getDebtItem(debt);
  const { sourceAccountId = target.paymentAccountId, note = target.name } = transfer;
  if (sourceAccountId === null) return null;

  const account = await findAccount(db, sourceAccountId);
  if (!account) throw new UserError('common:notFound.title');
  assertLinkable(target, account);
  const money = { amount: payment.amount, currency: target.currency };
  const amount = transfer.sourceAmount ?? convertAmount(money, account.currency, rates);
  if (amount === null && !payment.isAutomatic) {
    throw new UserError('cards:errors.missingRate', { account: account.name });
  }
  return createTransactionRecord({
    id: payment.id,
    accountId: account.id,
    date: payment.date,
    amount: amount ? -amount : PENDING_DEBIT_AMOUNT,
    type: 'transfer',
    toAccountId: payment.targetType === 'card' ? payment.targetId : null,
    toAmount: payment.amount,
    note,
    paymentId: payment.id,
    createdAt: payment.createdAt,
    isDemo: payment.isDemo,
  });
}

async function findImportedDebit(
  db: Sql,
  { payment, debit, debt }: { payment: Payment; debit: TransactionRecord; debt: DebtRecord },
): Promise<TransactionRecord | undefined> {
  const expected = getExpectedPosting(debt, payment, debit.amount);
  const range = getSearchRange(expected);
  const rows = await listUnlinkedRows(db, debit.accountId, range);
  const candidates = rows.map((record) => ({ ...record, description: record.note, record }));
  const [match] = matchPostings(candidates, [expected], range.startDate).keys();
  return match?.record;
}

/**
 * Inserts or replaces a payment and the one ledger row that debits its account. When a statement
 * import has already brought that debit, the imported row becomes the payment's.
 */
export async function writePayment(
  db: Sql,
  payment: Payment,
  context: PaymentContext,
): Promise<Revert> {
  const stored = await findPaymentRecord(db, payment.id);
  const previous = stored ?? NO_PAYMENT_ROWS;
  const debit = await createDebit(db, payment, context);
  if (!debit) {
    return replacePaymentRows(db, previous, { payment, source: stored && unlinkDebit(stored) });
  }
  if (previous.source) {
    const { importId, importHash } = previous.source;
    const source = { ...debit, importId, importHash };
    return replacePaymentRows(db, previous, { payment, source });
  }

  const imported = await findImportedDebit(db, { payment, debit, debt: context.debt });
  if (!imported) return replacePaymentRows(db, previous, { payment, source: debit });
  const { date, amount, importId, importHash } = imported;
  const note = context.transfer?.note ?? imported.note;
  const source = createTransactionRecord({ ...debit, date, amount, note, importId, importHash });
  return replacePaymentRows(db, { ...previous, source: imported }, { payment, source });
}

/** An edited payment keeps its account, exchange rate and note, unless `changes` names others. */
export function getEditedTransfer(
  { payment, source }: PaymentRecord,
  changes: TransferOptions & { amount: MinorUnits },
): TransferOptions {
  const { sourceAccountId = source?.accountId ?? null } = changes;
  const amountAtSavedRate =
    source?.accountId === sourceAccountId
      ? roundAmount((-source.amount * changes.amount) / payment.amount)
      : undefined;
  return {
    sourceAccountId,
    sourceAmount: changes.sourceAmount ?? amountAtSavedRate,
    note: changes.note ?? (source?.note || undefined),
  };
}
