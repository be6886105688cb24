import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { ApiError } from '../http/apiError';
import type { ServerServices } from '../services';
import { createSignature } from '../signatures';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request by `subject` in the current fixed window, and throws past the limit. */
export async function enforceRateLimit(
  { firestore, signingKey, getNow }: ServerServices,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const windowEnd = (Math.floor(getNow() / windowMs) + 1) * windowMs;
  const key = createSignature(signingKey, [name, subject, String(windowEnd)]);
  const reference = firestore.doc(`rateLimits/${key}`);
  // With the increment before the read, concurrent requests can overcount but never undercount.
  await reference.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEnd) },
    { merge: true },
  );
  if ((await reference.get()).get('count') > maxCount) {
    throw new ApiError('rateLimited', `More than ${maxCount} requests for limit ${name}`);
  }
}
