import { listPendingDebits } from '@/database/repositories/payments';
import { deleteTransactionRow } from '@/database/repositories/transactions';
import { getDebtItem } from '@/domain/debtRecord';
import { canConvert } from '@/domain/exchangeRates';
import type { Stores } from '@/stores/createStores';
import { showErrorToast } from '@/stores/toasts/toastStore';
import { listDebtRecords } from './debtRecords';
import { writePayment } from './writePayment';

function postPendingDebits(stores: Stores): Promise<void> {
  return stores.database.write(async (db) => {
    const rates = stores.rates.getState();
    for (const { payment, account } of await listPendingDebits(db)) {
      const debt = listDebtRecords(stores).find(
        (item) => getDebtItem(item).id === payment.targetId,
      );
      if (!debt || !canConvert(getDebtItem(debt).currency, account.currency, rates)) continue;
      await deleteTransactionRow(db, payment.id);
      await writePayment(db, payment, { debt, rates, transfer: { sourceAccountId: account.id } });
    }
  });
}

/** Completes the autopay debits that lacked an exchange rate, now and whenever a rate changes. */
export function startPendingDebits(stores: Stores): () => void {
  function postDebits(): void {
    postPendingDebits(stores).catch((error: unknown) => showErrorToast(stores, error));
  }

  postDebits();
  return stores.rates.subscribe(postDebits);
}
