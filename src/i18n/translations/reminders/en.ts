export const en = {
  title: 'Reminders',
  off: 'Off',
  onTheDay: 'On the day',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  daysBefore_one: '{{count}} day before',
  daysBefore_other: '{{count}} days before',
  everyDays_one: 'Repeats daily',
  everyDays_other: 'Repeats every {{count}} days',
  channels: {
    push: 'Notification',
    email: 'Email',
  },
  errors: {
    offsetRequired: 'Choose at least one day',
    channelRequired: 'Choose notification, email or both',
    repeat: 'Enter 1 to 90 days, or leave it empty',
  },
  form: {
    enabled: 'Remind me',
    hints: {
      card: 'At {{time}}, until the statement is paid',
      loan: 'At {{time}}, before each payment',
      plan: 'At {{time}}, before each payment and the plan’s end',
      subscription: 'At {{time}}, before each charge or a trial’s end',
      reward: 'At {{time}}, before the points expire',
    },
    demoHint: 'Samples never send reminders',
    offsets: 'How long before',
    repeat: 'Repeat every (days)',
    noRepeat: 'Never',
    repeatHint: 'Counts from the first reminder, until paid or over.',
    channels: 'Send as',
    signInHint: 'Emails start once you sign in under More.',
    limitReached: 'Your plan’s reminders are all in use. Turn one off, or upgrade.',
    readOnly:
      'This reminder is beyond your plan’s limit. It still notifies this phone, but sends no email and can only be turned off.',
  },
  permission: {
    title: 'Allow notifications?',
    reasons: {
      reminders:
        'Duemap can tell you before a payment is due, even when the app is closed. You only get the reminders you turn on.',
      prices:
        'Duemap can tell you when a product you follow drops in price or reaches your target.',
      budgets: 'Duemap can tell you when a budget is nearly used up, and again when it runs out.',
    },
    allow: 'Continue',
    notNow: 'Not now',
    deniedTitle: 'Notifications are off',
    denied: {
      reminders: 'Your reminders are saved, but this phone won’t show them.',
      prices: 'Your price alerts are saved, but this phone won’t show them.',
      budgets: 'Your budgets are saved, but this phone won’t show their alerts.',
    },
    openSettings: 'Settings',
  },
};
