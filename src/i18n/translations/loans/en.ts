export const en = {
  status: {
    current: 'On track',
    overdue: 'Overdue',
    finished: 'Paid off',
    unused: 'Nothing owed',
  },
  used: '{{percent}} used',
  repaid: '{{percent}} repaid',
  available: '{{amount}} available',
  overLimit: '{{amount}} over the limit',
  borrowed: '{{amount}} borrowed',
  per: {
    weekly: '{{amount}} a week',
    biweekly: '{{amount}} every 2 weeks',
    monthly: '{{amount}} a month',
  },
  due: 'Due {{date}}',
  wasDue: 'Was due {{date}}',
  paidOffOn: 'Ended {{date}}',
  errors: {
    futureDate: 'Choose today or an earlier date.',
    aboveBalance: 'That is more than you owe.',
  },
};
