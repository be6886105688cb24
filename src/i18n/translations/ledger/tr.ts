import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  uncategorized: 'Kategorisiz',
  categoryNames: {
    food: 'Gıda',
    dining: 'Restoran',
    transport: 'Ulaşım',
    shopping: 'Alışveriş',
    housing: 'Konut',
    utilities: 'Faturalar',
    health: 'Sağlık',
    entertainment: 'Eğlence',
    travel: 'Seyahat',
    education: 'Eğitim',
    gifts: 'Hediyeler',
    fees: 'Masraflar',
    salary: 'Maaş',
    freelance: 'Serbest iş',
    interest: 'Faiz',
    otherIncome: 'Diğer gelir',
  },
  goals: {
    overdrawn: 'Biriktirdiğinizden fazlasını çekemezsiniz.',
  },
};
