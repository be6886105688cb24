import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';
import { ApiError } from './apiError';

export interface CallerSession {
  userId: string;
  verifiedEmail: string | null;
  isAnonymous: boolean;
}

export interface Caller {
  ipAddress: string;
  /** `null` when the request has no Authorization header. */
  session: CallerSession | null;
}

/** Any other failure is an outage, which must not make the app end a valid session. */
const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifySession(auth: Auth, authorization: string): Promise<CallerSession> {
  try {
    // Checking revocation keeps the token of a deleted account from creating rows again.
    const token = await auth.verifyIdToken(authorization.replace(/^Bearer /, ''), true);
    return {
      userId: token.uid,
      verifiedEmail: token.email_verified && token.email ? token.email : null,
      isAnonymous: token.firebase.sign_in_provider === 'anonymous',
    };
  } catch (error) {
    if (error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code)) {
      throw new ApiError('unauthenticated', 'The Bearer token is not a valid ID token');
    }
    throw error;
  }
}

export async function identifyCaller(auth: Auth, request: Request): Promise<Caller> {
  const authorization = request.get('Authorization');
  // Google's front end appends the peer's address; the caller controls the entries before it.
  const forwardedAddress = request.get('X-Forwarded-For')?.split(',').at(-1)?.trim();
  return {
    ipAddress: forwardedAddress ?? request.ip ?? '',
    session: authorization ? await verifySession(auth, authorization) : null,
  };
}

export function requireSession({ session }: Caller): CallerSession {
  if (!session) throw new ApiError('unauthenticated', 'The Authorization header is missing');
  return session;
}
