import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  required: 'Bitte ausfüllen',
  invalid: 'Bitte Eingabe prüfen',
  nameTooLong: 'Höchstens 60 Zeichen',
  amountInvalid: 'Betrag in Ziffern eingeben',
  amountNegative: 'Betrag ohne Minuszeichen eingeben',
  amountAmbiguous:
    'Tausender oder Dezimalstellen? Trennzeichen entfernen oder zwei Nachkommastellen eingeben',
  amountDecimals: 'Höchstens zwei Nachkommastellen',
  amountTooLarge: 'Weniger als eine Milliarde eingeben',
  amountPositive: 'Mehr als null eingeben',
  dayOfMonth: 'Tag von 1 bis 31 eingeben',
  ratePercent: 'Prozentsatz von 0 bis 1000 eingeben',
};
