import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  title: 'خطة السداد',
  debtFree: 'بلا ديون في',
  months_zero: '0 شهر',
  months_one: 'شهر واحد',
  months_two: 'شهران',
  months_few: '{{count}} أشهر',
  months_many: '{{count}} شهرًا',
  months_other: '{{count}} شهر',
  sooner: 'التوفير: {{duration}}',
  totalInterest: 'إجمالي الفائدة',
  interestSaved: 'الفائدة الموفَّرة',
  interest: 'فائدة {{amount}}',
  methods: {
    avalanche: {
      name: 'الانهيار الجليدي',
      rule: 'الأعلى فائدة أولًا',
    },
    snowball: {
      name: 'كرة الثلج',
      rule: 'الأصغر رصيدًا أولًا',
    },
    minimums: {
      name: 'الحد الأدنى فقط',
      rule: 'بلا دفع إضافي',
    },
  },
  extra: {
    label: 'مبلغ إضافي شهريًا',
    slider: 'ضبط المبلغ الإضافي',
    total: '{{total}} شهريًا مع حدود دنيا قدرها {{minimums}}',
    unused: 'غير مستخدم: تدفع الحدود الدنيا فقط وقدرها {{minimums}}',
  },
  never: {
    title: 'لا نهاية في الأفق',
    short: 'لا ينتهي',
    message: 'هذه الدفعات لا تتغلب على الفائدة خلال 100 عام.',
    extra: 'تحتاج طريقة {{method}} إلى {{amount}} إضافية شهريًا على الأقل.',
    rollover: 'تنهيها طريقة {{method}} دون مبلغ إضافي بتحويل الدفعات المحرَّرة.',
  },
  choice: {
    save: 'اتباع هذه الخطة',
    saved: 'تعرض الرئيسية الآن موعد انتهاء ديونك',
    clear: 'إيقاف اتباع هذه الخطة',
    cleared: 'أُزيلت الخطة من الرئيسية',
  },
  chart: {
    title: 'ما عليك',
    plan: 'هذه الخطة',
    summary: 'ينخفض ما عليك من {{amount}} اليوم إلى الصفر في {{month}}',
  },
  order: {
    title: 'ترتيب السداد',
    footnote: 'كل دين مع شهر دفعته الأخيرة.',
  },
  monthly: {
    title: 'شهرًا بشهر',
    ends: 'يُسدَّد: {{names}}',
    last: 'الدفعة الأخيرة',
    minimum: 'الحد الأدنى',
    withExtra: 'الحد الأدنى + {{amount}}',
    summary: 'فائدة هذا الشهر {{interest}}، ويتبقى بعده {{balance}}.',
  },
  excluded: {
    title: 'خارج الخطة',
    badge: '{{number}} خارج الخطة',
    noInterestRate: 'لا نسبة فائدة',
    noExchangeRate: 'لا سعر صرف لـ {{currency}}',
    footnote: 'ما زالت عليك. أضف النسبة الناقصة لإدراجها، وأدخل 0 للدين بلا فائدة.',
  },
  empty: {
    noDebts: {
      title: 'لا ديون للسداد',
      message:
        'تظهر هنا البطاقات والقروض وخطوط الائتمان والأقساط ذات الرصيد، مع أسرع طريقة لسدادها.',
    },
    incomplete: {
      title: 'هناك نسبة ناقصة',
      message: 'تحتاج الخطة إلى معرفة تكلفة كل دين.',
    },
    action: 'أضف قرضًا',
  },
  assumptions: {
    title: 'الافتراضات',
    start: 'تبدأ الخطة الشهر القادم بأرصدة اليوم، دون إنفاق جديد أو رسوم.',
    interest:
      'يُضاف كل شهر جزء من اثني عشر من الفائدة السنوية إلى كل رصيد، حتى البطاقة التي تسددها كاملة. تبقى الفائدة وأسعار الصرف كما هي اليوم.',
    minimums:
      'تبقى الحدود الدنيا بمبالغ اليوم. تُحتسب الدفعات الأسبوعية ونصف الشهرية بمتوسطها الشهري.',
    rollover:
      'في طريقتَي الانهيار الجليدي وكرة الثلج تنتقل دفعة الدين المنتهي إلى الدين التالي، فيبقى إجماليك الشهري ثابتًا.',
  },
  home: {
    title: 'بلا ديون في {{month}}',
    never: 'خطة سدادك لم تعد تنتهي',
    extra: '{{amount}} إضافية شهريًا',
    without: 'باستثناء {{names}}',
  },
};
