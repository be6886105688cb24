import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  names: {
    free: 'Ücretsiz',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'Planlar',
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
  current: 'Planınız',
  paidUntil: '{{date}} tarihine kadar ödendi',
  saving: '{{percent}} tasarruf',
  choose: '{{name}} planını seç',
  loading: 'Fiyatlar yükleniyor',
  purchased: 'Artık {{name}} planındasınız',
  restore: 'Satın alımları geri yükle',
  restored: '{{name}} geri yüklendi',
  nothingToRestore: 'Geri yüklenecek satın alım bulunamadı',
  failures: {
    cancelled: 'İptal edildi. Planınız değişmedi.',
    pending: 'Mağaza onay bekliyor. Ödeme tamamlanınca planınız değişir.',
    unavailable:
      'Mağazaya ulaşılamıyor, planınız değişmedi. Ücret alındıysa daha sonra geri yükleyin.',
  },
  noStore: {
    title: 'Yükseltme şu anda kullanılamıyor',
    message: 'Planınız ve eklediğiniz her şey çalışmaya devam eder.',
  },
  reached: {
    cards: 'Kart sınırınıza ulaştınız',
    subscriptions: 'Abonelik sınırınıza ulaştınız',
    plans: 'Taksit planı sınırınıza ulaştınız',
    reminders: 'Hatırlatıcı sınırınıza ulaştınız',
    message: '{{name}} planında sınır {{limit}}. Daha fazlası için yükseltin.',
  },
  notes: {
    limits:
      'Kredilerde, kredi limitlerinde ve ödüllerde sınır yoktur; örnekler sayılmaz. Planınız biterse hiçbir şey silinmez: sınırı aşan en yeni kalemler salt okunur olur.',
    billing:
      'Ücretli planlar, telefonunuzun mağazasından iptal edene kadar yenilenir. Satın alımda Duemap sunucusuna yalnızca makbuz gider, rakamlarınız gitmez.',
  },
};
