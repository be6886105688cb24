import { z } from 'zod';
import { TIERS, type Tier } from './tiers';
import { LANGUAGES } from './values';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailAddressSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeRequestSchema = z.object({
  email: emailAddressSchema,
  language: z.enum(LANGUAGES),
});
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;

export const signInAttemptSchema = z.object({
  email: emailAddressSchema,
  code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
});
export type SignInAttempt = z.infer<typeof signInAttemptSchema>;

export const signInResultSchema = z.object({ customToken: z.string() });

export type PaidTier = Exclude<Tier, 'free'>;

export const BILLING_TERMS = ['monthly', 'annual'] as const;
export type BillingTerm = (typeof BILLING_TERMS)[number];

export const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  /** `null` for the free tier, like `expiresAt`. */
  term: z.enum(BILLING_TERMS).nullable(),
  /** Epoch milliseconds. */
  expiresAt: z.number().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', term: null, expiresAt: null };

export function getActiveEntitlement(stored: Entitlement | undefined, nowMs: number): Entitlement {
  return stored?.expiresAt && stored.expiresAt > nowMs ? stored : FREE_ENTITLEMENT;
}

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(20_000) });
