import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  openCalendar: 'Ouvrir le calendrier',
  totals: {
    balance: 'Encours des cartes',
    available: 'Crédit disponible',
    utilization: 'Utilisation',
  },
  nextDue: 'Prochaines échéances',
  cards: {
    title: 'Vos cartes',
    seeAll: 'Tout voir',
    next: 'Carte suivante',
    previous: 'Carte précédente',
  },
};
