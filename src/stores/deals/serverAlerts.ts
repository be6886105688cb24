import { MAX_PRICE_ALERTS, type PriceAlert } from '@duemap/contracts';
import { shallow } from 'zustand/vanilla/shallow';
import { insertPriceDrops } from '@/database/repositories/deals';
import type { PriceDrop } from '@/domain/deals/watch';
import { UserError } from '@/domain/userError';
import type { Stores } from '@/stores/createStores';
import { requestNotificationPermission } from '@/stores/reminders/notificationPermission';
import { readUploadRecord, writeUploadRecord, type UploadRecord } from './uploadRecord';

/** The oldest targets on feed products. Own products and samples never leave the device. */
function listUploadableAlerts({ deals }: Stores): PriceAlert[] {
  const ownIds = new Set(deals.own.getState().products.map((product) => product.id));
  return [...deals.watches.getState().byProductId.values()]
    .flatMap(({ productId, targetPrice, isArmed }) =>
      targetPrice === null || ownIds.has(productId) ? [] : { productId, targetPrice, isArmed },
    )
    .slice(0, MAX_PRICE_ALERTS);
}

/** Adds the pushes that the server sent to the recent price alerts. */
async function importDeliveries({ services, deals, database }: Stores): Promise<void> {
  const deliveries = await services.server.listAlertDeliveries();
  const knownIds = new Set(deals.drops.getState().drops.map((drop) => drop.id));
  const drops = deliveries.flatMap(
    ({ productId, price, targetPrice, deliveredAt }): PriceDrop[] => {
      const id = `${productId}:${deliveredAt}`;
      const watch = deals.watches.getState().byProductId.get(productId);
      if (!watch || knownIds.has(id)) return [];
      const { title, currency, isDemo } = watch;
      const details = { id, productId, title, currency, isDemo, createdAt: deliveredAt };
      return [{ ...details, kind: 'target', price, comparedPrice: targetPrice }];
    },
  );
  if (drops.length > 0) await database.write((db) => insertPriceDrops(db, drops));
}

async function uploadAlerts(stores: Stores, previousRecord: UploadRecord | null): Promise<void> {
  const { server, push, keyValueStore } = stores.services;
  // The platform can fail to give a token for a while, and Privacy Mode must still reach the server.
  const pushToken = (await push.registerToken()) ?? previousRecord?.registration;
  if (!pushToken) throw new Error('registerToken returned no push token');
  const { userId } = await server.ensureSession();
  const { language, region, privacyMode } = stores.settings.getState();
  const registration = { ...pushToken, language, region, privacyMode };
  const uploaded = previousRecord?.userId === userId ? previousRecord : null;

  if (!shallow(registration, uploaded?.registration)) {
    await server.replacePushRegistration(registration);
    await writeUploadRecord(keyValueStore, { targets: {}, ...uploaded, userId, registration });
  }
  // A new target clears the delivery of the old one, so deliveries are read first.
  if (uploaded) await importDeliveries(stores);

  const alerts = listUploadableAlerts(stores);
  const targets = Object.fromEntries(alerts.map((alert) => [alert.productId, alert.targetPrice]));
  if (!shallow(targets, uploaded?.targets)) {
    await server.replacePriceAlerts(alerts);
    await writeUploadRecord(keyValueStore, { userId, registration, targets });
  }
}

/** Removes this device's targets and push token from the server. Call it before a sign-out. */
export async function withdrawServerAlerts({ services }: Stores): Promise<void> {
  const { server, keyValueStore } = services;
  if (!(await readUploadRecord(keyValueStore))) return;
  if (await server.getSession()) {
    await server.replacePriceAlerts([]);
    await server.replacePushRegistration(null);
  }
  await writeUploadRecord(keyValueStore, null);
}

/** Makes the server match the opt-in and the targets. After a failure the next refresh retries. */
export function syncServerAlerts(stores: Stores): Promise<void> {
  const { services, settings, deals } = stores;
  return deals.enqueueUpload(async () => {
    try {
      if (settings.getState().serverPriceAlerts) {
        await uploadAlerts(stores, await readUploadRecord(services.keyValueStore));
      } else {
        await withdrawServerAlerts(stores);
      }
      deals.upload.setState({ isPending: false });
    } catch {
      deals.upload.setState({ isPending: true });
    }
  });
}

/** Leaves the opt-in off when the user postpones or denies notifications. */
export async function enableServerAlerts(stores: Stores): Promise<void> {
  if ((await requestNotificationPermission(stores, 'prices')) !== 'granted') return;
  if (!(await stores.services.push.registerToken())) {
    throw new UserError('deals:serverAlerts.unavailable');
  }
  await stores.settings.update({ serverPriceAlerts: true });
  stores.deals.upload.setState({ isPending: true });
  await syncServerAlerts(stores);
}
