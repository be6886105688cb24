import type { Sql } from '@/database/database';
import { deleteSubscriptionRows, upsertSubscription } from '@/database/repositories/subscriptions';
import { getDayOfMonth, type IsoDate } from '@/domain/dates';
import type { ReminderSettings } from '@/domain/reminders/reminder';
import type { Subscription, SubscriptionInput } from '@/domain/subscriptions/subscription';
import { getNextCharge, listElapsedCharges } from '@/domain/subscriptions/subscriptionSchedule';
import type { Stores } from '@/stores/createStores';
import { assertLinkedAccount } from '@/stores/ledger/ledgerSelectors';
import { saveReminder } from '@/stores/reminders/reminderActions';
import { assertItemWritable } from '@/stores/tiers/tierGuards';
import { writeWithUndo, type Undo } from '@/stores/undo';

function findSubscription(stores: Stores, subscriptionId: string): Subscription | undefined {
  return stores.subscriptions.getState().subscriptions.find(({ id }) => id === subscriptionId);
}

function getNextNominalDate(stores: Stores, subscription: Subscription): IsoDate {
  const { today } = stores.today.getState();
  return getNextCharge(subscription, today, stores.settings.getState().region).nominalDate;
}

/** Stores the charges made on the saved terms, so that the new terms do not rewrite the past. */
async function replaceTerms(db: Sql, stores: Stores, subscription: Subscription): Promise<void> {
  const saved = findSubscription(stores, subscription.id);
  const { today } = stores.today.getState();
  const charges = saved ? listElapsedCharges(saved, today, stores.settings.getState().region) : [];
  await upsertSubscription(db, subscription, charges);
}

export function saveSubscription(
  stores: Stores,
  { nextChargeDate, ...input }: SubscriptionInput,
  reminder?: ReminderSettings,
): Promise<void> {
  return stores.database.write(async (db) => {
    const { subscriptions } = stores.subscriptions.getState();
    assertItemWritable(stores, 'subscriptions', subscriptions, input.id);
    const saved = findSubscription(stores, input.id);
    const keepsDates =
      saved?.cycle === input.cycle && getNextNominalDate(stores, saved) === nextChargeDate;
    const isDemo = saved?.isDemo ?? false;
    assertLinkedAccount(stores, { ...input, isDemo }, input.billedToCardId);
    await replaceTerms(db, stores, {
      ...input,
      startDate: nextChargeDate,
      anchorDay: keepsDates ? saved.anchorDay : getDayOfMonth(nextChargeDate),
      isPaused: saved?.isPaused ?? false,
      createdAt: saved?.createdAt ?? stores.services.clock.now().getTime(),
      isDemo,
    });
    const target = { targetType: 'subscription', targetId: input.id, isDemo } as const;
    if (reminder) await saveReminder(db, stores, target, reminder);
  });
}

/** Pauses from today, or resumes from the next date of the same cycle. */
export function setSubscriptionPaused(
  stores: Stores,
  subscriptionId: string,
  isPaused: boolean,
): Promise<void> {
  return stores.database.write(async (db) => {
    const saved = findSubscription(stores, subscriptionId);
    if (!saved || saved.isPaused === isPaused) return;
    const startDate = getNextNominalDate(stores, saved);
    const hasTrial = saved.hasTrial && startDate === saved.startDate;
    await replaceTerms(db, stores, { ...saved, startDate, hasTrial, isPaused });
  });
}

export function deleteSubscription(stores: Stores, subscriptionId: string): Promise<Undo> {
  return writeWithUndo(stores, (db) => deleteSubscriptionRows(db, subscriptionId));
}
