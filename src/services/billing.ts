import type { BillingTerm, Entitlement, PaidTier } from '@duemap/contracts';
import type { Money } from '@/domain/money';

export interface BillingPlan {
  tier: PaidTier;
  term: BillingTerm;
  price: Money;
}

export type BillingFailure = 'cancelled' | 'pending' | 'unavailable';

/** The server's entitlement, or the reason that the tier stays unchanged. */
export type BillingResult = ({ status: 'ok' } & Entitlement) | { status: BillingFailure };

/** No call rejects. */
export interface BillingService {
  /** Empty when no store is available. */
  getPlans(): Promise<BillingPlan[]>;
  /** Starts an anonymous session if there is none. */
  purchase(tier: PaidTier, term: BillingTerm): Promise<BillingResult>;
  /** Moves the store's purchase to this session. Without one, returns the current entitlement. */
  restore(): Promise<BillingResult>;
  currentTier(): Promise<BillingResult>;
}

export function toBillingResult(entitlement: Promise<Entitlement>): Promise<BillingResult> {
  return entitlement.then(
    (value) => ({ status: 'ok', ...value }),
    () => ({ status: 'unavailable' }),
  );
}
