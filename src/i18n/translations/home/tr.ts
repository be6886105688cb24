import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  openCalendar: 'Takvimi aç',
  totals: {
    balance: 'Kart borcu',
    available: 'Kullanılabilir limit',
    utilization: 'Limit kullanımı',
  },
  nextDue: 'Sıradaki ödemeler',
  cards: {
    title: 'Kartlarınız',
    seeAll: 'Tümü',
    next: 'Sonraki kart',
    previous: 'Önceki kart',
  },
};
