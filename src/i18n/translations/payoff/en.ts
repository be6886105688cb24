export const en = {
  title: 'Payoff plan',
  debtFree: 'Debt-free in',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  sooner: '{{duration}} sooner',
  totalInterest: 'Total interest',
  interestSaved: 'Interest saved',
  interest: '{{amount}} interest',
  methods: {
    avalanche: {
      name: 'Avalanche',
      rule: 'Highest rate first',
    },
    snowball: {
      name: 'Snowball',
      rule: 'Smallest balance first',
    },
    minimums: {
      name: 'Minimums only',
      rule: 'Nothing extra',
    },
  },
  extra: {
    label: 'Extra each month',
    slider: 'Adjust the extra amount',
    total: '{{total}} a month with your {{minimums}} of minimums',
    unused: 'Not used: you pay only the {{minimums}} of minimums',
  },
  never: {
    title: 'No end in sight',
    short: 'Never',
    message: 'These payments do not get ahead of the interest within 100 years.',
    extra: '{{method}} needs at least {{amount}} extra a month.',
    rollover: '{{method}} ends them with nothing extra, by rolling freed payments over.',
  },
  choice: {
    save: 'Follow this plan',
    saved: 'Home now shows your debt-free date',
    clear: 'Stop following this plan',
    cleared: 'Plan removed from Home',
  },
  chart: {
    title: 'What you owe',
    plan: 'This plan',
    summary: 'What you owe falls from {{amount}} today to zero in {{month}}',
  },
  order: {
    title: 'Payoff order',
    footnote: 'Each debt with the month of its last payment.',
  },
  monthly: {
    title: 'Month by month',
    ends: 'Paid off: {{names}}',
    last: 'Last payment',
    minimum: 'Minimum',
    withExtra: 'Minimum + {{amount}}',
    summary: '{{interest}} of interest this month, and {{balance}} left after it.',
  },
  excluded: {
    title: 'Left out of the plan',
    badge: '{{number}} left out',
    noInterestRate: 'No interest rate',
    noExchangeRate: 'No {{currency}} exchange rate',
    footnote:
      'You still owe these. Add the missing rate to include them; enter 0 for an interest-free debt.',
  },
  empty: {
    noDebts: {
      title: 'Nothing to pay off',
      message:
        'Cards, loans, lines and plans with a balance show up here, with the fastest way to clear them.',
    },
    incomplete: {
      title: 'A rate is missing',
      message: 'A plan needs to know what each debt costs.',
    },
    action: 'Add a loan',
  },
  assumptions: {
    title: 'Assumptions',
    start: 'The plan starts next month from today’s balances, with no new spending or fees.',
    interest:
      'Each month adds a twelfth of the annual rate to every balance, even on a card that you pay in full. Interest and exchange rates stay as they are today.',
    minimums:
      'Minimums stay at today’s amounts. Weekly and two-weekly payments count as their monthly average.',
    rollover:
      'With Avalanche and Snowball, a finished debt’s payment goes to the next debt in the order, so your monthly total stays the same.',
  },
  home: {
    title: 'Debt-free in {{month}}',
    never: 'Your payoff plan no longer ends',
    extra: '{{amount}} extra a month',
    without: 'Without {{names}}',
  },
};
