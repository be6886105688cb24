import { findPaymentRecord } from '@/database/repositories/payments';
import {
  createTransactionRecord,
  deleteTransactionRow,
  findTransaction,
  upsertTransaction,
  type TransactionRecord,
} from '@/database/repositories/transactions';
import type { IsoDate } from '@/domain/dates';
import { canTransfer } from '@/domain/ledger/entryForm';
import { createTemplate, type EntryInput } from '@/domain/ledger/transactions';
import type { Payment } from '@/domain/payments';
import { UserError } from '@/domain/userError';
import {
  deleteCardPayment,
  logCardPayment,
  updateCardPayment,
} from '@/stores/cards/cardPaymentActions';
import { findCardRecord } from '@/stores/cards/cardsStore';
import type { Stores } from '@/stores/createStores';
import { deleteLoanPayment, logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { findLoanSummary } from '@/stores/loans/loansStore';
import type { Undo } from '@/stores/undo';
import { requireAccount } from './ledgerSelectors';

export interface TransactionInput extends EntryInput {
  id: string;
  date: IsoDate;
}

/** A payment and the transfer that mirrors it share one id. */
async function findPayment(stores: Stores, transactionId: string): Promise<Payment | undefined> {
  const record = await stores.database.read((db) => findPaymentRecord(db, transactionId));
  return record?.payment;
}

/** Replaces row `id` with what `change` makes of it, where `null` is no row. */
async function changeRow(
  { database }: Stores,
  id: string,
  change: (previous: TransactionRecord | null) => TransactionRecord | null,
): Promise<Undo> {
  const previous = await database.write(async (db) => {
    const stored = await findTransaction(db, id);
    const next = change(stored);
    await (next ? upsertTransaction(db, next) : deleteTransactionRow(db, id));
    return stored;
  });
  return () =>
    database.write((db) =>
      previous ? upsertTransaction(db, previous) : deleteTransactionRow(db, id),
    );
}

function saveRow(stores: Stores, input: TransactionInput): Promise<Undo> {
  const { id, date } = input;
  const template = createTemplate(input);
  return changeRow(stores, id, (previous) => {
    const account = requireAccount(stores, template.accountId);
    if (
      template.toAccountId &&
      !canTransfer(account, requireAccount(stores, template.toAccountId))
    ) {
      throw new UserError('ledger:entry.destinationRequired');
    }
    const createdAt = stores.services.clock.now().getTime();
    return createTransactionRecord({
      createdAt,
      ...previous,
      ...template,
      id,
      date,
      isDemo: account.isDemo,
    });
  });
}

/** A transfer to a card or a loan is that debt's payment, which writes the one ledger row itself. */
export async function saveTransaction(stores: Stores, input: TransactionInput): Promise<Undo> {
  const { id } = input;
  const existing = await findPayment(stores, id);
  const destinationId = existing?.targetId ?? createTemplate(input).toAccountId;
  if (destinationId === null) return saveRow(stores, input);

  const payment = {
    amount: input.toAmount ?? input.amount,
    date: input.date,
    sourceAccountId: input.accountId,
    sourceAmount: input.amount,
    note: input.note || undefined,
  };
  if (findCardRecord(stores, destinationId)) {
    return existing
      ? updateCardPayment(stores, { ...payment, paymentId: id })
      : logCardPayment(stores, { ...payment, id, cardId: destinationId });
  }
  if (findLoanSummary(stores, destinationId)) {
    return logLoanPayment(stores, { ...payment, id, loanId: destinationId });
  }
  return saveRow(stores, input);
}

/** Deleting the transfer of a card or loan payment deletes the payment too. */
export async function deleteTransaction(stores: Stores, id: string): Promise<Undo> {
  const payment = await findPayment(stores, id);
  if (!payment) return changeRow(stores, id, () => null);
  return payment.targetType === 'card'
    ? deleteCardPayment(stores, { cardId: payment.targetId, paymentId: id })
    : deleteLoanPayment(stores, id);
}
