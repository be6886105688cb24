import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  daysToPay_one: '{{count}} jour de délai',
  daysToPay_other: '{{count}} jours de délai',
  whichCard: {
    title: 'Quelle carte',
    category: 'Catégorie',
    noCards: 'Ajoutez vos cartes pour voir laquelle convient le mieux à un achat.',
    noAmount: {
      title: 'Quel est le montant ?',
      message: 'Saisissez un montant supérieur à zéro : vos cartes se classent aussitôt.',
    },
    noneFits: {
      title: 'Aucune carte ne convient',
      message: 'Les raisons figurent ci-dessous.',
    },
    best: 'Idéale',
    rank: 'N° {{rank}}',
    cashBack: '{{percent}} de cashback : {{amount}}',
    savedOffer: 'Offre suivie · {{merchant}}',
    record: 'Noter {{amount}}',
    recordOn: 'Noter {{amount}} sur {{name}}',
    recorded: '{{amount}} notés sur {{name}}',
    excluded: 'Écartées',
    method:
      'Le classement pèse le délai de paiement (40 %), l’utilisation après l’achat (40 %) et le crédit disponible (20 %). Le cashback et les offres n’y changent rien.',
  },
  reasons: {
    onlyOption: 'La seule carte possible',
    longestTime: 'Le plus long délai',
    lowestUtilization: 'La plus faible utilisation',
    mostCredit: 'Le plus de crédit disponible',
    balanced: 'Meilleur équilibre délai et marge',
    dueSooner: 'Échéance plus proche',
    higherUtilization: 'Utilisation plus élevée',
    lessCredit: 'Moins de crédit disponible',
    tied: 'Tout aussi bien',
  },
  interestRisks: {
    overdue: 'En retard : cet achat produirait des intérêts',
    carrying: 'Solde reporté : cet achat produirait des intérêts',
    minimumOnly: 'Produit des intérêts si le reste du relevé n’est pas payé',
  },
  exclusions: {
    insufficientCredit: 'Seulement {{amount}} disponibles',
    missingRate: 'Aucun taux de change pour comparer',
  },
  bestCard: {
    title: 'Meilleure carte : {{name}}',
    timing: '{{days}} · le {{date}}',
    offer: 'Offre : {{percent}} remboursés',
    interest: 'Produirait des intérêts',
    noCards: {
      title: 'Trouvez votre meilleure carte',
      message: 'Ajoutez une carte pour voir quand l’argent partirait',
    },
    noneFits: {
      title: 'Aucune carte pour ce prix',
      message: 'Voir pourquoi',
    },
  },
  simulator: {
    title: 'Simulateur',
    noCards: 'Ajoutez une carte pour tester dépenses et paiements avant de les faire.',
    balanceOn: 'Solde au {{date}}',
    baselineOnly: 'En ne payant que le minimum',
    same: 'Comme avec le minimum seul',
    lower: '{{amount}} de moins qu’avec le minimum seul',
    higher: '{{amount}} de plus qu’avec le minimum seul',
    chartSummary: 'Solde sur trois mois : {{amount}} au {{date}}. {{comparison}}.',
    plan: 'Votre scénario',
    minimumOnly: 'Minimum seul',
    totalInterest: 'Intérêts, 3 mois',
    interest: '{{amount}} d’intérêts',
    interestUnknown: 'Intérêts inconnus',
    noApr:
      '{{names}} : intérêts inconnus, donc non comptés. Ajoutez le TAEG à la carte pour les inclure.',
    overLimit: 'Dépasse son plafond de {{amount}} d’ici le {{date}}',
    underpaid:
      '{{payment}} ne dépassent pas {{interest}} d’intérêts mensuels ; le solde ne baisse donc pas',
    kinds: {
      spend: 'Dépense',
      payment: 'Paiement',
    },
    add: {
      spend: 'Ajouter une dépense',
      payment: 'Ajouter un paiement',
    },
    card: 'Carte',
    when: 'Quand',
    everyMonth: 'Chaque mois',
    inMonth: 'Mois {{number}}, au {{date}}',
    byMonth: 'Mois par mois',
    byCard: 'Chaque carte au {{date}}',
    assumptions:
      'Chaque mois ajoute les intérêts (solde × TAEG ÷ 12) et vos dépenses, puis déduit vos paiements, au moins le minimum. Rien n’est enregistré.',
    allCards: 'Toutes les cartes',
  },
  daysToPay_many: '{{count}} jours de délai',
};
