import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  segments: {
    cards: 'Kartlar',
    installment: 'Krediler',
    line: 'Ek hesaplar',
    plan: 'Taksitler',
    subscriptions: 'Abonelikler',
    rewards: 'Puanlar',
  },
  add: {
    cards: 'Kart ekle',
    installment: 'Kredi ekle',
    line: 'Ek hesap ekle',
    plan: 'Taksit planı ekle',
    subscriptions: 'Abonelik ekle',
    rewards: 'Puan programı ekle',
  },
  tools: {
    WhichCard: 'Hangi kart',
    Simulator: 'Simülatör',
    PayoffPlan: 'Borç planı',
  },
  totals: {
    owed: 'Toplam borç',
    available: 'Kullanılabilir',
    monthly: 'Aylık',
    yearly: 'Yıllık',
    points: 'Toplam puan',
    expiring: '90 günde silinecek',
  },
  finished: 'Bitenler',
  empty: {
    installment: {
      title: 'Henüz kredi yok',
      message:
        'Her taksiti ve bitiş gününü görmek için taşıt, konut veya ihtiyaç kredinizi ekleyin.',
      action: 'Kredi ekle',
    },
    line: {
      title: 'Henüz ek hesap yok',
      message: 'Kullandığınız tutarı, kalan limiti ve sıradaki ödemeyi izleyin.',
      action: 'Ek hesap ekle',
    },
    plan: {
      title: 'Henüz taksit planı yok',
      message: 'Taksitle bir şey mi aldınız? 4 taksit için ad ve fiyat yeterli.',
      action: 'Taksit planı ekle',
    },
    subscriptions: {
      title: 'Henüz abonelik yok',
      message: 'Aylık maliyeti görün, deneme süresi bitmeden hatırlatma alın.',
      action: 'Abonelik ekle',
    },
    rewards: {
      title: 'Henüz puan yok',
      message: 'Puan ve millerinizi burada tutun, silinmeden kullanın.',
      action: 'Program ekle',
    },
  },
  shift: {
    label: 'İş gününe kaydır',
    hint: 'Tarih hafta sonuna veya resmî tatile denk gelirse',
  },
};
