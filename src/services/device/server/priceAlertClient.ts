import {
  alertDeliverySchema,
  CLIENT_PATHS,
  MAX_PRICE_ALERTS,
  type PriceAlert,
  type PushRegistration,
} from '@duemap/contracts';
import {
  collection,
  doc,
  getDocs,
  serverTimestamp,
  writeBatch,
  type CollectionReference,
} from 'firebase/firestore/lite';
import { ServerError, type PriceAlertClient } from '@/services/server';
import { requireUser, type ServerConnection } from './connection';
import { runRequest } from './requests';

async function writePriceAlerts(
  alertCollection: CollectionReference,
  alerts: readonly PriceAlert[],
): Promise<void> {
  if (alerts.length > MAX_PRICE_ALERTS) throw new ServerError('limit');
  const { docs } = await getDocs(alertCollection);
  const storedTargets = new Map(docs.map((stored) => [stored.id, stored.get('targetPrice')]));
  const batch = writeBatch(alertCollection.firestore);
  for (const { productId, targetPrice, isArmed } of alerts) {
    if (storedTargets.get(productId) !== targetPrice) {
      const alert = { targetPrice, isArmed, updatedAt: serverTimestamp() };
      batch.set(doc(alertCollection, productId), alert);
    }
    storedTargets.delete(productId);
  }
  for (const productId of storedTargets.keys()) batch.delete(doc(alertCollection, productId));
  await batch.commit();
}

async function writePushRegistration(
  tokenCollection: CollectionReference,
  registration: PushRegistration | null,
): Promise<void> {
  const batch = writeBatch(tokenCollection.firestore);
  for (const platform of ['ios', 'android']) {
    const reference = doc(tokenCollection, platform);
    if (registration?.platform === platform) batch.set(reference, registration);
    else batch.delete(reference);
  }
  await batch.commit();
}

export function createPriceAlertClient(getConnection: () => ServerConnection): PriceAlertClient {
  async function getOwnCollection(
    getPath: (userId: string) => string,
  ): Promise<CollectionReference> {
    const connection = getConnection();
    return collection(connection.firestore, getPath((await requireUser(connection)).uid));
  }

  return {
    replacePriceAlerts: (alerts) =>
      runRequest(async () =>
        writePriceAlerts(await getOwnCollection(CLIENT_PATHS.priceAlerts), alerts),
      ),
    replacePushRegistration: (registration) =>
      runRequest(async () =>
        writePushRegistration(await getOwnCollection(CLIENT_PATHS.pushTokens), registration),
      ),
    listAlertDeliveries: () =>
      runRequest(async () => {
        const { docs } = await getDocs(await getOwnCollection(CLIENT_PATHS.priceAlerts));
        return docs.flatMap(
          (alert) => alertDeliverySchema.safeParse(alert.get('delivery')).data ?? [],
        );
      }),
  };
}
