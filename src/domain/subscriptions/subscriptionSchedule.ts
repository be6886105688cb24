import type { Region } from '@duemap/contracts';
import { addDays, isDateInRange, type DateRange, type IsoDate } from '@/domain/dates';
import { shiftDueDate } from '@/domain/dueDates/dueDate';
import { getNominalRange } from '@/domain/dueDates/nominalRange';
import {
  getNextOccurrenceIndex,
  getOccurrenceDate,
  listOccurrenceDates,
} from '@/domain/recurrence';
import {
  getAutomaticChargeFields,
  type DueDate,
  type DueItem,
  type Schedule,
  type ScheduleQuery,
} from '@/domain/schedule';
import {
  getSubscriptionRecurrence,
  type Subscription,
  type SubscriptionCharge,
  type SubscriptionsState,
} from './subscription';

/** Lists the charges on the present terms whose date is in `range`. */
function listCharges(
  subscription: Subscription,
  range: DateRange,
  region: Region,
): SubscriptionCharge[] {
  const { id, amount, currency, billedToCardId, isDemo, shiftsToBusinessDay } = subscription;
  if (subscription.isPaused) return [];
  const nominalRange = shiftsToBusinessDay ? getNominalRange(range) : range;
  return listOccurrenceDates(getSubscriptionRecurrence(subscription), nominalRange)
    .map((nominalDate) => {
      const { date } = shiftDueDate(nominalDate, region, shiftsToBusinessDay);
      return { subscriptionId: id, nominalDate, date, amount, currency, billedToCardId, isDemo };
    })
    .filter(({ date }) => isDateInRange(date, range));
}

/** Lists the charges made on the present terms before `today`. */
export function listElapsedCharges(
  subscription: Subscription,
  today: IsoDate,
  region: Region,
): SubscriptionCharge[] {
  const range = { startDate: subscription.startDate, endDate: addDays(today, -1) };
  return listCharges(subscription, range, region);
}

/** Returns the first charge on or after `today`, as if the subscription were not paused. */
export function getNextCharge(subscription: Subscription, today: IsoDate, region: Region): DueDate {
  const recurrence = getSubscriptionRecurrence(subscription);
  const { startDate } = getNominalRange({ startDate: today, endDate: today });
  for (let index = getNextOccurrenceIndex(recurrence, startDate); ; index += 1) {
    const nominalDate = getOccurrenceDate(recurrence, index);
    const dueDate = shiftDueDate(nominalDate, region, subscription.shiftsToBusinessDay);
    if (dueDate.date >= today) return dueDate;
  }
}

function createDueItem(name: string, charge: SubscriptionCharge, today: IsoDate): DueItem {
  const { subscriptionId, nominalDate, date, amount } = charge;
  return {
    id: `subscription:${subscriptionId}:${nominalDate}`,
    kind: 'subscription',
    targetId: subscriptionId,
    name,
    isDemo: charge.isDemo,
    nominalDate,
    date,
    cycleKey: nominalDate,
    currency: charge.currency,
    ...getAutomaticChargeFields(amount, date < today),
    billedToCardId: charge.billedToCardId,
  };
}

export function getSubscriptionSchedule(
  { subscriptions, storedCharges }: SubscriptionsState,
  { range, today, region }: ScheduleQuery,
): Schedule {
  const schedule: Schedule = { dueItems: [], milestones: [] };
  for (const subscription of subscriptions) {
    const { id, name, startDate, amount, currency, isDemo } = subscription;
    const stored = storedCharges.get(id)?.filter(({ date }) => isDateInRange(date, range)) ?? [];
    for (const charge of [...stored, ...listCharges(subscription, range, region)]) {
      schedule.dueItems.push(createDueItem(name, charge, today));
    }
    if (subscription.hasTrial && !subscription.isPaused && isDateInRange(startDate, range)) {
      schedule.milestones.push({
        id: `trialEnd:${id}:${startDate}`,
        kind: 'trialEnd',
        targetId: id,
        name,
        isDemo,
        date: startDate,
        amount,
        currency,
      });
    }
  }
  return schedule;
}
