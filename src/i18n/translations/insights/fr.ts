import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Analyses',
  health: {
    title: 'Santé',
    summary: 'Score de santé financière : {{score}} sur 100',
    noScore: 'Pas encore de score de santé financière',
    noData: 'Sans données',
    empty: 'Ajoutez une carte, un prêt ou un revenu de ce mois pour obtenir votre score.',
    rescaled: '{{earned}} des {{available}} points mesurables, ramenés sur 100.',
    factors: {
      creditUse: 'Crédit utilisé',
      onTime: 'Ponctualité',
      saving: 'Épargne',
      nothingOverdue: 'Aucun retard',
    },
  },
  advice: {
    title: 'Pour l’améliorer',
    gain: '+{{points}}',
    clearOverdue: {
      title: 'Régler les retards',
      detail_one: '{{count}} paiement en retard',
      detail_other: '{{count}} paiements en retard',
      detail_many: '{{count}} paiements en retard',
    },
    lowerUtilization: {
      title: 'Moins utiliser vos plafonds',
      detail: 'Payez {{amount}} pour passer sous 30 %',
    },
    payOffCards: {
      title: 'Solder vos cartes',
      detail: 'Reste {{amount}} à payer',
    },
    saveMore: {
      title: 'Épargner 20 % des revenus',
      detail: 'Il manque {{amount}} ce mois-ci',
    },
    payOnTime: {
      title: 'Payer à temps',
      detail_one: '{{count}} retard en 6 mois',
      detail_other: '{{count}} retards en 6 mois',
      detail_many: '{{count}} retards en 6 mois',
    },
    showLess: 'Réduire',
  },
  spending: {
    title: 'Dépenses',
    other: 'Autres',
    summary: '{{total}} de dépenses : {{shares}}',
    empty: 'Aucune dépense ce mois-là.',
    import: 'Importer un relevé',
  },
  cashFlow: {
    title: 'Flux de trésorerie',
    income: 'Revenus',
    expense: 'Dépenses',
    monthSummary: '{{month}} : revenus {{income}}, dépenses {{expense}}.',
    empty: 'Saisissez vos revenus et dépenses pour les comparer mois par mois.',
  },
  netWorth: {
    title: 'Patrimoine net',
    summary: 'Patrimoine net : {{amount}}.',
    assets: 'Avoirs',
    debts: 'Dettes',
    empty: 'Ajoutez un compte, une carte ou un prêt pour suivre votre patrimoine net.',
    firstMonth: 'C’est votre premier mois. La courbe apparaîtra le mois prochain.',
    otherCurrency:
      'Les mois enregistrés en {{currency}} s’affichent quand c’est votre devise principale.',
    change_one: '{{amount}} en {{count}} mois',
    change_other: '{{amount}} en {{count}} mois',
    change_many: '{{amount}} en {{count}} mois',
  },
  savings: {
    title: 'Taux d’épargne en {{month}}',
    target: 'Objectif : {{percent}}',
    saved: 'Il vous reste {{amount}} sur {{income}}.',
    overspent: 'Vous avez dépensé {{amount}} de plus que vos revenus de {{income}}.',
    noIncome: 'Aucun revenu n’est saisi pour ce mois.',
  },
  goals: {
    title: 'Objectifs d’épargne',
    seeAll: 'Tout voir',
    add: 'Fixer un objectif',
    addHint: 'Voyez combien mettre de côté par mois',
  },
};
