import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  segments: {
    cards: 'البطاقات',
    installment: 'القروض',
    line: 'خطوط الائتمان',
    plan: 'الأقساط',
    subscriptions: 'الاشتراكات',
    rewards: 'المكافآت',
  },
  add: {
    cards: 'إضافة بطاقة',
    installment: 'إضافة قرض',
    line: 'إضافة خط ائتمان',
    plan: 'إضافة خطة تقسيط',
    subscriptions: 'إضافة اشتراك',
    rewards: 'إضافة برنامج مكافآت',
  },
  tools: {
    WhichCard: 'أي بطاقة',
    Simulator: 'المحاكي',
    PayoffPlan: 'خطة السداد',
  },
  totals: {
    owed: 'إجمالي المستحق',
    available: 'المتاح',
    monthly: 'شهريًا',
    yearly: 'سنويًا',
    points: 'إجمالي النقاط',
    expiring: 'تنتهي خلال 90 يومًا',
  },
  finished: 'المنتهية',
  empty: {
    installment: {
      title: 'لا قروض بعد',
      message: 'أضف قرض سيارة أو قرضًا عقاريًا أو شخصيًا لترى كل قسط وموعد انتهائه.',
      action: 'أضف قرضًا',
    },
    line: {
      title: 'لا خطوط ائتمان بعد',
      message: 'تابع ما سحبته وما زال متاحًا والدفعة التالية.',
      action: 'أضف خط ائتمان',
    },
    plan: {
      title: 'لا خطط تقسيط بعد',
      message: 'اشتريت شيئًا بالتقسيط؟ يكفي الاسم والسعر لخطة من 4 دفعات.',
      action: 'أضف خطة تقسيط',
    },
    subscriptions: {
      title: 'لا اشتراكات بعد',
      message: 'اعرف تكلفتها الشهرية واحصل على تذكير قبل انتهاء التجربة المجانية.',
      action: 'أضف اشتراكًا',
    },
    rewards: {
      title: 'لا مكافآت بعد',
      message: 'احتفظ بنقاطك وأميالك هنا واستخدمها قبل انتهاء صلاحيتها.',
      action: 'أضف برنامجًا',
    },
  },
  shift: {
    label: 'النقل إلى يوم عمل',
    hint: 'إذا وافق التاريخ عطلة أسبوعية أو رسمية',
  },
};
