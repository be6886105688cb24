export const en = {
  names: {
    free: 'Free',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'Plans',
  term: 'Billing period',
  terms: {
    monthly: 'Monthly',
    annual: 'Annual',
  },
  perTerm: {
    monthly: 'a month',
    annual: 'a year',
  },
  taglines: {
    free: 'Every feature, for a few cards',
    pro: 'Room for a whole household',
    max: 'No limits at all',
  },
  resources: {
    cards: 'Cards',
    subscriptions: 'Subscriptions',
    plans: 'Payment plans',
    reminders: 'Reminders',
  },
  usage: '{{used}} of {{limit}}',
  unlimited: 'Unlimited',
  current: 'Your plan',
  paidUntil: 'Paid until {{date}}',
  saving: 'Save {{percent}}',
  choose: 'Choose {{name}}',
  loading: 'Loading prices',
  purchased: 'You are now on {{name}}',
  restore: 'Restore purchases',
  restored: '{{name}} is restored',
  nothingToRestore: 'No purchase to restore was found',
  failures: {
    cancelled: 'Cancelled. Your plan is unchanged.',
    pending: 'The store is waiting for approval. Your plan changes once the payment goes through.',
    unavailable:
      'The store can’t be reached, so your plan is unchanged. If you were charged, use Restore later.',
  },
  noStore: {
    title: 'Upgrades aren’t available right now',
    message: 'Your plan and everything you have added keep working.',
  },
  reached: {
    cards: 'You have reached your card limit',
    subscriptions: 'You have reached your subscription limit',
    plans: 'You have reached your payment plan limit',
    reminders: 'You have reached your reminder limit',
    message: '{{name}} includes {{limit}}. Upgrade to add more.',
  },
  notes: {
    limits:
      'Loans, credit lines and rewards have no limit, and samples never count. If your plan ends, nothing is deleted: the newest items beyond the limit become read-only.',
    billing:
      'Paid plans renew until you cancel them in your phone’s store. A purchase sends its receipt to Duemap’s server, and none of your figures.',
  },
};
