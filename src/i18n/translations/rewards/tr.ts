import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  status: {
    active: 'Etkin',
    expiring: 'Bitiyor',
    expired: 'Süresi doldu',
  },
  until: 'Son gün {{date}}',
  noExpiry: 'Süresiz',
  program: 'Program',
  points: 'Puan veya mil',
  expiryDate: 'Son kullanma',
  form: {
    newTitle: 'Yeni puan programı',
    editTitle: 'Programı düzenle',
    placeholder: 'Havayolu, otel, mağaza…',
    expiryHint: 'Silinmeden hatırlatma almak için tarih ekleyin.',
  },
  errors: {
    points: 'Bir milyardan küçük bir tam sayı girin',
  },
  expiringNotice:
    '{{date}} tarihine kadar kullanın veya yeni bir işlemin süreyi uzatıp uzatmadığını sorun.',
  expiredNotice: 'Bu puanlar toplama katılmaz. Süre uzatıldıysa tarihi düzenleyin.',
  update: 'Puanı güncelle',
  delete: {
    action: 'Programı sil',
    message: 'Duemap bu puanları ve hatırlatmasını siler. Programdaki hesabınız etkilenmez.',
  },
  expires: 'Silinme',
};
