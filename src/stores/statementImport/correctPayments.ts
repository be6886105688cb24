import type { Sql } from '@/database/database';
import { findPaymentRecord } from '@/database/repositories/payments';
import { getDebtItem } from '@/domain/debtRecord';
import type { Account } from '@/domain/ledger/accounts';
import type { ExpectedPosting } from '@/domain/paymentPostings';
import type { PlannedRow } from '@/domain/statements/planImport';
import type { Stores } from '@/stores/createStores';
import { getEditedTransfer, writePayment } from '@/stores/payments/writePayment';

/** Gives each logged payment the amount of its row on the statement of `account`, where they differ. */
export async function correctPayments(
  db: Sql,
  stores: Stores,
  account: Account,
  postings: readonly [PlannedRow, ExpectedPosting][],
): Promise<void> {
  const rates = stores.rates.getState();
  for (const [row, { debt, payment, amount: loggedAmount }] of postings) {
    const record = row.amount === loggedAmount ? null : await findPaymentRecord(db, payment.id);
    if (!record) continue;
    const isConverted = account.currency !== getDebtItem(debt).currency;
    const amount = isConverted ? payment.amount : Math.abs(row.amount);
    const sourceAmount = isConverted ? -row.amount : undefined;
    const transfer = getEditedTransfer(record, { amount, sourceAmount });
    await writePayment(db, { ...payment, amount }, { debt, rates, transfer });
  }
}
