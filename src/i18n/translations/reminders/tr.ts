import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Hatırlatıcılar',
  off: 'Kapalı',
  onTheDay: 'Aynı gün',
  daysBefore_one: '{{count}} gün önce',
  daysBefore_other: '{{count}} gün önce',
  everyDays_one: 'Her gün tekrarlanır',
  everyDays_other: '{{count}} günde bir tekrarlanır',
  channels: {
    push: 'Bildirim',
    email: 'E-posta',
  },
  errors: {
    offsetRequired: 'En az bir gün seçin',
    channelRequired: 'Bildirim, e-posta veya ikisini seçin',
    repeat: '1–90 gün girin veya boş bırakın',
    scheduling: 'Hatırlatıcılar planlanamadı. Duemap bir sonraki açılışta yeniden dener.',
  },
  form: {
    enabled: 'Bana hatırlat',
    hints: {
      card: 'Ekstre ödenene kadar, saat {{time}}',
      loan: 'Her ödemeden önce, saat {{time}}',
      plan: 'Her taksitten ve plan bitmeden önce, saat {{time}}',
      subscription: 'Her ödemeden ve deneme bitmeden önce, saat {{time}}',
      reward: 'Puanların süresi dolmadan önce, saat {{time}}',
    },
    demoHint: 'Örnekler hatırlatıcı göndermez',
    offsets: 'Kaç gün önce',
    repeat: 'Tekrar aralığı (gün)',
    noRepeat: 'Yok',
    repeatHint: 'İlk hatırlatmadan başlar, ödenene veya bitene kadar sürer.',
    channels: 'Gönderim şekli',
    signInHint: 'E-postalar, Diğer sekmesinden giriş yaptığınızda başlar.',
    limitReached: 'Paketinizdeki tüm hatırlatıcılar kullanımda. Birini kapatın veya yükseltin.',
    readOnly:
      'Bu hatırlatıcı paket sınırınızın dışında. Bildirim gelir ancak e-posta gönderilmez ve yalnızca kapatılabilir.',
  },
  permission: {
    title: 'Bildirimlere izin verilsin mi?',
    reasons: {
      reminders:
        'Duemap, uygulama kapalıyken bile ödeme gününden önce haber verir. Yalnızca açtığınız hatırlatıcıları alırsınız.',
      prices:
        'Duemap, takip ettiğiniz ürünün fiyatı düştüğünde veya hedefinize ulaştığında haber verir.',
      budgets: 'Duemap, bir bütçe dolmak üzereyken ve dolduğunda haber verir.',
    },
    allow: 'Devam',
    notNow: 'Şimdi değil',
    deniedTitle: 'Bildirimler kapalı',
    denied: {
      reminders: 'Hatırlatıcılarınız kayıtlı ancak bu telefonda gösterilmez.',
      prices: 'Fiyat alarmlarınız kayıtlı ancak bu telefonda gösterilmez.',
      budgets: 'Bütçeleriniz kayıtlı ancak uyarıları bu telefonda gösterilmez.',
    },
    openSettings: 'Ayarlar',
    notAsked: 'Hatırlatıcıların bu telefona ulaşması için bildirimlere izin verin.',
    turnOn: 'İzin ver',
  },
  when: {
    today: 'bugün',
    tomorrow: 'yarın',
    date: '{{date}}',
  },
  events: {
    payment: '{{amount}} için son ödeme {{when}}',
    estimate: 'Yaklaşık {{amount}} için son ödeme {{when}}',
    overdue: '{{amount}} gecikti, son ödeme {{date}} idi',
    renewal: '{{amount}} ile {{when}} yenileniyor',
    checkStatement: 'Ekstrenizi kontrol edin. Son ödeme {{when}}',
    planEnd: 'Plan, {{amount}} son taksitle {{when}} bitiyor',
    trialEnd: 'Ücretsiz deneme {{when}} bitiyor, ardından {{amount}}',
    expiry: '{{points}} puanın süresi {{when}} doluyor',
    autopay: 'otomatik ödeme açık',
    shifted: '{{date}} tarihine kayar',
    ifUnpaid: '{{date}} vadeli {{amount}} hâlâ ödenmemişse',
  },
  notification: {
    groupTitle_one: '{{count}} hatırlatıcı',
    groupTitle_other: '{{count}} hatırlatıcı',
    more: 've {{number}} tane daha',
    refreshTitle: 'Hatırlatıcıların sürmesi için Duemap’i açın',
    refreshText: 'Bu, planlanan son hatırlatıcı. Uygulamayı açınca sonrakiler planlanır.',
    markPaid: 'Ödendi işaretle',
    pricesChannel: 'Fiyat alarmları',
    budgetsChannel: 'Bütçe uyarıları',
  },
  markPaid: {
    done: '{{name}}: {{amount}} ödendi',
    alreadyPaid: 'Bu zaten ödenmiş',
    notPayable: 'Hatırlatmadan sonra değiştiği için ödeme kaydedilmedi',
  },
  views: {
    upcoming: 'Yaklaşan',
    items: 'Kaleme göre',
  },
  email: {
    signedOut: 'E-postayla da almak için giriş yapın',
    stalled: 'İlgilenmeniz gerekiyor',
  },
  notSent: 'Gönderilmez',
  upcomingNote:
    'Aynı günün hatırlatıcıları birlikte gelir. Ödeme yapınca o dönemin kalan hatırlatıcıları iptal olur.',
  usage: {
    limited: '{{used}} / {{limit}} kullanımda',
    unlimited: '{{used}} kullanımda',
  },
  empty: {
    noItems: {
      title: 'Henüz hatırlatıcı yok',
      message: 'Bir kart, kredi veya abonelik ekleyin; Duemap vadesinden önce hatırlatsın.',
      action: 'Borçlara git',
    },
    nothingDue: {
      title: 'Yaklaşan bir şey yok',
      message: 'Önümüzdeki on iki ayda hatırlatıcısı açık bir vade yok.',
      action: 'Kalem seç',
    },
  },
};
