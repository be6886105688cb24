import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  drops: {
    target: {
      title: 'Hedefe ulaşıldı',
      notification: '{{title}} şimdi {{price}}. Hedefin: {{comparedPrice}}.',
    },
    favorite: {
      title: 'Fiyat düştü',
      notification: '{{title}} şimdi {{price}}. Önceki fiyat: {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'Stüdyo kulaklığı',
      kettle: 'Kuğu boyunlu su ısıtıcı',
      lamp: 'Masa lambası',
      watch: 'Outdoor saat',
      suitcase: 'Kabin boy valiz',
      shoes: 'Koşu ayakkabısı',
    },
    offers: {
      kitchen: 'Mutfak ürünlerinde %5 iade',
      groceries: 'Markette %3 iade',
      miles: 'Uçuşlarda iki kat mil',
      delivery: 'Ücretsiz ertesi gün teslimat',
    },
    offerDescription: 'Gerçek bir kampanyanın koşulları burada görünür. Bu kampanya kullanılamaz.',
  },
};
