import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInAttempt,
} from '@duemap/contracts';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../dates';
import type { ServerServices } from '../services';
import { createSignature, isSameSignature } from '../signatures';

const MAX_ATTEMPT_COUNT = 5;

interface StoredCode {
  /** Keyed, since a plain hash of six digits is reversed at once. */
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

function getCodeReference(services: ServerServices, email: string): DocumentReference {
  const key = createSignature(services.signingKey, ['signInAddress', email]);
  return services.firestore.doc(`signInCodes/${key}`);
}

function hashCode({ signingKey }: ServerServices, { email, code }: SignInAttempt): string {
  return createSignature(signingKey, ['signInCode', email, code]);
}

/** Replaces any earlier code for `email`. */
export async function issueCode(services: ServerServices, email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const stored: StoredCode = {
    codeHash: hashCode(services, { email, code }),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(services.getNow() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await getCodeReference(services, email).set(stored);
  return code;
}

/** One transaction counts and compares, so concurrent attempts share the same five tries. */
export function consumeCode(
  services: ServerServices,
  attempt: SignInAttempt,
): Promise<'accepted' | 'wrongCode' | 'expiredCode'> {
  const reference = getCodeReference(services, attempt.email);
  return services.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt.toMillis() <= services.getNow()) return 'expiredCode';
    const isCorrect = isSameSignature(hashCode(services, attempt), stored.codeHash);
    const attemptCount = stored.attemptCount + 1;
    if (isCorrect || attemptCount >= MAX_ATTEMPT_COUNT) transaction.delete(reference);
    else transaction.update(reference, { attemptCount });
    return isCorrect ? 'accepted' : 'wrongCode';
  });
}
