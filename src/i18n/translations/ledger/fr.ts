import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  uncategorized: 'Sans catégorie',
  categoryNames: {
    food: 'Courses',
    dining: 'Restaurants',
    transport: 'Transports',
    shopping: 'Shopping',
    housing: 'Logement',
    utilities: 'Factures',
    health: 'Santé',
    entertainment: 'Loisirs',
    travel: 'Voyages',
    education: 'Éducation',
    gifts: 'Cadeaux',
    fees: 'Frais',
    salary: 'Salaire',
    freelance: 'Honoraires',
    interest: 'Intérêts',
    otherIncome: 'Autres revenus',
  },
  goals: {
    overdrawn: 'Vous retireriez plus que le montant épargné.',
  },
};
