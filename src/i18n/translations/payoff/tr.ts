import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Borç kapatma planı',
  debtFree: 'Borçların bittiği ay',
  months_one: '{{count}} ay',
  months_other: '{{count}} ay',
  sooner: '{{duration}} daha erken',
  totalInterest: 'Toplam faiz',
  interestSaved: 'Faiz tasarrufu',
  interest: '{{amount}} faiz',
  methods: {
    avalanche: {
      name: 'Çığ',
      rule: 'Önce en yüksek faiz',
    },
    snowball: {
      name: 'Kartopu',
      rule: 'Önce en küçük borç',
    },
    minimums: {
      name: 'Yalnızca asgari',
      rule: 'Ek ödeme yok',
    },
  },
  extra: {
    label: 'Aylık ek ödeme',
    slider: 'Ek tutarı ayarla',
    total: '{{minimums}} asgari ödemeyle birlikte ayda {{total}}',
    unused: 'Kullanılmaz: yalnızca {{minimums}} asgari ödersiniz',
  },
  never: {
    title: 'Bitiş görünmüyor',
    short: 'Bitmez',
    message: 'Bu ödemeler 100 yıl içinde faizin önüne geçemiyor.',
    extra: '{{method}} için ayda en az {{amount}} ek ödeme gerekir.',
    rollover: '{{method}}, boşalan ödemeleri aktararak ek ödemesiz bitirir.',
  },
  choice: {
    save: 'Bu planı izle',
    saved: 'Borçsuz tarihiniz artık ana sayfada',
    clear: 'Planı izlemeyi bırak',
    cleared: 'Plan ana sayfadan kaldırıldı',
  },
  chart: {
    title: 'Kalan borç',
    plan: 'Bu plan',
    summary: 'Borcunuz bugünkü {{amount}} tutarından {{month}} itibarıyla sıfıra iner',
  },
  order: {
    title: 'Kapatma sırası',
    footnote: 'Her borç, son ödemesinin yapılacağı ayla birlikte.',
  },
  monthly: {
    title: 'Ay ay',
    ends: 'Kapanan: {{names}}',
    last: 'Kapanış ödemesi',
    minimum: 'Asgari',
    withExtra: 'Asgari + {{amount}}',
    summary: 'Bu ay {{interest}} faiz işler, geriye {{balance}} kalır.',
  },
  excluded: {
    title: 'Plana katılmayanlar',
    badge: '{{number}} borç hariç',
    noInterestRate: 'Faiz oranı yok',
    noExchangeRate: '{{currency}} kuru yok',
    footnote:
      'Bu borçlar sürüyor. Plana katmak için eksik oranı ekleyin; faizsiz borç için 0 girin.',
  },
  empty: {
    noDebts: {
      title: 'Kapatılacak borç yok',
      message:
        'Borcu olan kart, kredi, ek hesap ve taksitler, en hızlı kapatma yoluyla burada görünür.',
    },
    incomplete: {
      title: 'Bir oran eksik',
      message: 'Plan için her borcun maliyeti bilinmeli.',
    },
    action: 'Kredi ekle',
  },
  assumptions: {
    title: 'Varsayımlar',
    start: 'Plan, bugünkü borçlarla gelecek ay başlar; yeni harcama ve ücret yoktur.',
    interest:
      'Her ay, tamamını ödediğiniz kartlar dahil her borca yıllık faizin on ikide biri eklenir. Faizler ve kurlar bugünkü gibi kalır.',
    minimums:
      'Asgari ödemeler bugünkü tutarda kalır. Haftalık ve iki haftalık taksitler aylık ortalamayla sayılır.',
    rollover:
      'Çığ ve Kartopu’nda biten borcun ödemesi sıradaki borca geçer; aylık toplamınız değişmez.',
  },
  home: {
    title: 'Borçlar {{month}} itibarıyla biter',
    never: 'Borç planınız artık bitmiyor',
    extra: 'Ayda {{amount}} ek',
    without: '{{names}} hariç',
  },
};
