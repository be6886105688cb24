import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Schuldenabbau',
  debtFree: 'Schuldenfrei im',
  months_one: '{{count}} Monat',
  months_other: '{{count}} Monate',
  sooner: '{{duration}} früher',
  totalInterest: 'Zinsen gesamt',
  interestSaved: 'Zinsen gespart',
  interest: '{{amount}} Zinsen',
  methods: {
    avalanche: {
      name: 'Lawine',
      rule: 'Höchster Zins zuerst',
    },
    snowball: {
      name: 'Schneeball',
      rule: 'Kleinste Schuld zuerst',
    },
    minimums: {
      name: 'Nur Mindestraten',
      rule: 'Nichts extra',
    },
  },
  extra: {
    label: 'Extra pro Monat',
    slider: 'Extrabetrag anpassen',
    total: '{{total}} im Monat, samt {{minimums}} Mindestraten',
    unused: 'Ungenutzt: Du zahlst nur {{minimums}} Mindestraten',
  },
  never: {
    title: 'Kein Ende in Sicht',
    short: 'Nie',
    message: 'Diese Raten holen die Zinsen auch in 100 Jahren nicht ein.',
    extra: '„{{method}}“ braucht mindestens {{amount}} extra im Monat.',
    rollover: '„{{method}}“ schafft es ohne Extra, weil frei gewordene Raten weiterfließen.',
  },
  choice: {
    save: 'Diesem Plan folgen',
    saved: 'Dein Zieldatum steht jetzt auf der Startseite',
    clear: 'Dem Plan nicht mehr folgen',
    cleared: 'Plan von der Startseite entfernt',
  },
  chart: {
    title: 'Deine Restschuld',
    plan: 'Dieser Plan',
    summary: 'Deine Restschuld sinkt von heute {{amount}} auf null im {{month}}',
  },
  order: {
    title: 'Reihenfolge',
    footnote: 'Jede Schuld mit dem Monat ihrer letzten Rate.',
  },
  monthly: {
    title: 'Monat für Monat',
    ends: 'Abbezahlt: {{names}}',
    last: 'Letzte Rate',
    minimum: 'Mindestrate',
    withExtra: 'Mindestrate + {{amount}}',
    summary: '{{interest}} Zinsen in diesem Monat, danach bleiben {{balance}}.',
  },
  excluded: {
    title: 'Nicht im Plan',
    badge: '{{number}} nicht im Plan',
    noInterestRate: 'Kein Zinssatz',
    noExchangeRate: 'Kein {{currency}}-Kurs',
    footnote: 'Diese Schulden bleiben. Ergänze den fehlenden Wert, bei zinsfreien Schulden eine 0.',
  },
  empty: {
    noDebts: {
      title: 'Nichts abzubezahlen',
      message:
        'Karten, Kredite und Ratenkäufe mit Saldo erscheinen hier, samt dem schnellsten Weg zur Null.',
    },
    incomplete: {
      title: 'Ein Wert fehlt',
      message: 'Für einen Plan muss klar sein, was jede Schuld kostet.',
    },
    action: 'Kredit hinzufügen',
  },
  assumptions: {
    title: 'Annahmen',
    start:
      'Der Plan beginnt nächsten Monat mit den heutigen Salden, ohne neue Ausgaben oder Gebühren.',
    interest:
      'Jeden Monat kommt ein Zwölftel des Jahreszinses auf jeden Saldo, auch bei Karten, die du voll ausgleichst. Zinssätze und Kurse bleiben wie heute.',
    minimums:
      'Mindestraten bleiben wie heute. Wöchentliche und 14-tägliche Raten zählen mit ihrem Monatsschnitt.',
    rollover:
      'Bei Lawine und Schneeball fließt die Rate einer getilgten Schuld in die nächste, deine Monatssumme bleibt also gleich.',
  },
  home: {
    title: 'Schuldenfrei im {{month}}',
    never: 'Dein Plan hat kein Ende mehr',
    extra: '{{amount}} extra im Monat',
    without: 'Ohne {{names}}',
  },
};
