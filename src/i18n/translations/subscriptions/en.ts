export const en = {
  status: {
    active: 'Active',
    trial: 'Trial',
    paused: 'Paused',
  },
  cycles: {
    weekly: 'Weekly',
    monthly: 'Monthly',
    yearly: 'Yearly',
  },
  form: {
    newTitle: 'New subscription',
    editTitle: 'Edit subscription',
    placeholder: 'Music, gym…',
    trial: 'Free trial',
    trialHint: 'The first charge is on the day the trial ends.',
  },
  cycle: 'Cycle',
  nextCharge: 'Next charge',
  trialEnds: 'Trial ends',
  billedTo: 'Billed to',
  noCard: 'No card',
  billedToHint: 'Listed on the calendar, but paid with the card’s statement.',
  pause: 'Pause',
  resume: 'Resume',
  pausedToast: '{{name}} paused',
  resumedToast: '{{name}} resumed',
  pausedNotice:
    'Left out of your totals, calendar and reminders. To stop the charges, also tell the provider.',
  trialNotice: 'Cancel before {{date}} to avoid paying {{amount}}.',
  recentCharges: 'Recent charges',
  delete: {
    action: 'Delete subscription',
    message: 'Its past charges leave the calendar too. To keep them, pause it instead.',
  },
  demo: {
    gym: 'Gym',
    storage: 'Cloud storage',
    news: 'Daily news',
    audiobooks: 'Audiobooks',
  },
  noCharges: 'Nothing has been charged yet.',
};
