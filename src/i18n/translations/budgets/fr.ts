import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Budgets',
  emptyTitle: 'Pas encore de budget',
  emptyMessage: 'Choisissez une catégorie ou partez de vos trois derniers mois.',
  unbudgeted: 'Sans budget',
  saved: 'Budget enregistré',
  removed: 'Budget supprimé',
  daysLeft_one: '{{count}} jour restant',
  daysLeft_other: '{{count}} jours restants',
  summary: {
    left: 'Reste pour {{month}}',
    over: 'Dépassement en {{month}}',
    spent: 'Dépensé',
    budgeted: 'Budget',
  },
  row: {
    spent: '{{spent}} sur {{limit}}',
    left: 'Reste {{amount}}',
    over: 'Dépassé de {{amount}}',
    perDay: '{{amount}} par jour',
    spentThisMonth: '{{amount}} ce mois-ci',
  },
  form: {
    limit: 'Plafond mensuel',
    alertAt: 'Alerter à',
    alertHint: 'Une alerte à ce seuil, puis une au plafond.',
    alertInvalid: 'Saisissez un entier de 1 à 100',
    useSuggestion: 'Utiliser {{amount}}',
    showTransactions: 'Voir les opérations',
    remove: 'Supprimer le budget',
  },
  suggest: {
    action: 'Suggérer',
    title: 'Budgets suggérés',
    explanation: 'Votre moyenne des trois derniers mois complets, arrondie au-dessus.',
    mean: 'Moyenne {{amount}}',
    replaces: 'Remplace {{amount}}',
    apply: 'Appliquer',
    emptyTitle: 'Historique insuffisant',
    emptyMessage: 'Il faut trois mois complets de dépenses classées par catégorie.',
    import: 'Importer un relevé',
  },
  alert: {
    threshold: '{{category}} : budget presque atteint',
    limit: '{{category}} : budget épuisé',
    text: 'Vous avez dépensé {{spent}} sur {{limit}} ce mois-ci.',
  },
  daysLeft_many: '{{count}} jours restants',
  paceHint: 'Le repère marque aujourd’hui. Si la barre le dépasse, vous dépensez trop vite.',
};
