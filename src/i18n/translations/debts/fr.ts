import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  segments: {
    cards: 'Cartes',
    installment: 'Prêts',
    line: 'Réserves',
    plan: 'Échéanciers',
    subscriptions: 'Abonnements',
    rewards: 'Fidélité',
  },
  add: {
    cards: 'Ajouter une carte',
    installment: 'Ajouter un prêt',
    line: 'Ajouter une réserve',
    plan: 'Ajouter un échéancier',
    subscriptions: 'Ajouter un abonnement',
    rewards: 'Ajouter un programme',
  },
  tools: {
    WhichCard: 'Quelle carte',
    Simulator: 'Simulateur',
    PayoffPlan: 'Rembourser',
  },
  totals: {
    owed: 'Total dû',
    available: 'Disponible',
    monthly: 'Par mois',
    yearly: 'Par an',
    points: 'Total des points',
    expiring: 'Expirent sous 90 j',
  },
  finished: 'Terminés',
  empty: {
    installment: {
      title: 'Aucun prêt',
      message:
        'Ajoutez un prêt auto, immobilier ou personnel pour voir chaque échéance et sa date de fin.',
      action: 'Ajouter un prêt',
    },
    line: {
      title: 'Aucune réserve de crédit',
      message: 'Suivez le montant utilisé, le disponible et la prochaine échéance.',
      action: 'Ajouter une réserve',
    },
    plan: {
      title: 'Aucun échéancier',
      message: 'Un achat en plusieurs fois ? Pour un 4 fois, un nom et un prix suffisent.',
      action: 'Ajouter un échéancier',
    },
    subscriptions: {
      title: 'Aucun abonnement',
      message: 'Voyez leur coût mensuel et recevez un rappel avant la fin d’un essai gratuit.',
      action: 'Ajouter un abonnement',
    },
    rewards: {
      title: 'Aucun programme de fidélité',
      message: 'Gardez ici vos points et miles, et utilisez-les avant leur expiration.',
      action: 'Ajouter un programme',
    },
  },
  shift: {
    label: 'Reporter au jour ouvré',
    hint: 'Si la date tombe un week-end ou un jour férié',
  },
};
