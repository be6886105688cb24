import { DAYS_PER_WEEK, MONTHS_PER_YEAR, type IsoDate } from '@/domain/dates';
import { sumInHomeCurrency, type ExchangeRates, type HomeTotal } from '@/domain/exchangeRates';
import type { Currency, MinorUnits, Money } from '@/domain/money';
import type { Recurrence } from '@/domain/recurrence';

export const SUBSCRIPTION_CYCLES = ['weekly', 'monthly', 'yearly'] as const;
type SubscriptionCycle = (typeof SUBSCRIPTION_CYCLES)[number];

const CHARGES_PER_YEAR: Record<SubscriptionCycle, number> = {
  weekly: 52,
  monthly: MONTHS_PER_YEAR,
  yearly: 1,
};

export interface Subscription {
  id: string;
  name: string;
  amount: MinorUnits;
  currency: Currency;
  cycle: SubscriptionCycle;
  /** The first charge on the present terms. Earlier ones are stored as `SubscriptionCharge`s. */
  startDate: IsoDate;
  anchorDay: number;
  /** True when `startDate` ends a free trial. */
  hasTrial: boolean;
  isPaused: boolean;
  shiftsToBusinessDay: boolean;
  billedToCardId: string | null;
  createdAt: number;
  isDemo: boolean;
}

export interface SubscriptionInput extends Omit<
  Subscription,
  'startDate' | 'anchorDay' | 'isPaused' | 'createdAt' | 'isDemo'
> {
  /** With `hasTrial`, also the day on which the trial ends. */
  nextChargeDate: IsoDate;
}

/** One charge. It is stored when a pause or an edit ends the terms that it was made on. */
export interface SubscriptionCharge {
  subscriptionId: string;
  nominalDate: IsoDate;
  date: IsoDate;
  amount: MinorUnits;
  currency: Currency;
  billedToCardId: string | null;
  isDemo: boolean;
}

export interface SubscriptionsState {
  subscriptions: readonly Subscription[];
  /** By subscription id, oldest first. */
  storedCharges: ReadonlyMap<string, readonly SubscriptionCharge[]>;
}

export type SubscriptionStatus = 'active' | 'trial' | 'paused';

export function getSubscriptionStatus(
  { isPaused, hasTrial, startDate }: Subscription,
  today: IsoDate,
): SubscriptionStatus {
  if (isPaused) return 'paused';
  return hasTrial && today <= startDate ? 'trial' : 'active';
}

export function getSubscriptionRecurrence(subscription: Subscription): Recurrence {
  const { cycle, startDate, anchorDay } = subscription;
  if (cycle === 'weekly') return { startDate, everyDays: DAYS_PER_WEEK };
  return { startDate, anchorDay, everyMonths: cycle === 'monthly' ? 1 : MONTHS_PER_YEAR };
}

type Price = Pick<Subscription, 'amount' | 'currency' | 'cycle'>;

export function getYearlyCost({ amount, currency, cycle }: Price): Money {
  return { amount: amount * CHARGES_PER_YEAR[cycle], currency };
}

/** The amount is not rounded, so that a total rounds once. */
export function getMonthlyCost(price: Price): Money {
  return { amount: getYearlyCost(price).amount / MONTHS_PER_YEAR, currency: price.currency };
}

/** Leaves out paused subscriptions. */
export function sumSubscriptionCosts(
  subscriptions: readonly Subscription[],
  rates: ExchangeRates,
): { monthly: HomeTotal; yearly: HomeTotal } {
  const running = subscriptions.filter(({ isPaused }) => !isPaused);
  return {
    monthly: sumInHomeCurrency(running.map(getMonthlyCost), rates),
    yearly: sumInHomeCurrency(running.map(getYearlyCost), rates),
  };
}
