import { and, asc, eq, gte, sql } from 'drizzle-orm';
import { captureRows, type Revert } from '@/database/captureRows';
import type { Sql } from '@/database/database';
import { insertRows } from '@/database/insertRows';
import { reminders, subscriptionCharges, subscriptions } from '@/database/schema';
import { groupBy } from '@/domain/collections';
import type {
  Subscription,
  SubscriptionCharge,
  SubscriptionsState,
} from '@/domain/subscriptions/subscription';
import { deleteReminder } from './reminders';

export async function loadSubscriptions(db: Sql): Promise<SubscriptionsState> {
  const charges = await db
    .select()
    .from(subscriptionCharges)
    .orderBy(asc(subscriptionCharges.date));
  return {
    subscriptions: await db
      .select()
      .from(subscriptions)
      .orderBy(sql`rowid`),
    storedCharges: groupBy(charges, ({ subscriptionId }) => subscriptionId),
  };
}

/** Stores `elapsedCharges` too. The new terms replace any stored charge from their start date on. */
export async function upsertSubscription(
  db: Sql,
  subscription: Subscription,
  elapsedCharges: readonly SubscriptionCharge[],
): Promise<void> {
  await db
    .insert(subscriptions)
    .values(subscription)
    .onConflictDoUpdate({ target: subscriptions.id, set: subscription });
  await insertRows(db, subscriptionCharges, elapsedCharges);
  await db
    .delete(subscriptionCharges)
    .where(
      and(
        eq(subscriptionCharges.subscriptionId, subscription.id),
        gte(subscriptionCharges.nominalDate, subscription.startDate),
      ),
    );
}

export async function deleteSubscriptionRows(db: Sql, subscriptionId: string): Promise<Revert> {
  const revert = await captureRows(db, [
    [subscriptions, eq(subscriptions.id, subscriptionId)],
    [subscriptionCharges, eq(subscriptionCharges.subscriptionId, subscriptionId)],
    [reminders, eq(reminders.targetId, subscriptionId)],
  ]);
  await deleteReminder(db, subscriptionId);
  await db.delete(subscriptions).where(eq(subscriptions.id, subscriptionId));
  return revert;
}
