import type { DateContext } from '@/domain/dateContext';
import type { IsoDate } from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import type { MinorUnits } from '@/domain/money';
import type { Payment } from '@/domain/payments';
import type { DueStatus } from '@/domain/schedule';
import type { Card, CardRecord, Statement } from './card';
import { listZeroBalanceDates, getCardBalance, sumPayments } from './cardBalance';
import { getCycleDates, type CycleDates } from './cycleDates';

/** A billing cycle with its payments applied. */
export interface CardCycle extends CycleDates {
  /** `null` for a new card's first cycle until it closes. */
  statement: Statement | null;
  status: DueStatus;
  minimum: MinorUnits;
  /** The payments made while this cycle was the one to pay. */
  payments: readonly Payment[];
  paidAmount: MinorUnits;
  /** 0 once carried, because the remainder is then part of the next statement. */
  remainingAmount: MinorUnits;
  remainingMinimum: MinorUnits;
  /** What is still unmet of a carried cycle's minimum. It keeps the card overdue. */
  missedMinimum: MinorUnits;
  /** The part of the statement that no payment, on time or late, has covered. */
  uncoveredAmount: MinorUnits;
  isMinimumOnTime: boolean;
}

/** The part of a statement that the previous cycle claims, when that is due after this one closes. */
interface Overlap {
  paidAmount: MinorUnits;
  remainingAmount: MinorUnits;
}

const NO_OVERLAP: Overlap = { paidAmount: 0, remainingAmount: 0 };

/** A payment that is backdated to before the closing is missing from an unconfirmed balance. */
export function countsToward(payment: Payment, statement: Statement): boolean {
  if (payment.date > statement.closingDate) return true;
  const isLoggedAfterClosing = payment.cycleKey !== null && payment.cycleKey >= statement.cycleKey;
  return isLoggedAfterClosing && !statement.isConfirmed;
}

function isClearedByHand(card: Card, cycleKey: string): boolean {
  return card.overdueClearedCycleKey !== null && cycleKey <= card.overdueClearedCycleKey;
}

function getOutstandingStatus(
  card: Card,
  cycle: Pick<CardCycle, 'cycleKey' | 'dueDate' | 'paidAmount' | 'minimum'>,
  { today }: DateContext,
): DueStatus {
  const isLate = today > cycle.dueDate.date && !isClearedByHand(card, cycle.cycleKey);
  if (isLate || card.overdueMarkedCycleKey === cycle.cycleKey) return 'overdue';
  return cycle.paidAmount > 0 && cycle.paidAmount >= cycle.minimum ? 'min_paid' : 'unpaid';
}

/** Until a new card's first statement closes, its cycle stands for the current balance. */
function createOpenCycle(record: CardRecord, owed: MinorUnits, context: DateContext): CardCycle {
  const { card, payments } = record;
  const paidAmount = sumPayments(payments);
  const minimum = Math.min(card.minimumDue, owed + paidAmount);
  const cycle = { ...getCycleDates(card, card.openCycleKey, context.region), paidAmount, minimum };
  const settledStatus = paidAmount > 0 ? 'paid' : 'unpaid';
  return {
    ...cycle,
    statement: null,
    status: owed > 0 ? getOutstandingStatus(card, cycle, context) : settledStatus,
    payments,
    remainingAmount: owed,
    remainingMinimum: Math.max(0, minimum - paidAmount),
    missedMinimum: 0,
    uncoveredAmount: 0,
    isMinimumOnTime: paidAmount >= minimum,
  };
}

interface StatementInput {
  statement: Statement;
  nextStatement: Statement | undefined;
  overlap: Overlap;
  /** The first date after the closing that ended with nothing owed on the card. */
  repaidDate: IsoDate | undefined;
  /** The part of the card's balance that no earlier cycle asks for. This cycle asks for no more. */
  owed: MinorUnits;
}

function createIssuedCycle(
  { card, payments: allPayments }: CardRecord,
  { statement, nextStatement, overlap, repaidDate, owed }: StatementInput,
  context: DateContext,
): CardCycle {
  const { cycleKey, closingDate } = statement;
  const dueDate = shiftDueDate(statement.nominalDueDate, context.region, card.shiftsToBusinessDay);
  const countedPayments = allPayments.filter((payment) => countsToward(payment, statement));
  const onTimePayments = countedPayments.filter((payment) => payment.date <= dueDate.date);
  const payments = countedPayments.filter(
    (payment) =>
      payment.date <= dueDate.date || !nextStatement || !countsToward(payment, nextStatement),
  );
  const sumOwnShare = (items: Payment[]): MinorUnits =>
    Math.max(0, sumPayments(items) - overlap.paidAmount);

  const overlapAmount = overlap.paidAmount + overlap.remainingAmount;
  const dueAmount = Math.max(0, statement.balance - statement.creditedAmount - overlapAmount);
  const minimum = Math.min(statement.minimum, dueAmount);
  const paidAmount = sumOwnShare(payments);
  const coveredAmount = sumOwnShare(countedPayments);
  const unmetMinimum = Math.min(owed, Math.max(0, minimum - coveredAmount));
  const remainingAmount = Math.min(owed, Math.max(0, dueAmount - paidAmount));

  const isRepaidOnTime = repaidDate !== undefined && repaidDate <= dueDate.date;
  const paidCycle: CardCycle = {
    cycleKey,
    closingDate,
    dueDate,
    statement,
    status: 'paid',
    minimum,
    payments,
    paidAmount,
    remainingAmount: 0,
    remainingMinimum: 0,
    missedMinimum: 0,
    uncoveredAmount: Math.max(0, dueAmount - coveredAmount),
    isMinimumOnTime: isRepaidOnTime || sumOwnShare(onTimePayments) >= minimum,
  };

  if (nextStatement && context.today > dueDate.date) {
    if (paidAmount >= dueAmount) return paidCycle;
    const missedMinimum = isClearedByHand(card, cycleKey) ? 0 : unmetMinimum;
    return { ...paidCycle, status: 'carried', missedMinimum };
  }
  if (statement.balance === 0 && !statement.isConfirmed) return { ...paidCycle, status: 'unpaid' };
  if (remainingAmount === 0) return paidCycle;
  const status = getOutstandingStatus(card, paidCycle, context);
  return { ...paidCycle, status, remainingAmount, remainingMinimum: unmetMinimum };
}

function getOverlap(cycle: CardCycle, statement: Statement, nextStatement: Statement): Overlap {
  const sharedAmount = sumPayments(
    cycle.payments.filter((payment) => countsToward(payment, nextStatement)),
  );
  const excessAmount = Math.max(0, cycle.paidAmount - statement.balance);
  return {
    paidAmount: Math.max(0, sharedAmount - excessAmount),
    remainingAmount: cycle.remainingAmount,
  };
}

/** Returns a cycle per statement, oldest first, or the open first cycle of a card with none. */
export function listCardCycles(record: CardRecord, context: DateContext): CardCycle[] {
  const owed = Math.max(0, getCardBalance(record, context.today));
  if (record.statements.length === 0) return [createOpenCycle(record, owed, context)];

  const zeroBalanceDates = listZeroBalanceDates(record, context.today);
  let overlap = NO_OVERLAP;
  return record.statements.map((statement, index) => {
    const nextStatement = record.statements[index + 1];
    const repaidDate = zeroBalanceDates.find((date) => date > statement.closingDate);
    const input = {
      statement,
      nextStatement,
      overlap,
      repaidDate,
      owed: repaidDate ? 0 : owed - overlap.remainingAmount,
    };
    const cycle = createIssuedCycle(record, input, context);
    if (nextStatement) overlap = getOverlap(cycle, statement, nextStatement);
    return cycle;
  });
}
