import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  uncategorized: 'Ohne Kategorie',
  categoryNames: {
    food: 'Lebensmittel',
    dining: 'Restaurants',
    transport: 'Mobilität',
    shopping: 'Shopping',
    housing: 'Wohnen',
    utilities: 'Nebenkosten',
    health: 'Gesundheit',
    entertainment: 'Freizeit',
    travel: 'Reisen',
    education: 'Bildung',
    gifts: 'Geschenke',
    fees: 'Gebühren',
    salary: 'Gehalt',
    freelance: 'Honorare',
    interest: 'Zinsen',
    otherIncome: 'Sonstiges',
  },
  goals: {
    overdrawn: 'Das wäre mehr, als du gespart hast.',
  },
};
