import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  refusals: {
    tooLarge:
      'Die Datei ist größer als 5 MB. Exportiere einen kürzeren Zeitraum und importiere in Teilen.',
    tooManyRows:
      'Die Datei hat mehr als 5.000 Zeilen. Exportiere einen kürzeren Zeitraum und importiere in Teilen.',
    pdf: 'Das ist ein PDF. Lade die Umsätze bei deiner Bank als CSV, OFX, QFX oder QIF herunter.',
    workbook:
      'Das ist eine Arbeitsmappe oder ein ZIP-Archiv. Öffne die Datei, speichere das Blatt als CSV und wähle dieses aus.',
    otherFile:
      'Das ist keine CSV-, OFX-, QFX- oder QIF-Datei. Lade eines dieser Formate bei deiner Bank herunter.',
    noTransactions:
      'Die Datei enthält keine Zeilen mit Datum und Betrag. Prüfe den Zeitraum und exportiere erneut als CSV, OFX, QFX oder QIF.',
    unclosedQuote:
      'Ein Anführungszeichen in Zeile {{lineNumber}} wird nicht geschlossen. Korrigiere die Zeile oder lade die Datei erneut herunter.',
    truncated: 'Die Datei endet mitten in einem Umsatz. Lade sie erneut herunter.',
    encoding:
      'Die Zeichenkodierung der Datei wird nicht unterstützt. Öffne sie in einer Tabellenkalkulation und speichere sie als „CSV UTF-8“.',
  },
  rejections: {
    missingDate: 'Kein Datum',
    invalidDate: 'Ungültiges Datum',
    missingAmount: 'Kein Betrag',
    invalidAmount: 'Ungültiger Betrag',
    unknownDirection: 'Weder Soll noch Haben',
    extraColumns: 'Mehr Spalten als die Kopfzeile',
    pending: 'Nur vorgemerkt',
    canceled: 'Storniert oder abgelehnt',
    balance: 'Saldo oder Summe',
  },
  title: 'Import',
  rowCount_one: '{{count}} Zeile',
  rowCount_other: '{{count}} Zeilen',
  start: {
    title: 'Kontoauszug importieren',
    message:
      'Lade ihn bei deiner Bank herunter und wähle ihn hier aus. Du siehst erst eine Vorschau.',
    pick: 'Datei auswählen',
    limits: 'Bis 5.000 Zeilen und 5 MB, gelesen auf diesem Handy.',
    refused: 'Import nicht möglich',
  },
  source: {
    account: 'Zielkonto',
    askAccount: 'Zu welchem Konto gehört der Auszug?',
    fileAccount: 'Konto in der Datei',
    askFileAccount: 'Die Datei enthält mehrere Konten. Welches?',
    allFileAccounts: 'Alle',
  },
  review: {
    title: 'Import prüfen',
    chooseAccount: 'Konto auswählen',
    checking: 'Zeilen werden geprüft…',
    importing: 'Wird importiert…',
    nothingNew: 'Nichts zu importieren',
    confirm_one: '{{count}} Umsatz importieren',
    confirm_other: '{{count}} Umsätze importieren',
  },
  summary: {
    newCount_one: '{{count}} neuer Umsatz',
    newCount_other: '{{count}} neue Umsätze',
    noneNew: 'Keine neuen Umsätze',
    checkColumns: 'Prüfe unten die Spalten und Formate.',
    balanceAfter: 'Saldo danach',
    keepBalance: 'Meinen Saldo beibehalten',
    keepBalanceHint: 'Zeilen bis {{date}} ergänzen nur den Verlauf, nicht den Saldo.',
    changeBalanceHint: 'Jede Zeile ändert den Saldo.',
    addCategories: 'Kategorien übernehmen',
    otherCurrency:
      'Die Datei enthält Beträge in {{codes}}, das Konto läuft aber in {{currency}}. Sie werden nicht umgerechnet.',
    duplicates: 'Duplikate übersprungen: {{total}}',
    rejected: 'Abgelehnt: {{total}}',
  },
  columns: {
    date: 'Datum',
    amount: 'Betrag',
    debit: 'Ausgang',
    credit: 'Eingang',
    direction: 'Soll/Haben',
    payee: 'Empfänger',
    description: 'Beschreibung',
    category: 'Kategorie',
    numbered: 'Spalte {{number}}',
  },
  mapping: {
    title: 'So wird gelesen',
    more: 'Mehr Spalten',
    fewer: 'Weniger',
    dateOrder: 'Datumsformat',
    decimalSeparator: 'Dezimalzeichen',
    assumed: 'Bitte prüfen',
    point: 'Punkt',
    comma: 'Komma',
    positivePurchases: 'Käufe sind positiv',
    positiveSpending: 'Ausgaben sind positiv',
    invertHint: 'Kehrt alle Vorzeichen um',
  },
  dateOrders: {
    DMY: 'Tag zuerst',
    MDY: 'Monat zuerst',
    YMD: 'Jahr zuerst',
  },
  rows: {
    tabs: {
      preview: 'Vorschau',
      duplicates: 'Duplikate · {{total}}',
      rejected: 'Abgelehnt · {{total}}',
    },
    titles: {
      preview: 'Erste Zeilen',
      duplicates: 'Zum Import anhaken',
      rejected: 'Diese Zeilen werden nicht importiert',
    },
    importAll: 'Alle',
    skipAll: 'Keine',
    forced: 'Trotzdem importieren',
    duplicateKinds: {
      imported: 'Schon importiert',
      payment: 'Zahlung schon erfasst',
      entered: 'Schon erfasst',
    },
    noDescription: 'Ohne Beschreibung',
    line: 'Zeile {{number}}',
    more_one: 'Und {{count}} weitere Zeile',
    more_other: 'Und {{count}} weitere Zeilen',
  },
  result: {
    title_one: '{{count}} Umsatz importiert',
    title_other: '{{count}} Umsätze importiert',
    toast: 'Auszug importiert',
    openInsights: 'Analysen ansehen',
    openLedger: 'Buchungen ansehen',
  },
  history: {
    title: 'Frühere Importe',
    undoFile: 'Import von {{name}} rückgängig machen',
    confirmTitle: 'Import rückgängig machen?',
    confirmMessage:
      'Alles aus {{name}} wird entfernt, auch Umsätze, die du seitdem bearbeitet hast.',
    confirm: 'Rückgängig machen',
    undone: 'Import rückgängig gemacht',
  },
};
