import {
  findPaymentRecord,
  NO_PAYMENT_ROWS,
  replacePaymentRows,
} from '@/database/repositories/payments';
import {
  createTransactionRecord,
  deleteTransactionRow,
  findTransaction,
  upsertTransaction,
} from '@/database/repositories/transactions';
import type { IsoDate } from '@/domain/dates';
import { createTemplate, type EntryInput } from '@/domain/ledger/transactions';
import type { Payment } from '@/domain/payments';
import { logCardPayment, updateCardPayment } from '@/stores/cards/cardPaymentActions';
import { findCardRecord } from '@/stores/cards/cardsStore';
import type { Stores } from '@/stores/createStores';
import { logLoanPayment } from '@/stores/loans/loanPaymentActions';
import { findLoanSummary } from '@/stores/loans/loansStore';
import type { Undo } from '@/stores/undo';
import { assertLinkedAccount, requireAccount } from './ledgerSelectors';
import { writeLedgerWithUndo } from './writeLedger';

export interface TransactionInput extends EntryInput {
  id: string;
  date: IsoDate;
}

/** A payment and the transfer that mirrors it share one id. */
async function findPayment(stores: Stores, transactionId: string): Promise<Payment | undefined> {
  const record = await stores.database.read((db) => findPaymentRecord(db, transactionId));
  return record?.payment;
}

function saveRow(stores: Stores, input: TransactionInput): Promise<Undo> {
  const { id, date } = input;
  const template = createTemplate(input);
  return writeLedgerWithUndo(stores, async (db) => {
    const account = requireAccount(stores, template.accountId);
    assertLinkedAccount(stores, account, template.toAccountId);
    const previous = await findTransaction(db, id);
    const createdAt = stores.services.clock.now().getTime();
    const { isDemo } = account;
    const record = createTransactionRecord({
      createdAt,
      ...previous,
      ...template,
      id,
      date,
      isDemo,
    });
    await upsertTransaction(db, record);
    return (laterDb) =>
      previous ? upsertTransaction(laterDb, previous) : deleteTransactionRow(laterDb, id);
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
export function deleteTransaction(stores: Stores, id: string): Promise<Undo> {
  return writeLedgerWithUndo(stores, async (db) => {
    const record = await findPaymentRecord(db, id);
    const rows = record ?? { payment: null, source: await findTransaction(db, id) };
    return replacePaymentRows(db, rows, NO_PAYMENT_ROWS);
  });
}
