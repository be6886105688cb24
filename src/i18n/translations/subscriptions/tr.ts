import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  status: {
    active: 'Etkin',
    trial: 'Deneme',
    paused: 'Duraklatıldı',
  },
  cycles: {
    weekly: 'Haftalık',
    monthly: 'Aylık',
    yearly: 'Yıllık',
  },
  form: {
    newTitle: 'Yeni abonelik',
    editTitle: 'Aboneliği düzenle',
    placeholder: 'Müzik, spor salonu…',
    trial: 'Ücretsiz deneme',
    trialHint: 'İlk ödeme, denemenin bittiği gün alınır.',
  },
  cycle: 'Dönem',
  nextCharge: 'Sonraki ödeme',
  trialEnds: 'Deneme bitişi',
  billedTo: 'Ödeme kartı',
  noCard: 'Kart yok',
  billedToHint: 'Takvimde görünür, ancak kart ekstresiyle ödenir.',
  pause: 'Duraklat',
  resume: 'Sürdür',
  pausedToast: '{{name}} duraklatıldı',
  resumedToast: '{{name}} sürdürülüyor',
  pausedNotice:
    'Toplamlara, takvime ve hatırlatmalara katılmaz. Ödemeleri durdurmak için sağlayıcıya da bildirin.',
  trialNotice: '{{amount}} ödememek için {{date}} tarihinden önce iptal edin.',
  recentCharges: 'Son ödemeler',
  delete: {
    action: 'Aboneliği sil',
    message: 'Geçmiş ödemeleri de takvimden kalkar. Saklamak için duraklatın.',
  },
  demo: {
    gym: 'Spor salonu',
    storage: 'Bulut depolama',
    news: 'Günlük gazete',
    audiobooks: 'Sesli kitap',
  },
  noCharges: 'Henüz ödeme alınmadı.',
};
