export const en = {
  title: 'Insights',
  health: {
    title: 'Health',
    summary: 'Financial health score: {{score}} out of 100',
    noScore: 'No financial health score yet',
    noData: 'No data',
    empty: 'Add a card, a loan or this month’s income to get your score.',
    rescaled: '{{earned}} of the {{available}} points that have data, scaled to 100.',
    factors: {
      creditUse: 'Credit use',
      onTime: 'On time',
      saving: 'Saving',
      nothingOverdue: 'Nothing overdue',
    },
  },
  advice: {
    title: 'What would raise it',
    gain: '+{{points}}',
    clearOverdue: {
      title: 'Pay what is overdue',
      detail: 'Overdue now: {{total}}',
    },
    lowerUtilization: {
      title: 'Use less of your limits',
      detail: 'Pay {{amount}} to get under 30%',
    },
    payOffCards: {
      title: 'Pay off your cards',
      detail: '{{amount}} left to pay',
    },
    saveMore: {
      title: 'Save 20% of your income',
      detail: '{{amount}} short this month',
    },
    payOnTime: {
      title: 'Keep paying on time',
      detail: 'Late in the last 6 months: {{total}}',
    },
  },
  spending: {
    title: 'Spending',
    other: 'Other',
    summary: 'Spending of {{total}}: {{shares}}',
    empty: 'No spending in this month.',
    import: 'Import a statement',
  },
  cashFlow: {
    title: 'Cash flow',
    income: 'Income',
    expense: 'Spent',
    monthSummary: '{{month}}: income {{income}}, spent {{expense}}.',
    empty: 'Record income and spending to compare them month by month.',
  },
  netWorth: {
    title: 'Net worth',
    summary: 'Net worth: {{amount}}.',
    assets: 'You have',
    debts: 'You owe',
    empty: 'Add an account, a card or a loan to follow your net worth.',
    firstMonth: 'This is your first month. The line gains a point every month.',
    otherCurrency: 'Months recorded in {{currency}} appear when that is your home currency.',
    change_one: '{{amount}} in {{count}} month',
    change_other: '{{amount}} in {{count}} months',
  },
  savings: {
    title: 'Savings rate in {{month}}',
    target: 'Aim: {{percent}}',
    saved: 'You kept {{amount}} of {{income}}.',
    overspent: 'You spent {{amount}} more than your income of {{income}}.',
    noIncome: 'No income is recorded in this month.',
  },
  goals: {
    title: 'Savings goals',
    seeAll: 'See all',
    add: 'Set a goal',
    addHint: 'See what to put aside each month',
  },
};
