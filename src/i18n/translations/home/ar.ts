import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  openCalendar: 'فتح التقويم',
  totals: {
    balance: 'رصيد البطاقات',
    available: 'الائتمان المتاح',
    utilization: 'نسبة الاستخدام',
  },
  nextDue: 'الدفعات القادمة',
  cards: {
    title: 'بطاقاتك',
    seeAll: 'عرض الكل',
    next: 'البطاقة التالية',
    previous: 'البطاقة السابقة',
  },
};
