import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  welcome: {
    title: 'اعرف ما يُستحق،\nولا تفوّت موعدًا.',
    message:
      'البطاقات والقروض والاشتراكات في تقويم واحد. دون تسجيل دخول إلى البنك، وتبقى أرقامك على هذا الهاتف.',
  },
  setup: {
    title: 'اضبطه كما يناسبك',
    message: 'تحدد منطقتك العطلات التي تؤخر مواعيد الاستحقاق. يمكنك تغيير كل هذا لاحقًا.',
  },
  sampleCard: 'البطاقة اليومية',
  next: 'ابدأ',
  startEmpty: 'ابدأ من الصفر',
};
