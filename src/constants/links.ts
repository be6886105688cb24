export const LINK_PREFIX = 'duemap://';

/** The routes that notifications and mail link to. */
export const LINK_PATHS = {
  CardDetail: 'card/:cardId',
  LoanDetail: 'loan/:loanId',
  SubscriptionDetail: 'subscription/:subscriptionId',
  RewardDetail: 'reward/:rewardId',
  ProductDetail: 'product/:productId',
  Calendar: 'calendar',
  Budgets: 'budgets',
  Reminders: 'reminders',
} as const;

/** `createLink('CardDetail', 'abc')` gives `duemap://card/abc`. */
export function createLink(route: keyof typeof LINK_PATHS, id = ''): string {
  return LINK_PREFIX + LINK_PATHS[route].replace(/:\w+/, () => encodeURIComponent(id));
}
