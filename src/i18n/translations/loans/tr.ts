import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  status: {
    current: 'Düzenli',
    overdue: 'Gecikmiş',
    finished: 'Kapandı',
    unused: 'Borç yok',
  },
  used: '{{percent}} kullanıldı',
  repaid: '{{percent}} ödendi',
  available: '{{amount}} kullanılabilir',
  overLimit: 'Limit {{amount}} aşıldı',
  borrowed: '{{amount}} anapara',
  per: {
    weekly: 'Haftada {{amount}}',
    biweekly: '2 haftada bir {{amount}}',
    monthly: 'Ayda {{amount}}',
  },
  due: 'Son ödeme {{date}}',
  wasDue: 'Vadesi {{date}} idi',
  paidOffOn: 'Bitiş {{date}}',
  errors: {
    futureDate: 'Bugünü veya daha önceki bir tarihi seçin.',
    aboveBalance: 'Bu tutar borcunuzdan fazla.',
  },
};
