import type { BillingTerm, Entitlement, PaidTier } from '@duemap/contracts';
import {
  toBillingResult,
  type BillingFailure,
  type BillingPlan,
  type BillingResult,
  type BillingService,
} from '@/services/billing';
import type { ServerClient } from '@/services/server';
import { createSandboxReceipt } from './sandboxReceipt';

const SANDBOX_PLANS: BillingPlan[] = [
  { tier: 'pro', term: 'monthly', price: { amount: 299, currency: 'USD' } },
  { tier: 'pro', term: 'annual', price: { amount: 2499, currency: 'USD' } },
  { tier: 'max', term: 'monthly', price: { amount: 599, currency: 'USD' } },
  { tier: 'max', term: 'annual', price: { amount: 4999, currency: 'USD' } },
];

/** A store that sells at once. The server still verifies its receipts and sets the tier. */
export class FakeBillingService implements BillingService {
  /** While set, `purchase` and `restore` fail with this status. */
  failure: BillingFailure | null = null;
  plans = SANDBOX_PLANS;
  /** The store's record of the last purchase, which `restore` submits again. */
  receipt: string | null = null;
  private readonly purchaseId = Math.random().toString(36).slice(2);

  constructor(private readonly server: ServerClient) {}

  async getPlans(): Promise<BillingPlan[]> {
    return this.plans;
  }

  async purchase(tier: PaidTier, term: BillingTerm): Promise<BillingResult> {
    if (this.failure) return { status: this.failure };
    this.receipt = createSandboxReceipt(tier, term, this.purchaseId);
    return toBillingResult(this.submitReceipt(this.receipt));
  }

  async restore(): Promise<BillingResult> {
    if (this.failure) return { status: this.failure };
    return this.receipt ? toBillingResult(this.submitReceipt(this.receipt)) : this.currentTier();
  }

  currentTier(): Promise<BillingResult> {
    return toBillingResult(this.server.getEntitlement());
  }

  private async submitReceipt(receipt: string): Promise<Entitlement> {
    await this.server.ensureSession();
    return this.server.submitReceipt(receipt);
  }
}
