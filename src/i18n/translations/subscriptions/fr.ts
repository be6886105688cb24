import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  status: {
    active: 'Actif',
    trial: 'Essai',
    paused: 'En pause',
  },
  cycles: {
    weekly: 'Hebdomadaire',
    monthly: 'Mensuel',
    yearly: 'Annuel',
  },
  form: {
    newTitle: 'Nouvel abonnement',
    editTitle: 'Modifier l’abonnement',
    placeholder: 'Musique, sport…',
    trial: 'Essai gratuit',
    trialHint: 'Le premier prélèvement a lieu à la fin de l’essai.',
  },
  cycle: 'Fréquence',
  nextCharge: 'Prochain débit',
  trialEnds: 'Fin de l’essai',
  billedTo: 'Débité sur',
  noCard: 'Aucune carte',
  billedToHint: 'Figure au calendrier, mais se règle avec le relevé de la carte.',
  pause: 'Mettre en pause',
  resume: 'Reprendre',
  pausedToast: '{{name}} en pause',
  resumedToast: '{{name}} a repris',
  pausedNotice:
    'Exclu des totaux, du calendrier et des rappels. Pour arrêter les prélèvements, prévenez aussi le fournisseur.',
  trialNotice: 'Résiliez avant le {{date}} pour ne pas payer {{amount}}.',
  recentCharges: 'Derniers prélèvements',
  delete: {
    action: 'Supprimer l’abonnement',
    message:
      'Ses prélèvements passés quittent aussi le calendrier. Pour les garder, mettez-le en pause.',
  },
  demo: {
    gym: 'Salle de sport',
    storage: 'Stockage cloud',
    news: 'Journal en ligne',
    audiobooks: 'Livres audio',
  },
  noCharges: 'Aucun prélèvement pour l’instant.',
};
