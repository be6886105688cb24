import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  status: {
    active: 'Aktiv',
    expiring: 'Verfällt bald',
    expired: 'Verfallen',
  },
  until: 'Bis {{date}}',
  noExpiry: 'Kein Verfall',
  program: 'Programm',
  points: 'Punkte oder Meilen',
  expiryDate: 'Gültig bis',
  form: {
    newTitle: 'Neues Prämienprogramm',
    editTitle: 'Programm bearbeiten',
    placeholder: 'Airline, Hotel, Laden …',
    expiryHint: 'Mit einem Datum wirst du vor dem Verfall erinnert.',
  },
  errors: {
    points: 'Gib eine ganze Zahl unter einer Milliarde ein',
  },
  expiringNotice: 'Löse sie bis {{date}} ein oder frag nach, ob neue Umsätze sie verlängern.',
  expiredNotice:
    'Diese Punkte zählen nicht zur Summe. Ändere das Datum, falls sie verlängert wurden.',
  update: 'Punktestand ändern',
  delete: {
    action: 'Programm löschen',
    message:
      'Duemap entfernt die Punkte und ihre Erinnerung. Dein Konto beim Programm bleibt unberührt.',
  },
  expires: 'Verfällt',
};
