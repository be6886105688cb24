import { shallow } from 'zustand/vanilla/shallow';
import type { ScheduledNotification } from '@/services/push';
import type { Stores } from '@/stores/createStores';
import { refreshNotificationPermission } from './notificationPermission';
import { planNotifications } from './planNotifications';

function isUnchanged(planned: ScheduledNotification, pending?: ScheduledNotification): boolean {
  return planned.when.getTime() === pending?.when.getTime() && shallow(planned.body, pending.body);
}

/** Makes the pending notifications match the plan, and touches only those that differ. */
export async function reconcileNotifications(stores: Stores): Promise<void> {
  const { push, clock } = stores.services;
  const isGranted = (await refreshNotificationPermission(stores)) === 'granted';
  const pendingById = new Map((await push.listScheduled()).map((item) => [item.id, item]));
  const planned = isGranted ? planNotifications(stores) : [];
  const now = clock.now();
  const upcoming = planned.filter(({ when }) => when > now);
  // Still pending after 09:00: the alarm was inexact, or the phone moved to a later time zone.
  const late = planned.filter(({ id, when }) => when <= now && pendingById.has(id));

  // Cancelling first keeps the count under the system's limit throughout.
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  const staleIds = [...pendingById.keys()].filter((id) => !upcomingIds.has(id));
  await Promise.all(staleIds.map((id) => push.cancel(id)));
  await Promise.all([
    ...late.map(({ id, body }) => push.scheduleLocal(id, null, body)),
    ...upcoming
      .filter((notification) => !isUnchanged(notification, pendingById.get(notification.id)))
      .map(({ id, when, body }) => push.scheduleLocal(id, when, body)),
  ]);
}
