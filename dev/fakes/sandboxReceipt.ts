import { BILLING_TERMS, type BillingTerm, type PaidTier } from '@duemap/contracts';
import { z } from 'zod';

const MILLISECONDS_PER_DAY = 86_400_000;
const TERM_DAYS: Record<BillingTerm, number> = { monthly: 30, annual: 365 };

const sandboxPurchaseSchema = z
  .tuple([z.literal('sandbox'), z.enum(['pro', 'max']), z.enum(BILLING_TERMS), z.string().min(1)])
  .transform(([, tier, term, purchaseId]) => ({ tier, term, purchaseId }));

export function createSandboxReceipt(
  tier: PaidTier,
  term: BillingTerm,
  purchaseId: string,
): string {
  return ['sandbox', tier, term, purchaseId].join(':');
}

/** Returns a purchase whose term starts at `nowMs`, or `null` for any other receipt. */
export function parseSandboxReceipt(
  receipt: string,
  nowMs: number,
): { tier: PaidTier; term: BillingTerm; purchaseId: string; expiresAt: number } | null {
  const { data } = sandboxPurchaseSchema.safeParse(receipt.split(':'));
  return data ? { ...data, expiresAt: nowMs + TERM_DAYS[data.term] * MILLISECONDS_PER_DAY } : null;
}
