import { getImportedRowId, type ImportRecord } from '@/database/repositories/imports';
import type { CardRecord } from '@/domain/cards/card';
import type { IsoDate } from '@/domain/dates';
import type { Account } from '@/domain/ledger/accounts';
import { getExpectedPosting, isAutopayPosting } from '@/domain/paymentPostings';
import type { Payment } from '@/domain/payments';
import { findPaidCard } from '@/domain/statements/paidCard';
import type { PlannedRow } from '@/domain/statements/planImport';
import type { Stores } from '@/stores/createStores';

interface ImportedRows {
  record: ImportRecord;
  account: Account;
  balanceDate: IsoDate;
  rows: readonly PlannedRow[];
}

function createPayment(record: ImportRecord, row: PlannedRow, cardId: string): Payment {
  return {
    id: getImportedRowId(record.id, row.index),
    targetType: 'card',
    targetId: cardId,
    date: row.date,
    amount: Math.abs(row.amount),
    kind: 'other',
    cycleKey: null,
    isAutomatic: false,
    createdAt: record.createdAt,
    isDemo: record.isDemo,
  };
}

/** Autopay that debits no account has no ledger row, so its debit does not count as a duplicate. */
function isLoggedByAutopay(row: PlannedRow, record: CardRecord, firstRowDate: IsoDate): boolean {
  if (record.card.paymentAccountId !== null) return false;
  return record.payments.some((payment) =>
    isAutopayPosting(row, getExpectedPosting(record, payment, -payment.amount), firstRowDate),
  );
}

/** Maps each row that pays a card after its entered balance to the payment that it stands for. */
export function createCardPayments(
  stores: Stores,
  { record, account, balanceDate, rows }: ImportedRows,
): Map<PlannedRow, Payment> {
  const { today } = stores.today.getState();
  const payableCards = stores.cards
    .getState()
    .records.filter(
      ({ card }) => card.currency === account.currency && card.isDemo === account.isDemo,
    );

  function findPaidCardId(row: PlannedRow): string | undefined {
    if (account.type === 'card') {
      return row.type === 'transfer' && row.date > balanceDate ? account.id : undefined;
    }
    const paidCard = findPaidCard(row, payableCards);
    return paidCard && !isLoggedByAutopay(row, paidCard, record.startDate)
      ? paidCard.card.id
      : undefined;
  }

  const paymentsByRow = new Map<PlannedRow, Payment>();
  for (const row of rows) {
    const cardId = row.date <= today ? findPaidCardId(row) : undefined;
    if (cardId !== undefined) paymentsByRow.set(row, createPayment(record, row, cardId));
  }
  return paymentsByRow;
}
