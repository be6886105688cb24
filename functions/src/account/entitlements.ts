import {
  CLIENT_PATHS,
  entitlementSchema,
  getActiveEntitlement,
  receiptRequestSchema,
  TIERS,
  type Entitlement,
} from '@duemap/contracts';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { ApiError, parseRequest } from '../http/apiError';
import { requireSession, type Caller } from '../http/caller';
import type { ServerServices } from '../services';

function toActiveEntitlement(snapshot: DocumentSnapshot, nowMs: number): Entitlement {
  return getActiveEntitlement(entitlementSchema.optional().parse(snapshot.data()), nowMs);
}

function isBetter(left: Entitlement, right: Entitlement): boolean {
  if (left.tier !== right.tier) return TIERS.indexOf(left.tier) > TIERS.indexOf(right.tier);
  return (left.expiresAt ?? 0) > (right.expiresAt ?? 0);
}

export async function readEntitlement(
  { firestore, getNow }: ServerServices,
  userId: string,
): Promise<Entitlement> {
  return toActiveEntitlement(await firestore.doc(CLIENT_PATHS.entitlement(userId)).get(), getNow());
}

/** The target keeps its own entitlement unless the source's is better. */
export async function moveEntitlement(
  { firestore, getNow }: ServerServices,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const source = await transaction.get(firestore.doc(CLIENT_PATHS.entitlement(sourceUserId)));
    const target = await transaction.get(firestore.doc(CLIENT_PATHS.entitlement(targetUserId)));
    if (isBetter(toActiveEntitlement(source, getNow()), toActiveEntitlement(target, getNow()))) {
      transaction.set(target.ref, source.data());
    }
    transaction.delete(source.ref);
  });
}

/** A purchase serves one account at a time: submitting its receipt takes it from any other. */
export async function submitReceipt(
  services: ServerServices,
  caller: Caller,
  body: unknown,
): Promise<Entitlement> {
  const { firestore, receiptVerifier, getNow } = services;
  const { userId } = requireSession(caller);
  const purchase = await receiptVerifier.verify(parseRequest(receiptRequestSchema, body).receipt);
  if (!purchase) throw new ApiError('invalidReceipt', 'The store does not recognize receipt');
  const { purchaseId, tier, term, expiresAt } = purchase;
  // An old receipt must not replace a purchase that is still active.
  if (expiresAt <= getNow()) return readEntitlement(services, userId);
  const reference = firestore.doc(CLIENT_PATHS.entitlement(userId));
  await firestore.runTransaction(async (transaction) => {
    const holders = await transaction.get(reference.parent.where('purchaseId', '==', purchaseId));
    for (const holder of holders.docs) {
      if (holder.id !== userId) transaction.delete(holder.ref);
    }
    transaction.set(reference, { purchaseId, tier, term, expiresAt });
  });
  return { tier, term, expiresAt };
}
