import type { DateContext } from '@/domain/dateContext';
import { compareDates } from '@/domain/dates';
import type { MinorUnits } from '@/domain/money';
import type { Payment, PaymentKind } from '@/domain/payments';
import type { CardRecord, PaymentMode } from './card';
import { getCardBalance } from './cardBalance';
import { listCardCycles, type CardCycle } from './cardCycles';
import { summarizeCard, type CardSummary } from './cardSummary';

export type PaymentDetails = Pick<Payment, 'id' | 'amount' | 'date' | 'createdAt'>;

function getPaymentKind(cycle: CardCycle, amount: MinorUnits): PaymentKind {
  if (amount === cycle.remainingAmount) return 'full';
  return amount === cycle.remainingMinimum ? 'minimum' : 'other';
}

export function createCardPayment(
  record: CardRecord,
  details: PaymentDetails,
  context: DateContext,
): Payment {
  return {
    ...details,
    targetType: 'card',
    targetId: record.card.id,
    kind: getPaymentKind(summarizeCard(record, context).currentCycle, details.amount),
    cycleKey: record.statements.at(-1)?.cycleKey ?? null,
    isAutomatic: false,
    isDemo: record.card.isDemo,
  };
}

/** Once nothing is owed, credits what the statements still ask, so that a later purchase cannot reopen them. */
export function settleIfNothingOwed(record: CardRecord, context: DateContext): CardRecord {
  if (getCardBalance(record, context.today) > 0) return record;
  const statements = listCardCycles(record, context).flatMap(({ statement, uncoveredAmount }) => {
    if (statement === null) return [];
    const creditedAmount = statement.creditedAmount + uncoveredAmount;
    return [uncoveredAmount === 0 ? statement : { ...statement, creditedAmount }];
  });
  return { ...record, statements };
}

export function removePayments(record: CardRecord, paymentIds: readonly string[]): CardRecord {
  return { ...record, payments: record.payments.filter(({ id }) => !paymentIds.includes(id)) };
}

/** Adds `payment`, or replaces the one with its id. Meeting the minimum lifts a manual overdue mark. */
export function addPayment(record: CardRecord, payment: Payment, context: DateContext): CardRecord {
  const payments = [...removePayments(record, [payment.id]).payments, payment].sort((left, right) =>
    compareDates(left.date, right.date),
  );
  const result = settleIfNothingOwed({ ...record, payments }, context);
  const isMarkLifted = listCardCycles(result, context).some(
    (cycle) => cycle.cycleKey === record.card.overdueMarkedCycleKey && cycle.remainingMinimum === 0,
  );
  return isMarkLifted
    ? { ...result, card: { ...result.card, overdueMarkedCycleKey: null } }
    : result;
}

/** Returns what one tap logs. A carried cycle asks only for its missed minimum. */
export function getMissingAmount(
  summary: CardSummary,
  cycle: CardCycle,
  mode: PaymentMode,
): MinorUnits {
  const earlierCycles = summary.cycles.filter(({ cycleKey }) => cycleKey <= cycle.cycleKey);
  const missedMinimum = Math.max(...earlierCycles.map((earlier) => earlier.missedMinimum));
  return Math.max(missedMinimum, mode === 'full' ? cycle.remainingAmount : cycle.remainingMinimum);
}
