import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Budgets',
  emptyTitle: 'Noch keine Budgets',
  emptyMessage: 'Wähle unten eine Kategorie oder starte mit deinen letzten drei Monaten.',
  unbudgeted: 'Ohne Budget',
  saved: 'Budget gespeichert',
  removed: 'Budget entfernt',
  daysLeft_one: 'Noch {{count}} Tag',
  daysLeft_other: 'Noch {{count}} Tage',
  summary: {
    left: 'Übrig im {{month}}',
    over: 'Über Budget im {{month}}',
    spent: 'Ausgaben',
    budgeted: 'Budget',
  },
  row: {
    spent: '{{spent}} von {{limit}}',
    left: '{{amount}} übrig',
    over: '{{amount}} zu viel',
    perDay: '{{amount}} pro Tag',
    spentThisMonth: '{{amount}} diesen Monat',
  },
  form: {
    limit: 'Monatslimit',
    alertAt: 'Warnen bei',
    alertHint: 'Du wirst bei diesem Anteil und am Limit je einmal gewarnt.',
    alertInvalid: 'Gib eine ganze Zahl von 1 bis 100 ein',
    useSuggestion: '{{amount}} übernehmen',
    showTransactions: 'Buchungen ansehen',
    remove: 'Budget entfernen',
  },
  suggest: {
    action: 'Vorschlagen',
    title: 'Budgetvorschläge',
    explanation: 'Dein Schnitt der letzten drei vollen Monate, aufgerundet.',
    mean: 'Schnitt {{amount}}',
    replaces: 'Ersetzt {{amount}}',
    apply: 'Budgets übernehmen',
    emptyTitle: 'Noch zu wenig Verlauf',
    emptyMessage: 'Vorschläge brauchen drei volle Monate mit kategorisierten Ausgaben.',
    import: 'Kontoauszug importieren',
  },
  alert: {
    threshold: '{{category}}: Budget fast erreicht',
    limit: '{{category}}: Budget aufgebraucht',
    text: 'Du hast diesen Monat {{spent}} von {{limit}} ausgegeben.',
  },
  paceHint: 'Der Strich steht für heute. Reicht ein Balken weiter, gibst du zu schnell aus.',
};
