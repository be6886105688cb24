import { setAutopayStartDate } from '@/database/repositories/loans';
import { addDays, type IsoDate } from '@/domain/dates';
import { listAutopayInstallments } from '@/domain/loans/loanSummary';
import type { Stores } from '@/stores/createStores';
import { writeLoanPayment } from './loanPaymentActions';

/** Logs each autopay installment on its due date. A payment that the user deletes stays deleted. */
export function processLoanAutopay(stores: Stores, today: IsoDate): Promise<void> {
  return stores.database.write(async (db) => {
    const { region } = stores.settings.getState();
    for (const tracked of stores.loans.getState().loans) {
      const installments = listAutopayInstallments(tracked, { today, region });
      if (installments.length === 0) continue;
      for (const { index, date, remainingAmount } of installments) {
        await writeLoanPayment(db, stores, tracked, {
          id: stores.services.crypto.createId(),
          date,
          amount: remainingAmount,
          kind: 'full',
          cycleKey: String(index),
          isAutomatic: true,
        });
      }
      await setAutopayStartDate(db, tracked.loan.id, addDays(today, 1));
    }
  });
}
