import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  sections: {
    privacy: 'Gizlilik',
    preferences: 'Tercihler',
    data: 'Verileriniz',
  },
  language: 'Dil',
  homeCurrency: 'Ana para birimi',
  region: 'Bölge',
  preferencesNote:
    'Toplamlar ana para biriminizle gösterilir; tutarlar kendi biriminde kalır. Bölge; tatilleri, tarih sırasını ve kampanyaları belirler.',
  appearance: {
    title: 'Görünüm',
    dark: 'Koyu',
    light: 'Açık',
    system: 'Sistem',
  },
  privacyMode: {
    title: 'Gizlilik Modu',
    subtitle: 'Bildirimler dahil tüm tutarları gizler',
  },
  plans: 'Paketler',
  reminders: 'Hatırlatıcılar',
  email: {
    title: 'E-posta hatırlatıcıları',
    signedOut: 'Almak için giriş yapın',
  },
  tryDemo: 'Demoyu dene',
  demoStarted: 'Örnek veriler eklendi',
  rates: {
    title: 'Döviz kurları',
    note: 'Kurlar toplamlarda ve başka para birimindeki bir hesaptan yapılan ödemelerde kullanılır. Sizin girdiğiniz ya da Duemap’ten gelen en yeni kur geçerlidir.',
    missing: 'Henüz kur yok',
    manual: 'Siz girdiniz · {{date}}',
    feed: 'Duemap kuru · {{date}}',
    field: '1 {{currency}} karşılığı',
    invalid: 'Sıfırdan büyük bir kur girin, örneğin 1,08',
    remove: 'Girdiğim kuru sil',
    equation: '1 {{currency}} = {{rate}} {{homeCurrency}}',
  },
  about: {
    title: 'Duemap hakkında',
    version: 'Sürüm {{version}}',
    licenses: 'Açık kaynak lisansları',
    holidayCredit: 'Tatil tarihleri date-holidays projesinden uyarlanmıştır (CC BY-SA 4.0).',
  },
};
