import { deleteCardRows } from '@/database/repositories/cards';
import type { Card, CardInput } from '@/domain/cards/card';
import {
  changeCardBalance,
  changeCardTerms,
  confirmStatement,
  createCardRecord,
  editCard,
  type StatementFigures,
} from '@/domain/cards/cardEdits';
import type { YearMonth } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { ReminderSettings, ReminderTarget } from '@/domain/reminders/reminder';
import type { Stores } from '@/stores/createStores';
import { assertLinkedAccount } from '@/stores/ledger/ledgerSelectors';
import { saveReminder } from '@/stores/reminders/reminderActions';
import { assertItemWritable } from '@/stores/tiers/tierGuards';
import { writeWithUndo, type Undo } from '@/stores/undo';
import { findCardRecord, getDateContext } from './cardsStore';
import { updateCardRecord, writeCardRecord } from './writeCardRecord';

export function getCardReminderTarget({ id, isDemo }: Pick<Card, 'id' | 'isDemo'>): ReminderTarget {
  return { targetType: 'card', targetId: id, isDemo };
}

function assertCardWritable(stores: Stores, cardId: string): void {
  const cards = stores.cards.getState().records.map((record) => record.card);
  assertItemWritable(stores, 'cards', cards, cardId);
}

/** Adds the card with `input.id`, or updates it. */
export function saveCard(
  stores: Stores,
  input: CardInput,
  reminder?: ReminderSettings,
): Promise<void> {
  const { id, balance, cashBackRates, ...terms } = input;
  return stores.database.write(async (db) => {
    assertCardWritable(stores, id);
    const context = getDateContext(stores);
    const createdAt = stores.services.clock.now().getTime();
    const previous = findCardRecord(stores, id);
    const record = previous
      ? editCard(previous, terms, balance, context)
      : createCardRecord({ ...terms, id, createdAt, isDemo: false }, balance, context);
    assertLinkedAccount(stores, record.card, terms.paymentAccountId);
    const next = { ...record, cashBackRates };
    await writeCardRecord(db, { previous, next, rates: stores.rates.getState() });
    if (reminder) await saveReminder(db, stores, getCardReminderTarget(next.card), reminder);
  });
}

export function deleteCard(stores: Stores, cardId: string): Promise<Undo> {
  return writeWithUndo(stores, (db) => deleteCardRows(db, cardId));
}

export function changeCardDueDay(
  stores: Stores,
  { cardId, dueDay }: { cardId: string; dueDay: number },
): Promise<Undo> {
  return updateCardRecord(stores, cardId, (record, context) => {
    assertCardWritable(stores, cardId);
    return changeCardTerms(record, { dueDay }, context);
  });
}

export function updateCardBalance(
  stores: Stores,
  { cardId, balance }: { cardId: string; balance: MinorUnits },
): Promise<Undo> {
  return updateCardRecord(stores, cardId, (record, context) => {
    assertCardWritable(stores, cardId);
    return changeCardBalance(record, balance, context);
  });
}

/** A read-only card accepts this too, since paying it correctly depends on the right figures. */
export function confirmCardStatement(
  stores: Stores,
  { cardId, cycleKey, ...figures }: StatementFigures & { cardId: string; cycleKey: YearMonth },
): Promise<Undo> {
  return updateCardRecord(stores, cardId, (record) => confirmStatement(record, cycleKey, figures));
}
