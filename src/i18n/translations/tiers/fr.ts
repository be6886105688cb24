import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  names: {
    free: 'Gratuit',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'Formules',
  term: 'Période de facturation',
  terms: {
    monthly: 'Mensuel',
    annual: 'Annuel',
  },
  perTerm: {
    monthly: 'par mois',
    annual: 'par an',
  },
  taglines: {
    free: 'Toutes les fonctions, pour quelques cartes',
    pro: 'De la place pour tout le foyer',
    max: 'Aucune limite',
  },
  resources: {
    cards: 'Cartes',
    subscriptions: 'Abonnements',
    plans: 'Échéanciers',
    reminders: 'Rappels',
  },
  usage: '{{used}} sur {{limit}}',
  unlimited: 'Illimité',
  current: 'Votre formule',
  paidUntil: 'Payé jusqu’au {{date}}',
  saving: 'Économisez {{percent}}',
  choose: 'Choisir {{name}}',
  loading: 'Chargement des prix',
  purchased: 'Vous avez maintenant {{name}}',
  restore: 'Restaurer les achats',
  restored: '{{name}} est restauré',
  nothingToRestore: 'Aucun achat à restaurer',
  failures: {
    cancelled: 'Annulé. Votre formule reste inchangée.',
    pending:
      'La boutique attend une validation. Votre formule changera une fois le paiement accepté.',
    unavailable:
      'Boutique injoignable : votre formule reste inchangée. En cas de débit, restaurez l’achat plus tard.',
  },
  noStore: {
    title: 'Les formules ne sont pas disponibles pour le moment',
    message: 'Votre formule et tout ce que vous avez ajouté restent utilisables.',
  },
  reached: {
    cards: 'Limite de cartes atteinte',
    subscriptions: 'Limite d’abonnements atteinte',
    plans: 'Limite d’échéanciers atteinte',
    reminders: 'Limite de rappels atteinte',
    message: 'Votre formule ({{name}}) en inclut {{limit}}. Changez de formule pour en ajouter.',
  },
  notes: {
    limits:
      'Prêts, réserves et programmes de fidélité sont illimités, et les exemples ne comptent pas. Si votre formule prend fin, rien n’est supprimé : les éléments les plus récents au-delà de la limite passent en lecture seule.',
    billing:
      'Les formules payantes se renouvellent jusqu’à résiliation dans la boutique de votre téléphone. Un achat envoie son reçu au serveur de Duemap, jamais vos chiffres.',
  },
};
