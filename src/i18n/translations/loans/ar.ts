import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  status: {
    current: 'منتظم',
    overdue: 'متأخر',
    finished: 'مسدَّد',
    unused: 'لا مستحقات',
  },
  used: '{{percent}} مستخدم',
  repaid: '{{percent}} مسدَّد',
  available: '{{amount}} متاح',
  overLimit: '{{amount}} فوق الحد',
  borrowed: '{{amount}} مقترض',
  per: {
    weekly: '{{amount}} أسبوعيًا',
    biweekly: '{{amount}} كل أسبوعين',
    monthly: '{{amount}} شهريًا',
  },
  due: 'يستحق {{date}}',
  wasDue: 'استحق {{date}}',
  paidOffOn: 'انتهى {{date}}',
  errors: {
    futureDate: 'اختر اليوم أو تاريخًا أسبق.',
    aboveBalance: 'هذا أكثر مما عليك.',
  },
};
