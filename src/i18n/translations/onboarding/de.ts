import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  welcome: {
    title: 'Alles im Blick.\nNichts verpasst.',
    message:
      'Karten, Kredite und Abos in einem Kalender. Ohne Bank-Login, deine Zahlen bleiben auf diesem Handy.',
  },
  setup: {
    title: 'Kurz einrichten',
    message:
      'Deine Region bestimmt die Feiertage, die Fälligkeiten verschieben. Du kannst alles später ändern.',
  },
  sampleCard: 'Alltagskarte',
  next: 'Los geht’s',
  startEmpty: 'Leer starten',
};
