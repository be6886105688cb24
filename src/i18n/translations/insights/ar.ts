import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'التحليلات',
  health: {
    title: 'الصحة المالية',
    summary: 'درجة الصحة المالية: {{score}} من 100',
    noScore: 'لا توجد درجة للصحة المالية بعد',
    noData: 'لا بيانات',
    empty: 'أضف بطاقة أو قرضًا أو دخل هذا الشهر لتحصل على درجتك.',
    rescaled: '{{earned}} من {{available}} نقطة تتوفر بياناتها، محسوبة من 100.',
    factors: {
      creditUse: 'استخدام الائتمان',
      onTime: 'السداد في الموعد',
      saving: 'الادخار',
      nothingOverdue: 'لا متأخرات',
    },
  },
  advice: {
    title: 'ما الذي يرفعها',
    gain: '‎+{{points}}',
    clearOverdue: {
      title: 'سدّد المتأخرات',
      detail: 'المتأخر الآن: {{total}}',
    },
    lowerUtilization: {
      title: 'قلّل استخدام حدودك',
      detail: 'ادفع {{amount}} لتنزل عن 30%',
    },
    payOffCards: {
      title: 'سدّد بطاقاتك بالكامل',
      detail: 'المتبقي {{amount}}',
    },
    saveMore: {
      title: 'ادّخر 20% من دخلك',
      detail: 'ينقصك {{amount}} هذا الشهر',
    },
    payOnTime: {
      title: 'واظب على السداد في الموعد',
      detail: 'مرات التأخر في 6 أشهر: {{total}}',
    },
    showLess: 'عرض أقل',
  },
  spending: {
    title: 'المصروفات',
    other: 'أخرى',
    summary: 'مصروفات بقيمة {{total}}: {{shares}}',
    empty: 'لا مصروفات في هذا الشهر.',
    import: 'استيراد كشف حساب',
  },
  cashFlow: {
    title: 'التدفق النقدي',
    income: 'الدخل',
    expense: 'المصروف',
    monthSummary: '{{month}}: الدخل {{income}}، المصروف {{expense}}.',
    empty: 'سجّل دخلك ومصروفاتك لتقارنها شهرًا بشهر.',
  },
  netWorth: {
    title: 'صافي الثروة',
    summary: 'صافي الثروة: {{amount}}.',
    assets: 'ما تملكه',
    debts: 'ما عليك',
    empty: 'أضف حسابًا أو بطاقة أو قرضًا لتتابع صافي ثروتك.',
    firstMonth: 'هذا شهرك الأول. يظهر الرسم البياني الشهر القادم.',
    otherCurrency: 'تظهر الأشهر المسجّلة بعملة {{currency}} عندما تكون هي عملتك الرئيسية.',
    change_zero: '{{amount}} هذا الشهر',
    change_one: '{{amount}} خلال شهر',
    change_two: '{{amount}} خلال شهرين',
    change_few: '{{amount}} خلال {{count}} أشهر',
    change_many: '{{amount}} خلال {{count}} شهرًا',
    change_other: '{{amount}} خلال {{count}} شهر',
  },
  savings: {
    title: 'معدل الادخار في {{month}}',
    target: 'الهدف: {{percent}}',
    saved: 'احتفظت بـ {{amount}} من {{income}}.',
    overspent: 'أنفقت {{amount}} فوق دخلك البالغ {{income}}.',
    noIncome: 'لا يوجد دخل مسجّل في هذا الشهر.',
  },
  goals: {
    title: 'أهداف الادخار',
    seeAll: 'عرض الكل',
    add: 'حدّد هدفًا',
    addHint: 'اعرف كم تدّخر كل شهر',
  },
};
