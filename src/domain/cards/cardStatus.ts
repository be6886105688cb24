// The transitions of the Paid / Min paid / Unpaid / Overdue control.
import type { DateContext } from '@/domain/dateContext';
import type { Payment } from '@/domain/payments';
import type { CardRecord, PaymentMode } from './card';
import type { CardCycle } from './cardCycles';
import { confirmStatement } from './cardEdits';
import {
  addPayment,
  createCardPayment,
  getMissingAmount,
  removePayments,
  type PaymentDetails,
} from './cardPayments';
import { CARD_STATUSES, summarizeCard, type CardStatus, type CardSummary } from './cardSummary';

export type PaymentIdentity = Pick<PaymentDetails, 'id' | 'createdAt'>;

/** Logs what `cycle` lacks. Paying an unconfirmed zero statement in full confirms it. */
export function payCycle(
  record: CardRecord,
  { cycle, mode, ...identity }: PaymentIdentity & { cycle: CardCycle; mode: PaymentMode },
  context: DateContext,
): CardRecord {
  const amount = getMissingAmount(summarizeCard(record, context), cycle, mode);
  if (amount > 0) {
    const details = { ...identity, amount, date: context.today };
    return addPayment(record, createCardPayment(record, details, context), context);
  }
  const isZeroUnconfirmed = cycle.statement?.balance === 0 && !cycle.statement.isConfirmed;
  return isZeroUnconfirmed && mode === 'full'
    ? confirmStatement(record, cycle.cycleKey, { balance: 0, minimum: 0 })
    : record;
}

/** Ends the overdue state of every cycle that is past due or marked. Later cycles are unaffected. */
export function clearOverdue(record: CardRecord, context: DateContext): CardRecord {
  const { cycles, status } = summarizeCard(record, context);
  if (status !== 'overdue') return record;
  const lastPastCycle = cycles.filter(({ dueDate }) => dueDate.date < context.today).at(-1);
  const overdueClearedCycleKey = lastPastCycle?.cycleKey ?? record.card.overdueClearedCycleKey;
  return {
    ...record,
    card: { ...record.card, overdueClearedCycleKey, overdueMarkedCycleKey: null },
  };
}

/** Returns the payments that contradict `status`, which setting it removes. */
export function listConflictingPayments(
  { currentCycle }: CardSummary,
  status: CardStatus,
): readonly Payment[] {
  const { payments, remainingAmount, remainingMinimum } = currentCycle;
  if (status === 'paid') return [];
  const isMet = status === 'unpaid' ? remainingMinimum === 0 : remainingAmount === 0;
  return isMet ? payments : [];
}

export function applyCardStatus(
  record: CardRecord,
  { status, ...identity }: PaymentIdentity & { status: CardStatus },
  context: DateContext,
): CardRecord {
  const summary = summarizeCard(record, context);
  if (summary.status === status) return record;
  const conflictingIds = listConflictingPayments(summary, status).map(({ id }) => id);
  const base = conflictingIds.length > 0 ? removePayments(record, conflictingIds) : record;
  const cycle = summarizeCard(base, context).currentCycle;

  switch (status) {
    case 'paid':
      return payCycle(base, { ...identity, cycle, mode: 'full' }, context);
    case 'min_paid':
      return clearOverdue(
        payCycle(base, { ...identity, cycle, mode: 'minimum' }, context),
        context,
      );
    case 'unpaid':
      return clearOverdue(base, context);
    case 'overdue':
      return cycle.remainingAmount > 0
        ? { ...base, card: { ...base.card, overdueMarkedCycleKey: cycle.cycleKey } }
        : base;
  }
}

/** Lists the statuses that the card can take. A card that owes nothing cannot be overdue, for one. */
export function listReachableStatuses(record: CardRecord, context: DateContext): CardStatus[] {
  return CARD_STATUSES.filter((status) => {
    const result = applyCardStatus(record, { id: 'trial', createdAt: 0, status }, context);
    return summarizeCard(result, context).status === status;
  });
}
