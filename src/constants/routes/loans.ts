import type { LoanKind } from '@/domain/loans/loan';

export const DEBT_SEGMENTS = [
  'cards',
  'installment',
  'line',
  'plan',
  'subscriptions',
  'rewards',
] as const;
export type DebtSegment = (typeof DEBT_SEGMENTS)[number];

export type LoanRoutes = {
  LoanDetail: { loanId: string };
  LoanForm: { kind: LoanKind; loanId?: string };
  LoanSchedule: { loanId: string };
  SubscriptionDetail: { subscriptionId: string };
  SubscriptionForm: { subscriptionId?: string } | undefined;
  RewardDetail: { rewardId: string };
  RewardForm: { rewardId?: string } | undefined;
};
