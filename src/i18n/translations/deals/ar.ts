import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  drops: {
    target: {
      title: 'تم بلوغ السعر المستهدف',
      notification: 'سعر {{title}} الآن {{price}}. سعرك المستهدف {{comparedPrice}}.',
    },
    favorite: {
      title: 'انخفض السعر',
      notification: 'سعر {{title}} الآن {{price}} بدلًا من {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'سماعة استوديو',
      kettle: 'غلاية بعنق رفيع',
      lamp: 'مصباح مكتب',
      watch: 'ساعة رياضية',
      suitcase: 'حقيبة سفر صغيرة',
      shoes: 'حذاء جري',
    },
    offers: {
      kitchen: 'استرداد 5% على أدوات المطبخ',
      groceries: 'استرداد 3% على البقالة',
      miles: 'أميال مضاعفة على الرحلات',
      delivery: 'توصيل مجاني في اليوم التالي',
    },
    offerDescription: 'تظهر هنا شروط العرض الحقيقي. هذا العرض غير قابل للاستخدام.',
  },
};
