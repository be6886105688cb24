export const en = {
  uncategorized: 'Uncategorized',
  categoryNames: {
    food: 'Food',
    dining: 'Eating out',
    transport: 'Transport',
    shopping: 'Shopping',
    housing: 'Housing',
    utilities: 'Utilities',
    health: 'Health',
    entertainment: 'Leisure',
    travel: 'Travel',
    education: 'Education',
    gifts: 'Gifts',
    fees: 'Fees',
    salary: 'Salary',
    freelance: 'Freelance',
    interest: 'Interest',
    otherIncome: 'Other income',
  },
  goals: {
    overdrawn: 'That would take out more than you have saved.',
  },
};
