import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  title: 'Analysen',
  health: {
    title: 'Score',
    summary: 'Finanz-Score: {{score}} von 100',
    noScore: 'Noch kein Finanz-Score',
    noData: 'Keine Daten',
    empty:
      'Füge eine Karte, einen Kredit oder eine Einnahme dieses Monats hinzu, um deinen Score zu sehen.',
    rescaled: '{{earned}} von {{available}} Punkten mit Daten, auf 100 hochgerechnet.',
    factors: {
      creditUse: 'Limitnutzung',
      onTime: 'Pünktlich',
      saving: 'Sparen',
      nothingOverdue: 'Kein Verzug',
    },
  },
  advice: {
    title: 'So steigt dein Score',
    gain: '+{{points}}',
    clearOverdue: {
      title: 'Überfälliges bezahlen',
      detail_one: '{{count}} Zahlung ist überfällig',
      detail_other: '{{count}} Zahlungen sind überfällig',
    },
    lowerUtilization: {
      title: 'Weniger Limit nutzen',
      detail: 'Zahle {{amount}}, um unter 30 % zu kommen',
    },
    payOffCards: {
      title: 'Karten ausgleichen',
      detail: 'Noch {{amount}} offen',
    },
    saveMore: {
      title: '20 % der Einnahmen sparen',
      detail: 'Diesen Monat fehlen {{amount}}',
    },
    payOnTime: {
      title: 'Pünktlich zahlen',
      detail_one: '{{count}}-mal zu spät in 6 Monaten',
      detail_other: '{{count}}-mal zu spät in 6 Monaten',
    },
    showLess: 'Weniger',
  },
  spending: {
    title: 'Ausgaben',
    other: 'Sonstiges',
    summary: 'Ausgaben von {{total}}: {{shares}}',
    empty: 'Keine Ausgaben in diesem Monat.',
    import: 'Auszug importieren',
  },
  cashFlow: {
    title: 'Cashflow',
    income: 'Einnahmen',
    expense: 'Ausgaben',
    monthSummary: '{{month}}: Einnahmen {{income}}, Ausgaben {{expense}}.',
    empty: 'Erfasse Einnahmen und Ausgaben, um sie Monat für Monat zu vergleichen.',
  },
  netWorth: {
    title: 'Nettovermögen',
    summary: 'Nettovermögen: {{amount}}.',
    assets: 'Guthaben',
    debts: 'Schulden',
    empty:
      'Füge ein Konto, eine Karte oder einen Kredit hinzu, um dein Nettovermögen zu verfolgen.',
    firstMonth: 'Das ist dein erster Monat. Ab dem nächsten siehst du hier den Verlauf.',
    otherCurrency: 'In {{currency}} erfasste Monate erscheinen, wenn das deine Hauptwährung ist.',
    change_one: '{{amount}} in {{count}} Monat',
    change_other: '{{amount}} in {{count}} Monaten',
  },
  savings: {
    title: 'Sparquote im {{month}}',
    target: 'Ziel: {{percent}}',
    saved: 'Von {{income}} sind {{amount}} übrig.',
    overspent: 'Du hast {{amount}} mehr ausgegeben als deine Einnahmen von {{income}}.',
    noIncome: 'In diesem Monat sind keine Einnahmen erfasst.',
  },
  goals: {
    title: 'Sparziele',
    seeAll: 'Alle',
    add: 'Ziel festlegen',
    addHint: 'Sieh, was du monatlich zurücklegen musst',
  },
};
