export const en = {
  lock: {
    name: 'App Lock',
    subtitle: 'Locks after a minute away',
    unavailable: 'Set a passcode on this phone to use it',
    title: 'Duemap is locked',
    message: 'Use your face, fingerprint or passcode.',
    unlock: 'Unlock',
    prompt: 'Unlock Duemap',
    confirmPrompt: 'Confirm that it’s you',
    turnedOff: 'App Lock is off because this phone has no passcode.',
  },
  backup: {
    title: 'Export and restore',
    never: 'No backup yet',
    last: 'Last backup {{date}}',
    reason:
      'This phone holds the only copy of your records. Save a backup somewhere safe, so that a lost phone loses nothing.',
    create: 'Back up now',
    progress: 'Preparing the backup',
    note: 'Exported files are not encrypted and show every amount, even in Privacy Mode.',
    tooLarge:
      'The backup would be over {{megabytes}} MB. Export old transactions as a spreadsheet and delete them first.',
  },
  csv: {
    title: 'Export transactions',
    subtitle: 'A CSV file for spreadsheets',
    progress: 'Preparing the file…',
    empty: 'There are no transactions to export yet.',
    columns: {
      description: 'Description',
      category: 'Category',
      account: 'Account',
      toAccount: 'Transfer to',
    },
  },
  restore: {
    title: 'Restore a backup',
    subtitle: 'You see what it holds first',
    reading: 'Reading the file…',
    sheetTitle: 'Backup of {{date}}',
    tables: {
      cards: 'Cards',
      loans: 'Loans, lines and plans',
      subscriptions: 'Subscriptions',
      transactions: 'Transactions',
      budgets: 'Budgets',
    },
    warning: 'Restoring replaces everything that Duemap holds on this phone.',
    confirm: 'Replace and restore',
    progress: 'Restoring',
    done: 'Backup restored',
    errors: {
      foreign: 'This file is not a Duemap backup. Look for one named duemap-backup.',
      damaged: 'This backup is damaged or was edited, so nothing was changed. Try another copy.',
      newer: 'This backup is from a newer Duemap. Update the app, then restore it.',
      oversized: 'This file is over {{megabytes}} MB, too large to be a Duemap backup.',
      preferences: 'Your records were restored, but not your language, region and currency.',
    },
  },
  deletion: {
    title: 'Delete all data',
    question: 'Delete everything?',
    message:
      'This removes your records, settings and reminders from this phone, and your account from our server. It cannot be undone. Backups that you exported stay where you put them.',
    confirm: 'Delete everything',
    pending:
      'Your account, email reminders and price alerts are still on our server. They will be deleted as soon as Duemap is online.',
  },
  recovery: {
    database: {
      title: 'Your data could not be opened',
      message:
        'Nothing has been deleted. Free up some storage, update Duemap and retry. Export the file before you restore a backup over it.',
    },
    settings: {
      title: 'Your settings could not be read',
      message:
        'Your records are not affected. Resetting the settings asks for your language, region and currency again.',
    },
    export: 'Export the data file',
    resetSettings: 'Reset settings',
  },
  page: {
    title: 'What is stored where',
    device: {
      title: 'On this phone only',
      text: 'Your cards, loans, subscriptions, rewards, accounts, transactions, budgets, goals and your own products. Duemap has no bank login, ads or analytics, and asks the phone to leave these records out of its cloud backup.',
    },
    outgoing: 'What leaves the phone',
    feed: {
      title: 'Deals and rates',
      text: 'Your region, to fetch its offers. The server sees your IP address, and product pictures load from the stores’ sites.',
    },
    email: {
      title: 'Email reminders, if you sign in',
      text: 'Your address, language and region, and each reminder’s kind, dates and amount due. Never names. In Privacy Mode, no amounts.',
    },
    alerts: {
      title: 'Price alerts, if you turn them on',
      text: 'The products and target prices that you watch, your language and region, and this phone’s notification token.',
    },
    plan: {
      title: 'Pro or Max, if you buy one',
      text: 'The store’s receipt, your plan and its end date.',
    },
    exports: {
      title: 'Files that you export',
      text: 'They go only where you send them. Duemap removes its temporary copy when you leave the app.',
    },
    note: 'Delete all data, in More, removes everything from this phone and from the server.',
  },
};
