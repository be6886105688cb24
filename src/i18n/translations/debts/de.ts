import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  segments: {
    cards: 'Karten',
    installment: 'Kredite',
    line: 'Kreditlinien',
    plan: 'Ratenkäufe',
    subscriptions: 'Abos',
    rewards: 'Prämien',
  },
  add: {
    cards: 'Karte hinzufügen',
    installment: 'Kredit hinzufügen',
    line: 'Kreditlinie hinzufügen',
    plan: 'Ratenkauf hinzufügen',
    subscriptions: 'Abo hinzufügen',
    rewards: 'Prämienprogramm hinzufügen',
  },
  tools: {
    WhichCard: 'Welche Karte',
    Simulator: 'Simulator',
    PayoffPlan: 'Tilgung',
  },
  totals: {
    owed: 'Restschuld',
    available: 'Verfügbar',
    monthly: 'Pro Monat',
    yearly: 'Pro Jahr',
    points: 'Punkte gesamt',
    expiring: 'Verfall in 90 Tagen',
  },
  finished: 'Abbezahlt',
  empty: {
    installment: {
      title: 'Noch keine Kredite',
      message: 'Trag einen Auto-, Bau- oder Ratenkredit ein und sieh jede Rate und das Enddatum.',
      action: 'Kredit hinzufügen',
    },
    line: {
      title: 'Noch keine Kreditlinien',
      message: 'Sieh, was du abgerufen hast, was noch frei ist und wann die nächste Rate kommt.',
      action: 'Kreditlinie hinzufügen',
    },
    plan: {
      title: 'Noch keine Ratenkäufe',
      message: 'Etwas auf Raten gekauft? Für 4 Raten reichen Name und Preis.',
      action: 'Ratenkauf hinzufügen',
    },
    subscriptions: {
      title: 'Noch keine Abos',
      message:
        'Sieh, was sie im Monat kosten, und lass dich vor dem Ende einer Testphase erinnern.',
      action: 'Abo hinzufügen',
    },
    rewards: {
      title: 'Noch keine Prämien',
      message: 'Behalte Punkte und Meilen im Blick und löse sie ein, bevor sie verfallen.',
      action: 'Programm hinzufügen',
    },
  },
  shift: {
    label: 'Auf Geschäftstag verschieben',
    hint: 'Wenn der Termin auf ein Wochenende oder einen Feiertag fällt',
  },
};
