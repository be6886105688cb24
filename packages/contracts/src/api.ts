import { z } from 'zod';

/** The `error` of a failed response, with its HTTP status. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  wrongCode: 400,
  expiredCode: 400,
  invalidReceipt: 400,
  unauthenticated: 401,
  emailRequired: 403,
  limit: 403,
  notFound: 404,
  methodNotAllowed: 405,
  rateLimited: 429,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const apiErrorSchema = z.object({ error: z.string(), message: z.string() });

/** The Firestore collections that the app reads or writes directly. */
export const CLIENT_PATHS = {
  priceAlerts: (userId: string) => `users/${userId}/priceAlerts`,
  pushTokens: (userId: string) => `users/${userId}/pushTokens`,
  entitlement: (userId: string) => `entitlements/${userId}`,
};
