import { signInAttemptSchema, signInCodeRequestSchema } from '@duemap/contracts';
import type { Auth } from 'firebase-admin/auth';
import { DAY_MS, HOUR_MS } from '../dates';
import { ApiError, parseRequest } from '../http/apiError';
import type { Caller } from '../http/caller';
import { createSignInMail } from '../mail/signInMail';
import { setUnsubscribed } from '../reminders/reminderSchedule';
import type { ServerServices } from '../services';
import { mergeAnonymousUser } from './accounts';
import { enforceRateLimit, type RateLimit } from './rateLimit';
import { consumeCode, issueCode } from './signInCodes';

const CALLER_CODE_LIMIT: RateLimit = { name: 'codesPerCaller', maxCount: 30, windowMs: HOUR_MS };
const CALLER_ATTEMPT_LIMIT: RateLimit = {
  name: 'attemptsPerCaller',
  maxCount: 100,
  windowMs: HOUR_MS,
};
const ADDRESS_CODE_LIMITS: RateLimit[] = [
  { name: 'hourlyCodesPerAddress', maxCount: 5, windowMs: HOUR_MS },
  { name: 'dailyCodesPerAddress', maxCount: 10, windowMs: DAY_MS },
];

/** Never looks the address up, so the reply cannot reveal whether it has an account. */
export async function requestSignInCode(
  services: ServerServices,
  caller: Caller,
  body: unknown,
): Promise<void> {
  const { email, language } = parseRequest(signInCodeRequestSchema, body);
  await enforceRateLimit(services, CALLER_CODE_LIMIT, caller.ipAddress);
  for (const limit of ADDRESS_CODE_LIMITS) await enforceRateLimit(services, limit, email);
  const code = await issueCode(services, email);
  await services.mailer.send(createSignInMail({ to: email, language, code }));
}

async function ensureVerifiedUser(auth: Auth, email: string): Promise<string> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser.uid;
  // Anyone can attach an unverified address through the Auth API, and must not share the account.
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export async function verifySignInCode(
  services: ServerServices,
  caller: Caller,
  body: unknown,
): Promise<{ customToken: string }> {
  const attempt = parseRequest(signInAttemptSchema, body);
  await enforceRateLimit(services, CALLER_ATTEMPT_LIMIT, caller.ipAddress);
  const outcome = await consumeCode(services, attempt);
  if (outcome !== 'accepted') throw new ApiError(outcome, 'The code was not accepted');
  const userId = await ensureVerifiedUser(services.auth, attempt.email);
  const customToken = await services.auth.createCustomToken(userId);
  await setUnsubscribed(services.firestore, userId, false);
  if (caller.session?.isAnonymous && caller.session.userId !== userId) {
    await mergeAnonymousUser(services, caller.session.userId, userId);
  }
  return { customToken };
}
