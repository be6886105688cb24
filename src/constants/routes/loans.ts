export type DebtSegment = 'cards' | 'installment' | 'line' | 'plan' | 'subscriptions' | 'rewards';

export type LoanRoutes = {
  LoanDetail: { loanId: string };
  LoanForm: { kind: 'installment' | 'line' | 'plan'; loanId?: string };
  SubscriptionDetail: { subscriptionId: string };
  SubscriptionForm: { subscriptionId?: string } | undefined;
  RewardDetail: { rewardId: string };
  RewardForm: { rewardId?: string } | undefined;
};
