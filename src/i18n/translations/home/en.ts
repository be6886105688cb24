export const en = {
  openCalendar: 'Open the calendar',
  totals: {
    balance: 'Card balance',
    available: 'Available credit',
    utilization: 'Utilization',
  },
  nextDue: 'Next due',
  cards: {
    title: 'Your cards',
    seeAll: 'See all',
    next: 'Next card',
    previous: 'Previous card',
  },
};
