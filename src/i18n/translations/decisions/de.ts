import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  daysToPay_one: '{{count}} Tag Zeit',
  daysToPay_other: '{{count}} Tage Zeit',
  whichCard: {
    title: 'Welche Karte',
    category: 'Kategorie',
    noCards: 'Füge deine Karten hinzu und sieh, welche am besten zu einem Kauf passt.',
    noAmount: {
      title: 'Was kostet es?',
      message: 'Gib einen Betrag über null ein. Deine Karten sortieren sich beim Tippen.',
    },
    noneFits: {
      title: 'Keine Karte passt',
      message: 'Die Gründe stehen unten.',
    },
    best: 'Beste',
    rank: 'Nr. {{rank}}',
    cashBack: '{{percent}} Cashback: {{amount}}',
    savedOffer: 'Gemerktes Angebot · {{merchant}}',
    record: '{{amount}} eintragen',
    recordOn: '{{amount}} eintragen auf {{name}}',
    recorded: '{{amount}} auf {{name}} eingetragen',
    excluded: 'Nicht möglich',
    method:
      'Die Reihenfolge gewichtet Zahlungsfrist (40 %), Auslastung nach dem Kauf (40 %) und verfügbaren Rahmen (20 %). Cashback und Angebote ändern sie nicht.',
  },
  reasons: {
    onlyOption: 'Die einzige passende Karte',
    longestTime: 'Längste Zahlungsfrist',
    lowestUtilization: 'Niedrigste Auslastung',
    mostCredit: 'Größter freier Rahmen',
    balanced: 'Bester Mix aus Frist und Rahmen',
    dueSooner: 'Früher fällig',
    higherUtilization: 'Höhere Auslastung',
    lessCredit: 'Weniger freier Rahmen',
    tied: 'Genauso gut',
  },
  interestRisks: {
    overdue: 'Überfällig: Auf diesen Kauf fielen Zinsen an',
    carrying: 'Offener Restbetrag: Auf diesen Kauf fielen Zinsen an',
    minimumOnly: 'Kostet Zinsen, wenn du den Rest der Abrechnung nicht zahlst',
  },
  exclusions: {
    insufficientCredit: 'Nur {{amount}} verfügbar',
    missingRate: 'Kein Wechselkurs zum Vergleichen',
  },
  bestCard: {
    title: 'Beste Karte: {{name}}',
    timing: '{{days}} · fällig {{date}}',
    offer: 'Angebot: {{percent}} zurück',
    interest: 'Es fielen Zinsen an',
    noCards: {
      title: 'Finde deine beste Karte',
      message: 'Füge eine Karte hinzu und sieh, wann das Geld abginge',
    },
    noneFits: {
      title: 'Keine Karte passt zu diesem Preis',
      message: 'Gründe ansehen',
    },
  },
  simulator: {
    title: 'Simulator',
    noCards: 'Füge eine Karte hinzu, um Ausgaben und Zahlungen vorab durchzuspielen.',
    balanceOn: 'Saldo am {{date}}',
    baselineOnly: 'Wenn du nur den Mindestbetrag zahlst',
    same: 'Genauso wie nur mit dem Mindestbetrag',
    lower: '{{amount}} weniger als nur mit dem Mindestbetrag',
    higher: '{{amount}} mehr als nur mit dem Mindestbetrag',
    chartSummary: 'Saldo über drei Monate: {{amount}} am {{date}}. {{comparison}}.',
    plan: 'Dein Plan',
    minimumOnly: 'Nur Mindestbetrag',
    totalInterest: 'Zinsen, 3 Monate',
    interest: '{{amount}} Zinsen',
    interestUnknown: 'Zinsen unbekannt',
    noApr:
      '{{names}}: Zinsen unbekannt und nicht enthalten. Trage dafür bei der Karte den Jahreszins ein.',
    overLimit: 'Überschreitet das Limit bis {{date}} um {{amount}}',
    underpaid:
      '{{payment}} übersteigen die monatlichen Zinsen von {{interest}} nicht, der Saldo sinkt also nie',
    kinds: {
      spend: 'Ausgabe',
      payment: 'Zahlung',
    },
    add: {
      spend: 'Ausgabe planen',
      payment: 'Zahlung planen',
    },
    card: 'Karte',
    when: 'Wann',
    everyMonth: 'Jeden Monat',
    inMonth: 'Monat {{number}}, bis {{date}}',
    byMonth: 'Monat für Monat',
    byCard: 'Karten am {{date}}',
    assumptions:
      'Jeden Monat kommen Zinsen (Saldo × Jahreszins ÷ 12) und Ausgaben hinzu. Dann gehen deine Zahlungen ab, mindestens der Mindestbetrag. Hier wird nichts gespeichert.',
    allCards: 'Alle Karten',
  },
};
