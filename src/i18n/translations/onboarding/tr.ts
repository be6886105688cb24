import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  welcome: {
    title: 'Vadeleri görün.\nHiç kaçırmayın.',
    message:
      'Kartlar, krediler ve abonelikler tek takvimde. Banka girişi yok, rakamlarınız bu telefonda kalır.',
  },
  setup: {
    title: 'Size özel',
    message:
      'Son ödeme tarihlerini kaydıran tatiller bölgenize göre belirlenir. Hepsini sonra değiştirebilirsiniz.',
  },
  sampleCard: 'Günlük kart',
  next: 'Başla',
  startEmpty: 'Boş başla',
};
