export const en = {
  priceDrop: {
    title: (product: string) => `Price drop: ${product}`,
    text: (price: string, target: string) => `Now ${price}. Your target was ${target}.`,
  },
  signIn: {
    subject: 'Your Duemap sign-in code',
    heading: 'Your sign-in code',
    instruction: (minutes: number) =>
      `Enter this code in Duemap. It works once and expires in ${minutes} minutes.`,
    footer: 'If you didn’t ask for this code, ignore this email. Never share the code with anyone.',
  },
  reminder: {
    heading: 'Your reminders',
    instruction:
      'Open Duemap for the details. Names stay on your phone, so this email leaves them out.',
    footer: 'You get this email because you turned on email reminders in Duemap.',
    payments: {
      card: 'Card payment due',
      loan: 'Loan payment due',
      line: 'Credit line payment due',
      plan: 'Plan installment due',
      subscription: 'Subscription renews',
    },
    events: {
      checkStatement: 'Check your card statement',
      planEnd: 'Payment plan ends',
      trialEnd: 'Free trial ends',
      expiry: 'Points expire',
    },
  },
  unsubscribe: {
    action: 'Unsubscribe',
    confirm: {
      heading: 'Stop email reminders?',
      text: 'Notifications on your phone will continue.',
    },
    done: {
      heading: 'Email reminders are off',
      text: 'To turn them back on, sign in again in Duemap.',
    },
    invalid: {
      heading: 'This link doesn’t work',
      text: 'Use the link in your latest reminder, or sign out in Duemap.',
    },
  },
};

export type Messages = typeof en;
