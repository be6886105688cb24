import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  uncategorized: 'بلا فئة',
  categoryNames: {
    food: 'طعام',
    dining: 'مطاعم',
    transport: 'مواصلات',
    shopping: 'تسوق',
    housing: 'سكن',
    utilities: 'فواتير',
    health: 'صحة',
    entertainment: 'ترفيه',
    travel: 'سفر',
    education: 'تعليم',
    gifts: 'هدايا',
    fees: 'رسوم',
    salary: 'راتب',
    freelance: 'عمل حر',
    interest: 'فوائد',
    otherIncome: 'دخل آخر',
  },
  goals: {
    overdrawn: 'هذا أكثر مما ادّخرته.',
  },
};
