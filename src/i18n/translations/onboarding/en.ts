export const en = {
  welcome: {
    title: 'See what’s due.\nNever miss it.',
    message:
      'Cards, loans and subscriptions on one calendar. No bank login, and your figures stay on this phone.',
  },
  setup: {
    title: 'Make it yours',
    message: 'Your region sets the holidays that move due dates. You can change all of this later.',
  },
  sampleCard: 'Everyday card',
  next: 'Get started',
  startEmpty: 'Start empty',
};
