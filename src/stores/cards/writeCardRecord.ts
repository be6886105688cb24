import { combineReverts, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { replaceCashBackRates, replaceStatements, upsertCard } from '@/database/repositories/cards';
import { deletePayment } from '@/database/repositories/payments';
import type { CardRecord } from '@/domain/cards/card';
import { restateOpenStatements } from '@/domain/cards/openStatements';
import type { DateContext } from '@/domain/dateContext';
import type { ExchangeRates } from '@/domain/exchangeRates';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { writePayment, type TransferOptions } from '@/stores/payments/writePayment';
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
export async function writeCardRecord(db: Sql, change: RecordChange): Promise<Revert> {
  const { previous, next, rates, transfer } = change;
  const previousPayments = previous?.payments ?? [];
  const nextIds = new Set(next.payments.map(({ id }) => id));
  const reverts: Revert[] = [];

  await writeCardRows(db, previous, next);
  if (previous) reverts.push((laterDb) => writeCardRows(laterDb, next, previous));
  for (const { id } of previousPayments) {
    if (!nextIds.has(id)) reverts.push(await deletePayment(db, id));
  }
  for (const payment of next.payments.filter((item) => !previousPayments.includes(item))) {
    reverts.push(await writePayment(db, payment, { debt: next, rates, transfer }));
  }
  return combineReverts(reverts.reverse());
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
    const context = getDateContext(stores);
    const next = restateOpenStatements(update(previous, context), context);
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
