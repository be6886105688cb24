export const en = {
  sections: {
    privacy: 'Privacy',
    preferences: 'Preferences',
    data: 'Your data',
  },
  language: 'Language',
  homeCurrency: 'Home currency',
  region: 'Region',
  preferencesNote:
    'Totals use your home currency; amounts keep their own. The region sets holidays, date order and offers.',
  appearance: {
    title: 'Appearance',
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  privacyMode: {
    title: 'Privacy Mode',
    subtitle: 'Hides every amount, in notifications too',
  },
  plans: 'Plans',
  reminders: 'Reminders',
  email: {
    title: 'Email reminders',
    signedOut: 'Sign in to get them',
  },
  tryDemo: 'Try demo',
  demoStarted: 'Sample data added',
  rates: {
    title: 'Exchange rates',
    note: 'Rates convert totals, and payments from an account in another currency. The newest one counts, whether it is yours or from the Duemap feed.',
    missing: 'No rate yet',
    manual: 'Entered by you · {{date}}',
    feed: 'Duemap feed · {{date}}',
    field: '1 {{currency}} equals',
    invalid: 'Enter a rate above zero, such as 1.08',
    remove: 'Remove my rate',
    equation: '1 {{currency}} = {{rate}} {{homeCurrency}}',
  },
  about: {
    title: 'About Duemap',
    version: 'Version {{version}}',
    licenses: 'Open-source licenses',
    holidayCredit: 'Holiday dates are adapted from the date-holidays project, under CC BY-SA 4.0.',
  },
};
