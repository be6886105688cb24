import { MAX_PRICE_ALERTS } from '@duemap/contracts';
import type { CollectionReference } from 'firebase-admin/firestore';

/** Keeps the newest `MAX_PRICE_ALERTS` of one user, since security rules cannot count documents. */
export async function deleteExcessAlerts(alerts: CollectionReference): Promise<void> {
  // A count costs one read, and an offset costs one for each document that it skips.
  if ((await alerts.count().get()).data().count <= MAX_PRICE_ALERTS) return;
  const excess = await alerts.orderBy('updatedAt', 'desc').offset(MAX_PRICE_ALERTS).select().get();
  await Promise.all(excess.docs.map((document) => document.ref.delete()));
}
