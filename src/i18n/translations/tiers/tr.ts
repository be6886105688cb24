import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  names: {
    free: 'Ücretsiz',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'Paketler',
  term: 'Ödeme dönemi',
  terms: {
    monthly: 'Aylık',
    annual: 'Yıllık',
  },
  perTerm: {
    monthly: '/ ay',
    annual: '/ yıl',
  },
  taglines: {
    free: 'Birkaç kart için tüm özellikler',
    pro: 'Tüm ev için yeterli',
    max: 'Hiçbir sınır yok',
  },
  resources: {
    cards: 'Kartlar',
    subscriptions: 'Abonelikler',
    plans: 'Taksit planları',
    reminders: 'Hatırlatıcılar',
  },
  usage: '{{used}} / {{limit}}',
  unlimited: 'Sınırsız',
  current: 'Paketiniz',
  paidUntil: '{{date}} tarihine kadar ödendi',
  saving: '{{percent}} tasarruf',
  choose: '{{name}} paketini seç',
  loading: 'Fiyatlar yükleniyor',
  purchased: 'Artık {{name}} paketindesiniz',
  restore: 'Satın alımları geri yükle',
  restored: '{{name}} geri yüklendi',
  nothingToRestore: 'Geri yüklenecek satın alım bulunamadı',
  failures: {
    cancelled: 'İptal edildi. Paketiniz değişmedi.',
    pending: 'Mağaza onay bekliyor. Ödeme tamamlanınca paketiniz değişir.',
    unavailable:
      'Mağazaya ulaşılamıyor, paketiniz değişmedi. Ücret alındıysa daha sonra geri yükleyin.',
  },
  noStore: {
    title: 'Yükseltme şu anda kullanılamıyor',
    message: 'Paketiniz ve eklediğiniz her şey çalışmaya devam eder.',
  },
  reached: {
    cards: 'Kart sınırınıza ulaştınız',
    subscriptions: 'Abonelik sınırınıza ulaştınız',
    plans: 'Taksit planı sınırınıza ulaştınız',
    reminders: 'Hatırlatıcı sınırınıza ulaştınız',
    message: '{{name}} paketinde sınır {{limit}}. Daha fazlası için yükseltin.',
  },
  notes: {
    limits:
      'Kredilerde, ek hesaplarda ve puanlarda sınır yoktur; örnekler sayılmaz. Paketiniz biterse hiçbir şey silinmez: sınırı aşan en yeni kalemler salt okunur olur.',
    billing:
      'Ücretli paketler, telefonunuzun mağazasından iptal edene kadar yenilenir. Satın alımda Duemap sunucusuna yalnızca makbuz gider, rakamlarınız gitmez.',
  },
};
