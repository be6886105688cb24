import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  status: {
    current: 'À jour',
    overdue: 'En retard',
    finished: 'Remboursé',
    unused: 'Rien à payer',
  },
  used: '{{percent}} utilisé',
  repaid: '{{percent}} remboursé',
  available: '{{amount}} disponibles',
  overLimit: '{{amount}} au-delà du plafond',
  borrowed: '{{amount}} empruntés',
  per: {
    weekly: '{{amount}} par semaine',
    biweekly: '{{amount}} par quinzaine',
    monthly: '{{amount}} par mois',
  },
  due: 'Échéance {{date}}',
  wasDue: 'Dû depuis le {{date}}',
  paidOffOn: 'Terminé le {{date}}',
  errors: {
    futureDate: 'Choisissez aujourd’hui ou une date passée.',
    aboveBalance: 'C’est plus que ce que vous devez.',
  },
};
