export const en = {
  segments: {
    cards: 'Cards',
    installment: 'Loans',
    line: 'Lines',
    plan: 'Plans',
    subscriptions: 'Subscriptions',
    rewards: 'Rewards',
  },
  add: {
    cards: 'Add card',
    installment: 'Add loan',
    line: 'Add line of credit',
    plan: 'Add payment plan',
    subscriptions: 'Add subscription',
    rewards: 'Add rewards program',
  },
  tools: {
    WhichCard: 'Which card',
    Simulator: 'Simulator',
    PayoffPlan: 'Payoff plan',
  },
  totals: {
    owed: 'Total owed',
    available: 'Available',
    monthly: 'Per month',
    yearly: 'Per year',
    points: 'Total points',
    expiring: 'Expire in 90 days',
  },
  finished: 'Finished',
  empty: {
    installment: {
      title: 'No loans yet',
      message: 'Add a car loan or a mortgage to see every payment and the day it ends.',
      action: 'Add a loan',
    },
    line: {
      title: 'No lines of credit yet',
      message: 'Follow what you have drawn, what is still available and the next payment.',
      action: 'Add a line of credit',
    },
    plan: {
      title: 'No payment plans yet',
      message: 'Paying in installments? A pay-in-4 needs only a name and a price.',
      action: 'Add a payment plan',
    },
    subscriptions: {
      title: 'No subscriptions yet',
      message: 'See what they cost each month, and get a reminder before a free trial ends.',
      action: 'Add a subscription',
    },
    rewards: {
      title: 'No rewards yet',
      message: 'Keep your points and miles here, and use them before they expire.',
      action: 'Add a program',
    },
  },
  shift: {
    label: 'Move to a business day',
    hint: 'When the date is a weekend or a bank holiday',
  },
};
