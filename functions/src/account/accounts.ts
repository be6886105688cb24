import { CLIENT_PATHS } from '@duemap/contracts';
import { requireSession, type Caller } from '../http/caller';
import { getScheduleReference } from '../reminders/reminderSchedule';
import type { ServerServices } from '../services';
import { moveEntitlement } from './entitlements';

const USER_COLLECTION_PATHS = [CLIENT_PATHS.priceAlerts, CLIENT_PATHS.pushTokens];

/** Deletes the account last, so that its owner can retry after a failure. */
async function deleteUser({ auth, firestore }: ServerServices, userId: string): Promise<void> {
  await Promise.all([
    ...USER_COLLECTION_PATHS.map((getPath) =>
      firestore.recursiveDelete(firestore.collection(getPath(userId))),
    ),
    firestore.doc(CLIENT_PATHS.entitlement(userId)).delete(),
    getScheduleReference(firestore, userId).delete(),
  ]);
  await auth.deleteUser(userId);
}

/** Moves an anonymous user's alerts, push tokens and entitlement to `userId`, then deletes it. */
export async function mergeAnonymousUser(
  services: ServerServices,
  anonymousUserId: string,
  userId: string,
): Promise<void> {
  const { firestore } = services;
  const batch = firestore.batch();
  for (const getPath of USER_COLLECTION_PATHS) {
    for (const document of (await firestore.collection(getPath(anonymousUserId)).get()).docs) {
      batch.set(firestore.collection(getPath(userId)).doc(document.id), document.data());
      batch.delete(document.ref);
    }
  }
  await batch.commit();
  await moveEntitlement(services, anonymousUserId, userId);
  await deleteUser(services, anonymousUserId);
}

export async function deleteAccount(services: ServerServices, caller: Caller): Promise<void> {
  await deleteUser(services, requireSession(caller).userId);
}
