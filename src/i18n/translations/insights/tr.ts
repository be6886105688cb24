import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Analizler',
  health: {
    title: 'Sağlık',
    summary: 'Finansal sağlık puanı: 100 üzerinden {{score}}',
    noScore: 'Henüz finansal sağlık puanı yok',
    noData: 'Veri yok',
    empty: 'Puanınız için bir kart, kredi veya bu ayın gelirini ekleyin.',
    rescaled: 'Verisi olan {{available}} puandan {{earned}} puan, 100’e ölçeklendi.',
    factors: {
      creditUse: 'Limit kullanımı',
      onTime: 'Zamanında',
      saving: 'Birikim',
      nothingOverdue: 'Gecikme yok',
    },
  },
  advice: {
    title: 'Puanı ne yükseltir',
    gain: '+{{points}}',
    clearOverdue: {
      title: 'Gecikenleri ödeyin',
      detail_one: '{{count}} ödeme gecikti',
      detail_other: '{{count}} ödeme gecikti',
    },
    lowerUtilization: {
      title: 'Limit kullanımını azaltın',
      detail: '%30’un altı için {{amount}} ödeyin',
    },
    payOffCards: {
      title: 'Kart borçlarını kapatın',
      detail: 'Kalan borç {{amount}}',
    },
    saveMore: {
      title: 'Gelirin %20’sini biriktirin',
      detail: 'Bu ay {{amount}} eksik',
    },
    payOnTime: {
      title: 'Zamanında ödeyin',
      detail_one: '6 ayda {{count}} geç ödeme',
      detail_other: '6 ayda {{count}} geç ödeme',
    },
    showLess: 'Daha az',
  },
  spending: {
    title: 'Harcamalar',
    other: 'Diğer',
    summary: '{{total}} harcama: {{shares}}',
    empty: 'Bu ayda harcama yok.',
    import: 'Ekstre içe aktar',
  },
  cashFlow: {
    title: 'Nakit akışı',
    income: 'Gelir',
    expense: 'Gider',
    monthSummary: '{{month}}: gelir {{income}}, gider {{expense}}.',
    empty: 'Ay ay karşılaştırmak için gelir ve giderlerinizi kaydedin.',
  },
  netWorth: {
    title: 'Net varlık',
    summary: 'Net varlık: {{amount}}.',
    assets: 'Varlıklar',
    debts: 'Borçlar',
    empty: 'Net varlığınızı izlemek için hesap, kart veya kredi ekleyin.',
    firstMonth: 'Bu ilk ayınız. Grafik gelecek ay görünür.',
    otherCurrency: '{{currency}} ile kaydedilen aylar, ana para biriminiz o olduğunda görünür.',
    change_one: '{{count}} ayda {{amount}}',
    change_other: '{{count}} ayda {{amount}}',
  },
  savings: {
    title: '{{month}} birikim oranı',
    target: 'Hedef: {{percent}}',
    saved: '{{income}} gelirden {{amount}} kaldı.',
    overspent: '{{income}} gelirinizden {{amount}} fazla harcadınız.',
    noIncome: 'Bu ayda kayıtlı gelir yok.',
  },
  goals: {
    title: 'Birikim hedefleri',
    seeAll: 'Tümü',
    add: 'Hedef belirle',
    addHint: 'Her ay ne kadar ayıracağınızı görün',
  },
};
