import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  title: 'Bütçeler',
  emptyTitle: 'Henüz bütçe yok',
  emptyMessage: 'Aşağıdan bir kategori seçin ya da son üç ayınızdan başlayın.',
  unbudgeted: 'Bütçesiz',
  saved: 'Bütçe kaydedildi',
  removed: 'Bütçe kaldırıldı',
  daysLeft_one: '{{count}} gün kaldı',
  daysLeft_other: '{{count}} gün kaldı',
  summary: {
    left: '{{month}} için kalan',
    over: '{{month}} bütçe aşımı',
    spent: 'Harcanan',
    budgeted: 'Bütçe',
  },
  row: {
    spent: '{{spent}} / {{limit}}',
    left: '{{amount}} kaldı',
    over: '{{amount}} aşıldı',
    perDay: 'Günde {{amount}}',
    spentThisMonth: 'Bu ay {{amount}}',
  },
  form: {
    limit: 'Aylık limit',
    alertAt: 'Uyarı eşiği',
    alertHint: 'Bu eşikte ve limitte birer uyarı alırsınız.',
    alertInvalid: '1 ile 100 arasında bir tam sayı girin',
    useSuggestion: '{{amount}} kullan',
    showTransactions: 'İşlemleri gör',
    remove: 'Bütçeyi kaldır',
  },
  suggest: {
    action: 'Öner',
    title: 'Önerilen bütçeler',
    explanation: 'Son üç tam ayın ortalaması, yukarı yuvarlanmış.',
    mean: 'Ortalama {{amount}}',
    replaces: '{{amount}} yerine',
    apply: 'Bütçeleri ayarla',
    emptyTitle: 'Henüz yeterli geçmiş yok',
    emptyMessage: 'Öneriler için kategorili üç tam aylık harcama gerekir.',
    import: 'Ekstre içe aktar',
  },
  alert: {
    threshold: '{{category}}: bütçe dolmak üzere',
    limit: '{{category}}: bütçe doldu',
    text: 'Bu ay {{limit}} bütçeden {{spent}} harcadınız.',
  },
  paceHint: 'Çizgi bugünü gösterir. Çubuk onu geçtiyse fazla hızlı harcıyorsunuz.',
};
