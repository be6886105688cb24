import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  drops: {
    target: {
      title: 'Hedefe ulaşıldı',
      notification: '{{title}} şimdi {{price}}. Hedefiniz: {{comparedPrice}}.',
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
  segments: {
    products: 'Ürünler',
    offers: 'Kampanyalar',
    saved: 'Kayıtlı',
  },
  sample: 'Örnek',
  delisted: 'Artık listede yok',
  categories: {
    electronics: 'Elektronik',
    kitchen: 'Mutfak',
    home: 'Ev',
    fashion: 'Moda',
    beauty: 'Kozmetik',
    sports: 'Spor',
    toys: 'Oyuncak',
    other: 'Diğer',
  },
  feed: {
    loading: 'Fırsatlar yükleniyor',
    emptyTitle: 'Şu anda fırsat yok',
    updatedAt: 'Güncelleme: {{time}}',
    updatedDaysAgo_one: 'Dün güncellendi',
    updatedDaysAgo_other: '{{count}} gün önce güncellendi',
  },
  offline: {
    title: 'Çevrimdışı',
    noCache: 'Henüz indirilmedi',
    dismiss: 'Çevrimdışı uyarısını kapat',
    emptyTitle: 'Fırsatlar yüklenemedi',
    emptyMessage: 'Bağlantınızı kontrol edin. Yüklenen fırsatlar çevrimdışı da görünür.',
  },
  noMatch: {
    title: 'Eşleşen sonuç yok',
    message: 'Başka bir arama veya filtre deneyin.',
    action: 'Tümünü göster',
  },
  filters: {
    search: 'Ürün veya mağaza ara',
    all: 'Tümü',
    lows: 'Dip fiyat',
    lowsTitle: 'Dip fiyattaki ürünler',
    anyPrice: 'Tüm fiyatlar',
  },
  sort: {
    title: 'Sırala',
    discount: {
      ranked: 'Gerçek indirimler',
      hint: 'Önceki 30 günün en düşük fiyatına göre',
      remaining: 'Diğer para birimlerinde',
    },
    price: {
      ranked: 'En düşük fiyat',
      hint: 'Ana para biriminizde karşılaştırılır',
      remaining: 'Henüz kur yok',
    },
    target: {
      ranked: 'Hedefe en yakın',
      hint: 'Önce hedef fiyatı olan ürünler',
      remaining: 'Hedefi olmayanlar',
    },
  },
  star: {
    add: 'Kaydet: {{title}}',
    remove: 'Yıldızı kaldır: {{title}}',
    removed: 'Yıldız kaldırıldı',
  },
  lows: {
    days: '{{windowDays}} günün dibi',
    yearly: 'Yılın dibi',
    now: 'Şimdi',
    tracked_one: '{{count}} gün izlendi',
    tracked_other: '{{count}} gün izlendi',
  },
  change: {
    raisedTitle: 'İndirim öncesi zam',
    raisedBeforeSale:
      '{{date}} günü {{previousPrice}} fiyatından inmesi yalnızca bir zammı geri aldı: önceki 30 günde {{referencePrice}} idi.',
    discount:
      'Gerçek indirim: {{date}} öncesindeki 30 günün en düşük fiyatı olan {{referencePrice}} tutarının {{discount}} altında.',
    rise: 'Fiyat {{date}} günü yükseldi. Önceki fiyat: {{previousPrice}}.',
  },
  verdict: {
    good: {
      title: 'Almak için iyi zaman.',
      evidence: 'Son {{dayCount}} günün {{higher}} kadarında fiyat daha yüksekti.',
    },
    usual: {
      title: 'Olağan fiyat.',
      evidence:
        'Son {{dayCount}} günün {{higher}} kadarında daha yüksek, {{lower}} kadarında daha düşüktü.',
    },
    high: {
      title: 'Normalden yüksek.',
      evidence: 'Son {{dayCount}} günün {{lower}} kadarında fiyat daha düşüktü.',
    },
    none: 'Henüz değerlendirme yok.',
    tooNew: 'Bir fiyatı değerlendirmek için 14 günlük geçmiş gerekir.',
    neverMoved: 'Takip başladığından beri fiyat değişmedi.',
  },
  evidence: {
    title: 'Son {{dayCount}} gün',
    lowest: 'En düşük',
    median: 'Tipik',
    highest: 'En yüksek',
    lower: 'Şimdikinden ucuz',
    same: 'Şimdikiyle aynı',
    higher: 'Şimdikinden pahalı',
    days_one: '{{count}} gün',
    days_other: '{{count}} gün',
  },
  chart: {
    range: 'Grafik aralığı',
    days: '{{windowDays}}G',
    year: '1Y',
    summary:
      'Fiyat geçmişi. Şu an {{price}}. Bu aralıktaki en düşük fiyat {{lowPrice}}, son olarak {{date}}.',
  },
  product: {
    lastKnown: 'Bilinen son fiyat',
    homePrice: '{{price}} ({{date}} kuru)',
    asOf: '{{date}} tarihli fiyat. Almadan önce mağazada kontrol edin.',
    delistedNotice:
      'Son görülme: {{date}}. Yıldızınız ve hedefiniz korunur, ürün dönerse yeniden çalışır.',
    snapshotNotice: 'Bu fiyat {{date}} tarihli. Fırsatlar yüklenince geçmişi görünür.',
    viewAt: '{{merchant}} sitesinde gör',
    openLink: 'Mağazada gör',
    title: 'Ürün',
  },
  target: {
    title: 'Hedef fiyat',
    hint: 'Düşünce haber alın',
    label: 'Hedef {{price}}',
    metLabel: '{{price}} hedefine ulaşıldı',
    reachedCount: 'Ulaşılan hedef: {{targetCount}}',
    distance: '{{amount}} kaldı',
    reachedOn: '{{date}} günü ulaşıldı',
    field: 'Alarm fiyatı',
    currentPrice: 'Şu anki fiyat {{price}}.',
    alreadyMet: 'Hedefe zaten ulaşıldı: şu anki fiyat {{price}}.',
    neverReached: 'Son bir yılda görülmedi',
    reached_one: '{{count}} gün görüldü: {{date}}',
    reached_other: '{{count}} gün görüldü, en son {{date}}',
    drop: '{{percent}} indirim',
    saved: 'Hedef kaydedildi',
    remove: 'Hedefi kaldır',
    removed: 'Hedef kaldırıldı',
    reachedToday: 'Bugün ulaşıldı',
  },
  own: {
    title: 'Ürünlerim',
    label: 'Benim',
    add: 'Ürün takip et',
    emptyTitle: 'Her şeyi takip edin',
    emptyMessage:
      'Herhangi bir mağazada gördüğünüz fiyatları girin; grafiği, dip fiyatları ve değerlendirmeyi görün.',
    logPrice: 'Fiyat gir',
    log: 'Girilen fiyatlar',
    deletePrice: '{{date}} tarihli fiyatı sil',
    priceDeleted: 'Fiyat silindi',
    lastPrice: 'Bir ürünün en az bir fiyatı olmalı.',
    delete: 'Ürünü sil',
    deleteMessage: 'Girilen fiyatları ve hedefi de silinir.',
  },
  form: {
    editTitle: 'Ürünü düzenle',
    namePlaceholder: 'Kahve çekirdeği, 1 kg',
    price: 'Fiyat',
    merchant: 'Mağaza',
    category: 'Kategori',
    url: 'Bağlantı',
    invalidUrl: 'https:// ile başlayan bir bağlantı girin',
    note: 'Ürünleriniz bu telefonda kalır. Gördükçe fiyat girin, geçmiş oluşsun.',
  },
  offers: {
    kinds: {
      card: 'Kart kampanyası',
      cashback: 'Nakit iade',
      rewards: 'Puan',
      promotion: 'Promosyon',
    },
    kind: 'Tür',
    rate: 'İade oranı',
    lastDay: 'Son gün',
    region: 'Bölge',
    noEnd: 'Bitiş tarihi yok',
    expired: 'Süresi doldu: {{date}}',
    ends: 'Son gün {{date}}',
    endsToday: 'Bugün bitiyor',
    endsInDays_one: 'Yarın bitiyor',
    endsInDays_other: '{{count}} gün sonra bitiyor',
    whichCard: 'Hangi kartı kullanmalıyım?',
    whichCardHint: 'Kayıtlı kampanyalar kartlarınızın yanında görünür',
    emptyTitle: 'Şu anda kampanya yok',
    emptyMessage:
      'Yenilemek için aşağı çekin ya da bölgenizi ({{region}}) Diğer sekmesinden değiştirin.',
  },
  saved: {
    drops: 'Son fiyat bildirimleri',
    targets: 'Hedefler',
    favorites: 'Favoriler',
    emptyTitle: 'Henüz kayıt yok',
    emptyMessage:
      '%5 veya daha fazla düşünce haber almak için bir ürünü yıldızlayın ya da hedef fiyat belirleyin.',
    browse: 'Ürünlere göz at',
  },
  serverAlerts: {
    title: 'Uygulama kapalıyken de haber ver',
    off: {
      synced: 'Fiyatlar uygulamayı açınca kontrol edilir',
      pending: 'Hedefleriniz çevrimiçi olunca sunucudan silinir',
    },
    on: {
      synced: 'Hedeflerinizi sunucu izliyor',
      pending: 'Sunucu bekleniyor',
    },
    uploaded:
      'Bunun için Duemap sunucusuna hedef fiyatlarınızı ve ait oldukları ürünleri, bu telefonun bildirim kimliğini, dilinizi, bölgenizi ve Gizlilik Modu’nun açık olup olmadığını gönderir. Giriş yapmanız gerekmez.',
    kept: 'Favorileriniz, kendi ürünleriniz ve finansal verileriniz bu telefonda kalır. Kapatınca gönderilenler silinir.',
    confirm: 'Aç',
    unavailable:
      'Bu telefon şu anda sunucudan bildirim alamıyor. Fiyatlar uygulamayı açınca yine kontrol edilir.',
  },
};
