import type { Sql } from '@/database/database';
import { replaceCashBackRates, replaceStatements, upsertCard } from '@/database/repositories/cards';
import { deletePayment, findPaymentRecord, savePayment } from '@/database/repositories/payments';
import type { CardRecord, DateContext } from '@/domain/cards/card';
import type { ExchangeRates } from '@/domain/exchangeRates';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { createPaymentRecord, type TransferOptions } from '@/stores/payments/paymentRecord';
import type { Undo } from '@/stores/undo';
import { getCardRecord, getDateContext } from './cardsStore';

interface RecordChange {
  previous: CardRecord | undefined;
  next: CardRecord;
  rates: ExchangeRates;
  transfer?: TransferOptions;
}

async function writeCardRows(
  db: Sql,
  previous: CardRecord | undefined,
  next: CardRecord,
): Promise<void> {
  if (next.card !== previous?.card) await upsertCard(db, next.card);
  if (next.statements !== previous?.statements) await replaceStatements(db, next);
  if (next.cashBackRates !== previous?.cashBackRates) await replaceCashBackRates(db, next);
}

/** Stores the parts of `change.next` that differ by identity. Returns the writes that revert them. */
export async function writeCardRecord(
  db: Sql,
  change: RecordChange,
): Promise<(db: Sql) => Promise<void>> {
  const { previous, next, rates, transfer } = change;
  const previousPayments = previous?.payments ?? [];
  const addedPayments = next.payments.filter((payment) => !previousPayments.includes(payment));
  const removedPayments = previousPayments.filter((payment) => !next.payments.includes(payment));
  const removedRecords = await Promise.all(
    removedPayments.map(({ id }) => findPaymentRecord(db, id)),
  );

  await writeCardRows(db, previous, next);
  for (const { id } of removedPayments) await deletePayment(db, id);
  for (const payment of addedPayments) {
    await savePayment(
      db,
      await createPaymentRecord(db, payment, { target: next.card, rates, transfer }),
    );
  }

  return async (undoDb) => {
    if (previous) await writeCardRows(undoDb, next, previous);
    for (const { id } of addedPayments) await deletePayment(undoDb, id);
    for (const record of removedRecords) if (record) await savePayment(undoDb, record);
  };
}

function serializeFigures({ card, statements }: CardRecord): string {
  return JSON.stringify([card, statements]);
}

/** Applies a domain function to the last committed state of a card, in one transaction. */
export async function updateCardRecord(
  stores: Stores,
  cardId: string,
  update: (record: CardRecord, context: DateContext) => CardRecord,
  transfer?: TransferOptions,
): Promise<Undo> {
  const revert = await stores.database.write((db) => {
    const previous = getCardRecord(stores, cardId);
    const next = update(previous, getDateContext(stores));
    return writeCardRecord(db, { previous, next, rates: stores.rates.getState(), transfer });
  });
  const savedFigures = serializeFigures(getCardRecord(stores, cardId));
  return () =>
    stores.database.write((db) => {
      // The undo rewrites whole rows, which would also take back any later change to them.
      if (serializeFigures(getCardRecord(stores, cardId)) !== savedFigures) {
        throw new UserError('cards:errors.changedSince');
      }
      return revert(db);
    });
}
