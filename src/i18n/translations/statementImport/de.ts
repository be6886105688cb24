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
};
