export const en = {
  title: 'Email reminders',
  address: {
    heading: 'Reminders in your inbox',
    message:
      'Sign in with a 6-digit code, no password. Everything else in Duemap works without an account.',
    label: 'Email',
    placeholder: 'name@example.com',
    send: 'Send code',
  },
  disclosure: {
    sentTitle: 'What leaves this phone',
    sent: 'Your address, language and region. For each email reminder: the kind of item, its dates and the amount due. Privacy Mode leaves the amount out.',
    keptTitle: 'What stays here',
    kept: 'Names, balances, limits, card numbers and every transaction.',
  },
  code: {
    heading: 'Check your inbox',
    message: 'Enter the code sent to {{email}}. It works for {{minutes}} minutes.',
    label: '6-digit code',
    verify: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    changeAddress: 'Change address',
  },
  errors: {
    address: 'Enter an address such as name@example.com',
    wrongCode: 'That code isn’t right. Check the latest email and try again.',
    expiredCode: 'That code has expired or was tried too often. Send a new one.',
    rateLimited: 'Too many tries for now. Try again in an hour.',
    unreachable:
      'Can’t reach the server. Check your connection and try again. The rest of the app still works.',
    refused: 'Sign-in isn’t working right now. Try again later. The rest of the app still works.',
  },
  signedInAs: 'Signed in as',
  chooseItems: 'Choose which items send email',
  status: {
    pending: 'Emails may be out of date until your changes reach the server.',
    unsubscribed: 'You unsubscribed, so no emails are sent. Confirm a new code to start again.',
    resubscribe: 'Send code',
    withoutEmail: 'Reminders without email: {{number}}',
    addEmail: 'Email them all',
  },
  planNotice: 'Your paid plan leaves this phone too; Restore purchases brings it back.',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Emails stop, and your reminders are removed from the server. Notifications and everything on this phone stay.',
    done: 'Signed out. No more emails will be sent.',
    failed:
      'Can’t reach the server to stop your emails, so you are still signed in. Try again when you are online.',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your address, email reminders and price alerts are deleted from the server for good. Everything on this phone stays. This does not cancel a store subscription.',
    done: 'Your account is deleted',
    failed:
      'Can’t reach the server, so your account was not deleted. Try again when you are online.',
  },
};
