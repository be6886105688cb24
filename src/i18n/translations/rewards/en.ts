export const en = {
  status: {
    active: 'Active',
    expiring: 'Expiring',
    expired: 'Expired',
  },
  until: 'Until {{date}}',
  noExpiry: 'No expiry',
  program: 'Program',
  points: 'Points or miles',
  expiryDate: 'Expiry date',
  form: {
    newTitle: 'New rewards program',
    editTitle: 'Edit program',
    placeholder: 'Airline, hotel, store…',
    expiryHint: 'Add a date to get a reminder before they expire.',
  },
  errors: {
    points: 'Enter a whole number below one billion',
  },
  expiringNotice: 'Use them by {{date}}, or ask the program whether new activity extends them.',
  expiredNotice:
    'These points are left out of your total. Edit the date if the program extended them.',
  update: 'Update points',
  delete: {
    action: 'Delete program',
    message:
      'Duemap forgets these points and their reminder. Your account with the program is not affected.',
  },
  expires: 'Expires',
};
