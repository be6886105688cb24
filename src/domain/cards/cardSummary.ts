import { memoizeByDate, type DateContext } from '@/domain/dateContext';
import { getUtilization, type MinorUnits } from '@/domain/money';
import type { PaymentOutcome } from '@/domain/payments';
import type { DueDate } from '@/domain/schedule';
import type { CardRecord, CardsState } from './card';
import { getCardBalance } from './cardBalance';
import { listCardCycles, type CardCycle } from './cardCycles';
import { getCycleDates, type CycleDates } from './cycleDates';

export const CARD_STATUSES = ['paid', 'min_paid', 'unpaid', 'overdue'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export interface CardSummary extends CardRecord {
  /** Negative when the card is in credit. */
  balance: MinorUnits;
  /** Negative when the card is over its limit. */
  availableCredit: MinorUnits;
  utilization: number;
  status: CardStatus;
  /** Oldest first. */
  cycles: readonly CardCycle[];
  /** The cycle that a payment made today is for. */
  currentCycle: CardCycle;
  /** The cycle that makes the card overdue. */
  overdueCycle: CardCycle | null;
  /** The first cycle that has not closed. Today's purchases belong to it. */
  openCycle: CycleDates;
  /** The first due date from today on that is not yet paid. */
  nextDueDate: DueDate;
}

function findCurrentCycle(cycles: readonly CardCycle[]): CardCycle {
  const cycle = cycles.find(({ remainingAmount }) => remainingAmount > 0) ?? cycles.at(-1);
  if (!cycle) throw new Error('cycles must not be empty');
  return cycle;
}

function findOverdueCycle(cycles: readonly CardCycle[], currentCycle: CardCycle): CardCycle | null {
  if (currentCycle.status === 'overdue') return currentCycle;
  return cycles.filter((cycle) => cycle.missedMinimum > 0).at(-1) ?? null;
}

export function summarizeCard(record: CardRecord, context: DateContext): CardSummary {
  const { card } = record;
  const balance = getCardBalance(record, context.today);
  const cycles = listCardCycles(record, context);
  const currentCycle = findCurrentCycle(cycles);
  const overdueCycle = findOverdueCycle(cycles, currentCycle);
  const openCycle = getCycleDates(card, card.openCycleKey, context.region);
  const upcomingCycle = cycles.find(
    ({ status, dueDate }) => status !== 'paid' && dueDate.date >= context.today,
  );
  return {
    ...record,
    balance,
    availableCredit: card.creditLimit - balance,
    utilization: getUtilization(balance, card.creditLimit),
    status: overdueCycle || currentCycle.status === 'carried' ? 'overdue' : currentCycle.status,
    cycles,
    currentCycle,
    overdueCycle,
    openCycle,
    nextDueDate: (upcomingCycle ?? openCycle).dueDate,
  };
}

export const summarizeCards = memoizeByDate((state: CardsState, context) =>
  state.records.map((record) => summarizeCard(record, context)),
);

/** Returns an outcome for each statement that asked for money and is past due or already met. */
export function listCardPaymentOutcomes(state: CardsState, context: DateContext): PaymentOutcome[] {
  return state.records.flatMap((record) =>
    listCardCycles(record, context)
      .filter(({ statement }) => statement !== null && statement.balance > statement.creditedAmount)
      .filter(
        ({ dueDate, paidAmount, isMinimumOnTime }) =>
          dueDate.date < context.today || (paidAmount > 0 && isMinimumOnTime),
      )
      .map(({ cycleKey, dueDate, isMinimumOnTime }) => ({
        id: `${record.card.id}:${cycleKey}`,
        dueDate: dueDate.date,
        isOnTime: isMinimumOnTime,
      })),
  );
}
