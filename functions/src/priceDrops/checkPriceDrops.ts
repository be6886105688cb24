import {
  CLIENT_PATHS,
  evaluateTargetAlert,
  toMinorUnits,
  type AlertDelivery,
  type FeedProduct,
  type MinorUnits,
  type PriceAlert,
  type PushRegistration,
} from '@duemap/contracts';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { sendForEachDocument, updateIfUnchanged, type JobResult } from '../documents';
import { readProductFeed } from '../feed/feedDocuments';
import type { ServerServices } from '../services';
import { deleteExcessAlerts } from './deleteExcessAlerts';
import { createPriceDropMessage } from './priceDropMessage';

const CHECKPOINT_PATH = 'jobs/checkPriceDrops';

/** Resolves to whether a device took the push, and deletes the dead tokens that it finds. */
async function pushToUser(
  { firestore, pushSenders }: ServerServices,
  userId: string,
  product: FeedProduct,
  targetPrice: MinorUnits,
): Promise<boolean> {
  for (const document of (await firestore.collection(CLIENT_PATHS.pushTokens(userId)).get()).docs) {
    const registration = document.data() as PushRegistration;
    const message = createPriceDropMessage(product, targetPrice, registration);
    const outcome = await pushSenders[registration.platform].send(registration.token, message);
    if (outcome === 'sent') return true;
    // The precondition spares a token that the app replaced during the send.
    await document.ref.delete({ lastUpdateTime: document.updateTime });
  }
  return false;
}

/** Undoes a claim, unless the owner has replaced or deleted the alert since. */
async function rearmAlert(
  { firestore }: ServerServices,
  original: QueryDocumentSnapshot,
  { shouldRetry }: { shouldRetry: boolean },
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(original.ref);
    if (!current.get('updatedAt')?.isEqual(original.get('updatedAt'))) return;
    transaction.update(original.ref, {
      isArmed: true,
      delivery: original.get('delivery') ?? FieldValue.delete(),
      // A later `updatedAt` puts the alert in the next run, even if the feed stays the same.
      ...(shouldRetry && { updatedAt: FieldValue.serverTimestamp() }),
    });
  });
}

async function checkAlert(
  services: ServerServices,
  document: QueryDocumentSnapshot,
  product: FeedProduct | undefined,
): Promise<boolean> {
  const userId = document.ref.parent.parent?.id;
  if (!product || !userId) return false;
  const { targetPrice, isArmed: wasArmed } = document.data() as Omit<PriceAlert, 'productId'>;
  const price = toMinorUnits(product.currentPrice);
  const { shouldNotify, isArmed } = evaluateTargetAlert({ price, targetPrice, isArmed: wasArmed });
  if (!shouldNotify) {
    if (isArmed !== wasArmed) await updateIfUnchanged(document, { isArmed });
    return false;
  }
  const deliveredAt = services.getNow();
  const delivery: AlertDelivery = { productId: product.id, targetPrice, price, deliveredAt };
  // Disarming before the send is the claim that keeps a retry or another run from sending too.
  if (!(await updateIfUnchanged(document, { isArmed, delivery }))) return false;
  const isSent = await pushToUser(services, userId, product, targetPrice).catch(async (error) => {
    await rearmAlert(services, document, { shouldRetry: true });
    throw error;
  });
  if (!isSent) await rearmAlert(services, document, { shouldRetry: false });
  return isSent;
}

/** Checks every alert after a publication, and otherwise those written since the last run. */
export async function checkPriceDrops(services: ServerServices): Promise<JobResult> {
  const { firestore } = services;
  const checkpoint = await firestore.doc(CHECKPOINT_PATH).get();
  const feed = await readProductFeed(firestore);
  if (!feed) return { sentCount: 0, failedCount: 0 };
  const productsById = new Map(feed.products.map((product) => [product.id, product]));
  // `readTime` is on the same clock as `updatedAt`.
  const checkedUntil = checkpoint.readTime;
  const allAlerts = firestore.collectionGroup('priceAlerts').orderBy('updatedAt');
  const isFeedChecked = checkpoint.get('feedVersion') === feed.version;
  const alerts = isFeedChecked ? allAlerts.startAfter(checkpoint.get('checkedUntil')) : allAlerts;
  const deletionsByPath = new Map<string, Promise<void>>();
  const result = await sendForEachDocument(alerts.endAt(checkedUntil), async (document) => {
    const userAlerts = document.ref.parent;
    const deletion = deletionsByPath.get(userAlerts.path) ?? deleteExcessAlerts(userAlerts);
    deletionsByPath.set(userAlerts.path, deletion);
    // A deleted alert cannot be claimed, so it sends nothing.
    await deletion;
    return checkAlert(services, document, productsById.get(document.id));
  });
  await checkpoint.ref.set({ feedVersion: feed.version, checkedUntil });
  return result;
}
