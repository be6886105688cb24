import { findPaymentRecord } from '@/database/repositories/payments';
import type { PaymentMode } from '@/domain/cards/card';
import { listCardCycles } from '@/domain/cards/cardCycles';
import { addPayment, createCardPayment, removePayments } from '@/domain/cards/cardPayments';
import {
  applyCardStatus,
  clearOverdue,
  payCycle,
  type PaymentIdentity,
} from '@/domain/cards/cardStatus';
import type { CardStatus } from '@/domain/cards/cardSummary';
import type { IsoDate } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { getEditedTransfer, type TransferOptions } from '@/stores/payments/writePayment';
import type { Undo } from '@/stores/undo';
import { updateCardRecord } from './writeCardRecord';

interface CardPaymentInput extends TransferOptions {
  /** A form passes one id per mount, so that a second submit replaces the first. */
  id?: string;
  cardId: string;
  amount: MinorUnits;
  /** Defaults to today. */
  date?: IsoDate;
}

interface CardPaymentChanges extends TransferOptions {
  paymentId: string;
  amount: MinorUnits;
  date: IsoDate;
}

function createPaymentIdentity({ services }: Stores): PaymentIdentity {
  return { id: services.crypto.createId(), createdAt: services.clock.now().getTime() };
}

function assertValidPayment(amount: MinorUnits, date: IsoDate, today: IsoDate): void {
  if (amount <= 0) throw new UserError('validation:amountPositive');
  if (date > today) throw new UserError('cards:errors.futurePayment');
}

export function logCardPayment(stores: Stores, input: CardPaymentInput): Promise<Undo> {
  const identity = createPaymentIdentity(stores);
  const { today } = stores.today.getState();
  const { id = identity.id, cardId, amount, date = today, ...transfer } = input;
  return updateCardRecord(
    stores,
    cardId,
    (record, context) => {
      assertValidPayment(amount, date, context.today);
      const details = { ...identity, id, amount, date };
      const payment = createCardPayment(removePayments(record, [id]), details, context);
      return addPayment(record, payment, context);
    },
    transfer,
  );
}

/** Logs what the cycle lacks to be paid, or minimum paid. Does nothing when it lacks nothing. */
export function payCardStatement(
  stores: Stores,
  { cardId, cycleKey, mode }: { cardId: string; cycleKey: string; mode: PaymentMode },
): Promise<Undo> {
  return updateCardRecord(stores, cardId, (record, context) => {
    const cycle = listCardCycles(record, context).find((item) => item.cycleKey === cycleKey);
    if (!cycle) throw new UserError('cards:errors.notIssued');
    return payCycle(record, { ...createPaymentIdentity(stores), cycle, mode }, context);
  });
}

export function setCardStatus(
  stores: Stores,
  { cardId, status }: { cardId: string; status: CardStatus },
): Promise<Undo> {
  return updateCardRecord(stores, cardId, (record, context) =>
    applyCardStatus(record, { ...createPaymentIdentity(stores), status }, context),
  );
}

export function clearCardOverdue(stores: Stores, cardId: string): Promise<Undo> {
  return updateCardRecord(stores, cardId, clearOverdue);
}

export async function updateCardPayment(
  stores: Stores,
  changes: CardPaymentChanges,
): Promise<Undo> {
  const { paymentId, amount, date } = changes;
  const stored = await stores.database.read((db) => findPaymentRecord(db, paymentId));
  if (!stored) throw new UserError('common:notFound.title');
  const { payment } = stored;
  const kind = amount === payment.amount ? payment.kind : 'other';
  return updateCardRecord(
    stores,
    payment.targetId,
    (record, context) => {
      assertValidPayment(amount, date, context.today);
      return addPayment(record, { ...payment, amount, date, kind }, context);
    },
    getEditedTransfer(stored, changes),
  );
}

export function deleteCardPayment(
  stores: Stores,
  { cardId, paymentId }: { cardId: string; paymentId: string },
): Promise<Undo> {
  return updateCardRecord(stores, cardId, (record) => removePayments(record, [paymentId]));
}
