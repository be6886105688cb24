import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  daysToPay_one: 'Ödemeye {{count}} gün',
  daysToPay_other: 'Ödemeye {{count}} gün',
  whichCard: {
    title: 'Hangi kart',
    category: 'Kategori',
    noCards: 'Bir harcamaya en uygun kartı görmek için kartlarınızı ekleyin.',
    noAmount: {
      title: 'Tutar ne kadar?',
      message: 'Sıfırdan büyük bir tutar girin; siz yazarken kartlarınız sıralanır.',
    },
    noneFits: {
      title: 'Bu harcamaya uygun kart yok',
      message: 'Her kartın nedeni aşağıda.',
    },
    best: 'En iyi',
    rank: '{{rank}}.',
    cashBack: '{{percent}} nakit iade: {{amount}}',
    savedOffer: 'Kayıtlı kampanya · {{merchant}}',
    record: '{{amount}} kaydet',
    recordOn: '{{amount}} kaydet: {{name}}',
    recorded: '{{name}} kartına {{amount}} kaydedildi',
    excluded: 'Uygun olmayanlar',
    method:
      'Sıralama; ödeme süresine (%40), harcama sonrası kullanıma (%40) ve kullanılabilir limite (%20) dayanır. Nakit iade ve kampanyalar sıralamayı değiştirmez.',
  },
  reasons: {
    onlyOption: 'Uygun olan tek kart',
    longestTime: 'En uzun ödeme süresi',
    lowestUtilization: 'En düşük kullanım',
    mostCredit: 'En yüksek kullanılabilir limit',
    balanced: 'En iyi süre ve limit dengesi',
    dueSooner: 'Ödemesi daha erken',
    higherUtilization: 'Kullanımı daha yüksek',
    lessCredit: 'Kullanılabilir limiti daha az',
    tied: 'Aynı derecede iyi',
  },
  interestRisks: {
    overdue: 'Gecikmiş: bu harcamaya faiz işler',
    carrying: 'Devreden borç var: bu harcamaya faiz işler',
    minimumOnly: 'Ekstrenin kalanını ödemezseniz faiz işler',
  },
  exclusions: {
    insufficientCredit: 'Yalnızca {{amount}} kullanılabilir',
    missingRate: 'Karşılaştırmak için kur yok',
  },
  bestCard: {
    title: 'En iyi kart: {{name}}',
    timing: '{{days}} · {{date}}',
    offer: '{{percent}} iade kampanyası',
    interest: 'Faiz işler',
    noCards: {
      title: 'En iyi kartınızı bulun',
      message: 'Paranın ne zaman çıkacağını görmek için kart ekleyin',
    },
    noneFits: {
      title: 'Bu fiyata uygun kart yok',
      message: 'Nedenini görün',
    },
  },
  simulator: {
    title: 'Simülatör',
    noCards: 'Harcama ve ödemeleri önceden denemek için kart ekleyin.',
    balanceOn: '{{date}} tarihindeki borç',
    baselineOnly: 'Yalnızca asgariyi öderseniz',
    same: 'Yalnızca asgariyi ödemekle aynı',
    lower: 'Yalnızca asgariyi ödemekten {{amount}} daha az',
    higher: 'Yalnızca asgariyi ödemekten {{amount}} daha fazla',
    chartSummary: 'Üç aylık borç: {{date}} tarihinde {{amount}}. {{comparison}}.',
    plan: 'Planınız',
    minimumOnly: 'Yalnızca asgari',
    totalInterest: '3 aylık faiz',
    interest: '{{amount}} faiz',
    interestUnknown: 'Faiz bilinmiyor',
    noApr: '{{names}}: faiz bilinmiyor, hesaba katılmadı. Eklemek için karta yıllık faizi girin.',
    overLimit: '{{date}} tarihine dek limitini {{amount}} aşıyor',
    underpaid: '{{payment}} ödeme aylık {{interest}} faizi aşmıyor; borç azalmaz',
    kinds: {
      spend: 'Harcama',
      payment: 'Ödeme',
    },
    add: {
      spend: 'Harcama ekle',
      payment: 'Ödeme ekle',
    },
    card: 'Kart',
    when: 'Ne zaman',
    everyMonth: 'Her ay',
    inMonth: '{{number}}. ay ({{date}})',
    byMonth: 'Aylara göre',
    byCard: '{{date}} tarihinde kartlar',
    assumptions:
      'Her ay faiz (borç × yıllık faiz ÷ 12) ve harcamalarınız eklenir; sonra ödemeleriniz ile asgari tutardan büyük olanı düşülür. Burada hiçbir şey kaydedilmez.',
    allCards: 'Tüm kartlar',
  },
};
