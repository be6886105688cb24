import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  openCalendar: 'Kalender öffnen',
  totals: {
    balance: 'Kartensaldo',
    available: 'Verfügbar',
    utilization: 'Auslastung',
  },
  nextDue: 'Als Nächstes fällig',
  cards: {
    title: 'Deine Karten',
    seeAll: 'Alle anzeigen',
    next: 'Nächste Karte',
    previous: 'Vorige Karte',
  },
};
