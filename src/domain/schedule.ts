// The shapes in which cards, loans, subscriptions, rewards and recurring rules report their dates
// to Home, the calendar and the reminders.
import type { DateContext } from './dateContext';
import { compareDates, type DateRange, type IsoDate } from './dates';
import type { Currency, MinorUnits } from './money';

export interface DueDate {
  /** The due day clamped to its month. Reminders count from this date. */
  nominalDate: IsoDate;
  /** `nominalDate`, or the next business day for an item that shifts. */
  date: IsoDate;
}

export const DUE_ITEM_KINDS = [
  'card',
  'installment',
  'line',
  'plan',
  'subscription',
  'bill',
] as const;
export type DueItemKind = (typeof DUE_ITEM_KINDS)[number];

/** `carried`: the unpaid remainder moved into a later statement. */
export type DueStatus = 'unpaid' | 'min_paid' | 'paid' | 'overdue' | 'carried';

interface ScheduleEntry {
  /** Stable across launches and payments: `<kind>:<targetId>:<cycle>`. */
  id: string;
  /** The id of the card, loan, subscription, reward or recurring rule. */
  targetId: string;
  name: string;
  isDemo: boolean;
}

/** One payment on one date. Amounts are in `currency`. */
export interface DueItem extends ScheduleEntry, DueDate {
  kind: DueItemKind;
  cycleKey: string;
  currency: Currency;
  status: DueStatus;
  /** The full amount, paid or not. */
  scheduledAmount: MinorUnits;
  paidAmount: MinorUnits;
  remainingAmount: MinorUnits;
  /** What is left of the minimum. Equals `remainingAmount` for an item with no minimum. */
  remainingMinimum: MinorUnits;
  /** The unmet minimum of a carried statement, which keeps its card overdue. */
  missedMinimum?: MinorUnits;
  /** True for a statement that is not yet issued. */
  isEstimate: boolean;
  isAutopay: boolean;
  /** True when the user can log a payment for this item today. */
  isPayable: boolean;
  /** The tracked card that is charged. Such an item is listed but adds nothing to cash totals. */
  billedToCardId: string | null;
  installment: { number: number; count: number | null } | null;
}

/** Orders by date, then by scheduled amount, so that a row keeps its position when it is paid. */
export function compareDueItems(left: DueItem, right: DueItem): number {
  return compareDates(left.date, right.date) || right.scheduledAmount - left.scheduledAmount;
}

export type MilestoneKind = 'statementClosing' | 'debtEnd' | 'trialEnd' | 'rewardExpiry' | 'payday';

/** A date worth knowing on which nothing is due. */
export interface Milestone extends ScheduleEntry {
  kind: MilestoneKind;
  date: IsoDate;
  /**
   * statementClosing: the payment that brings utilization under 30%, or 0. debtEnd: the monthly
   * payment that it frees. trialEnd: the first charge. payday: the income. rewardExpiry: the points.
   */
  amount: number;
  /** `null` for points. */
  currency: Currency | null;
}

/** Returns true for the end of a debt, of a trial or of a reward's points. */
export function isEnding({ kind }: Milestone): boolean {
  return kind === 'debtEnd' || kind === 'trialEnd' || kind === 'rewardExpiry';
}

export interface Schedule {
  dueItems: DueItem[];
  milestones: Milestone[];
}

/** Selects the entries whose `date` is in `range`. */
export interface ScheduleQuery extends DateContext {
  range: DateRange;
}

/** The fields of a charge that is taken in full on its date, with nothing for the user to pay. */
export function getAutomaticChargeFields(
  amount: MinorUnits,
  isCharged: boolean,
): Omit<
  DueItem,
  keyof ScheduleEntry | keyof DueDate | 'kind' | 'cycleKey' | 'currency' | 'billedToCardId'
> {
  const remainingAmount = isCharged ? 0 : amount;
  return {
    status: isCharged ? 'paid' : 'unpaid',
    scheduledAmount: amount,
    paidAmount: amount - remainingAmount,
    remainingAmount,
    remainingMinimum: remainingAmount,
    isEstimate: false,
    isAutopay: true,
    isPayable: false,
    installment: null,
  };
}
