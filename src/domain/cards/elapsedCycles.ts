import type { DateContext } from '@/domain/dateContext';
import { addDays, addMonths, toLocalInstant } from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import type { Card, CardRecord, Statement } from './card';
import { getCardBalance, sumPayments } from './cardBalance';
import { listCardCycles } from './cardCycles';
import { addPayment, createCardPayment } from './cardPayments';
import { getCycleDates, type CycleDates } from './cycleDates';
import { restateOpenStatements } from './openStatements';

export function createStatement(card: Card, cycle: CycleDates, balance: MinorUnits): Statement {
  return {
    cardId: card.id,
    cycleKey: cycle.cycleKey,
    closingDate: cycle.closingDate,
    nominalDueDate: cycle.dueDate.nominalDate,
    balance,
    minimum: Math.min(card.minimumDue, balance),
    creditedAmount: 0,
    isConfirmed: false,
    isDemo: card.isDemo,
  };
}

function closeCycle(record: CardRecord, cycle: CycleDates): CardRecord {
  const { card, payments } = record;
  // Payments after the closing count toward the statement, so its balance must still include them.
  const laterPayments = payments.filter((payment) => payment.date > cycle.closingDate);
  const balance = Math.max(
    0,
    getCardBalance(record, cycle.closingDate) + sumPayments(laterPayments),
  );
  return {
    ...record,
    card: { ...card, openCycleKey: addMonths(cycle.cycleKey, 1) },
    statements: [...record.statements, createStatement(card, cycle, balance)],
  };
}

type PendingAutopay = Pick<CycleDates, 'cycleKey' | 'dueDate'>;

function findPendingAutopay(
  { card, statements }: CardRecord,
  { today, region }: DateContext,
): PendingAutopay | undefined {
  if (card.autopay === 'off') return undefined;
  return statements
    .map(({ cycleKey, nominalDueDate }) => ({
      cycleKey,
      dueDate: shiftDueDate(nominalDueDate, region, card.shiftsToBusinessDay),
    }))
    .find(({ dueDate }) => dueDate.date >= card.autopayFromDate && dueDate.date <= today);
}

function runAutopay(record: CardRecord, pending: PendingAutopay, context: DateContext): CardRecord {
  const { date } = pending.dueDate;
  const dueContext = { ...context, today: date };
  const card = { ...record.card, autopayFromDate: addDays(date, 1) };
  const id = `autopay:${card.id}:${pending.cycleKey}`;
  const cycle = listCardCycles(record, dueContext).find(
    ({ cycleKey }) => cycleKey === pending.cycleKey,
  );
  const amount = card.autopay === 'full' ? cycle?.remainingAmount : cycle?.remainingMinimum;
  // A change of region can move a due date that autopay has already handled.
  const isLogged = record.payments.some((payment) => payment.id === id);
  if (!amount || isLogged) return { ...record, card };

  const createdAt = toLocalInstant(date, 0).getTime();
  const payment: Payment = {
    ...createCardPayment(record, { id, amount, date, createdAt }, dueContext),
    isAutomatic: true,
  };
  return addPayment({ ...record, card }, payment, dueContext);
}

/**
 * Closes statements and logs autopay up to `context.today`, in date order. A statement closes at the
 * end of its closing day. Returns `record` itself when nothing has elapsed.
 */
export function processElapsedCycles(record: CardRecord, context: DateContext): CardRecord {
  let result = restateOpenStatements(record, context);
  for (;;) {
    const openCycle = getCycleDates(result.card, result.card.openCycleKey, context.region);
    const autopay = findPendingAutopay(result, context);
    if (autopay && autopay.dueDate.date <= openCycle.closingDate) {
      result = runAutopay(result, autopay, context);
    } else if (openCycle.closingDate < context.today) {
      result = closeCycle(result, openCycle);
    } else {
      return result;
    }
  }
}
