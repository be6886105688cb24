import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  status: {
    current: 'Im Plan',
    overdue: 'Überfällig',
    finished: 'Abbezahlt',
    unused: 'Nichts offen',
  },
  used: '{{percent}} genutzt',
  repaid: '{{percent}} getilgt',
  available: '{{amount}} verfügbar',
  overLimit: '{{amount}} über dem Limit',
  borrowed: '{{amount}} aufgenommen',
  per: {
    weekly: '{{amount}} pro Woche',
    biweekly: '{{amount}} alle 2 Wochen',
    monthly: '{{amount}} pro Monat',
  },
  due: 'Fällig am {{date}}',
  wasDue: 'Fällig seit {{date}}',
  paidOffOn: 'Beendet am {{date}}',
  errors: {
    futureDate: 'Wähle heute oder ein früheres Datum.',
    aboveBalance: 'Das ist mehr, als du schuldest.',
  },
};
