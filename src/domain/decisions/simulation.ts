import type { CardSummary } from '@/domain/cards/cardSummary';
import { getDayOfMonth, MONTHS_PER_YEAR, type IsoDate } from '@/domain/dates';
import { calculateInterest, getUtilization, sumBy, type MinorUnits } from '@/domain/money';
import { getOccurrenceDate } from '@/domain/recurrence';

export const SIMULATED_MONTHS = [1, 2, 3] as const;

export interface PlannedEntry {
  id: string;
  cardId: string;
  kind: 'spend' | 'payment';
  /** In the card's currency. */
  amount: MinorUnits;
  /** One of `SIMULATED_MONTHS`, or `null` for every month. */
  monthNumber: number | null;
}

interface SimulatedMonth {
  monthNumber: number;
  interest: MinorUnits;
  payment: MinorUnits;
  balance: MinorUnits;
  utilization: number;
  /** By how much the balance exceeds the limit before the month's payment. */
  overLimitAmount: MinorUnits;
}

export interface CardSimulation {
  summary: CardSummary;
  /** False for a card that owes money and has no APR. Its months then hold no interest. */
  isInterestKnown: boolean;
  months: SimulatedMonth[];
}

/** Returns the last day of a simulated month. Month 0 is today. */
export function getSimulatedDate(today: IsoDate, monthNumber: number): IsoDate {
  return getOccurrenceDate(
    { startDate: today, everyMonths: 1, anchorDay: getDayOfMonth(today) },
    monthNumber,
  );
}

/**
 * Each month adds interest on its opening balance and the planned spending, then subtracts the
 * planned payments or the minimum, whichever is more. No payment exceeds what is owed.
 */
export function simulateCard(
  summary: CardSummary,
  entries: readonly PlannedEntry[],
): CardSimulation {
  const { id, aprPercent, minimumDue, creditLimit } = summary.card;
  let { balance } = summary;
  let isInterestKnown = true;

  function sumPlanned(kind: PlannedEntry['kind'], monthNumber: number): MinorUnits {
    const matches = entries.filter(
      (entry) =>
        entry.cardId === id &&
        entry.kind === kind &&
        (entry.monthNumber ?? monthNumber) === monthNumber,
    );
    return sumBy(matches, (entry) => entry.amount);
  }

  const months = SIMULATED_MONTHS.map((monthNumber) => {
    if (aprPercent === null && balance > 0) isInterestKnown = false;
    const interest = calculateInterest(Math.max(0, balance), aprPercent ?? 0, MONTHS_PER_YEAR);
    const peakBalance = balance + interest + sumPlanned('spend', monthNumber);
    const plannedPayment = Math.max(minimumDue, sumPlanned('payment', monthNumber));
    const payment = Math.min(plannedPayment, Math.max(0, peakBalance));
    balance = peakBalance - payment;
    return {
      monthNumber,
      interest,
      payment,
      balance,
      utilization: getUtilization(balance, creditLimit),
      overLimitAmount: Math.max(0, peakBalance - creditLimit),
    };
  });
  return { summary, isInterestKnown, months };
}

export function findOverLimitMonth({ months }: CardSimulation): SimulatedMonth | undefined {
  return months.find((month) => month.overLimitAmount > 0);
}

/** Returns the first month whose payment does not exceed its interest. */
export function findUnderpaidMonth({ months }: CardSimulation): SimulatedMonth | undefined {
  return months.find((month) => month.interest > 0 && month.payment <= month.interest);
}
