import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  daysToPay_zero: 'لا أيام للسداد',
  daysToPay_one: 'يوم واحد للسداد',
  daysToPay_two: 'يومان للسداد',
  daysToPay_few: '{{count}} أيام للسداد',
  daysToPay_many: '{{count}} يومًا للسداد',
  daysToPay_other: '{{count}} يوم للسداد',
  whichCard: {
    title: 'أي بطاقة',
    category: 'الفئة',
    noCards: 'أضف بطاقاتك لترى أنسبها لكل عملية شراء.',
    noAmount: {
      title: 'كم المبلغ؟',
      message: 'أدخل مبلغًا أكبر من صفر لتُرتَّب بطاقاتك أثناء الكتابة.',
    },
    noneFits: {
      title: 'لا بطاقة تناسب هذا الشراء',
      message: 'سبب كل بطاقة موضح أدناه.',
    },
    best: 'الأفضل',
    rank: 'رقم {{rank}}',
    cashBack: 'استرداد {{percent}}: {{amount}}',
    savedOffer: 'عرض محفوظ · {{merchant}}',
    record: 'تسجيل {{amount}}',
    recordOn: 'تسجيل {{amount}} على {{name}}',
    recorded: 'سُجّل {{amount}} على {{name}}',
    excluded: 'غير متاحة',
    method:
      'يعتمد الترتيب على مهلة السداد (40%) ونسبة الاستخدام بعد الشراء (40%) والرصيد المتاح (20%). لا يؤثر فيه الاسترداد النقدي ولا العروض.',
  },
  reasons: {
    onlyOption: 'البطاقة الوحيدة المناسبة',
    longestTime: 'أطول مهلة للسداد',
    lowestUtilization: 'أدنى نسبة استخدام',
    mostCredit: 'أكبر رصيد متاح',
    balanced: 'أفضل توازن بين المهلة والمتاح',
    dueSooner: 'تُستحق أبكر',
    higherUtilization: 'نسبة استخدام أعلى',
    lessCredit: 'رصيد متاح أقل',
    tied: 'بالجودة نفسها',
  },
  interestRisks: {
    overdue: 'متأخرة: ستُحتسب فائدة على هذا الشراء',
    carrying: 'عليها رصيد مرحّل: ستُحتسب فائدة على هذا الشراء',
    minimumOnly: 'تُحتسب فائدة ما لم تسدد بقية الكشف',
  },
  exclusions: {
    insufficientCredit: 'المتاح {{amount}} فقط',
    missingRate: 'لا يوجد سعر صرف للمقارنة',
  },
  bestCard: {
    title: 'أفضل بطاقة: {{name}}',
    timing: '{{days}} · {{date}}',
    offer: 'عرض استرداد {{percent}}',
    interest: 'ستُحتسب فائدة',
    noCards: {
      title: 'اعثر على أفضل بطاقاتك',
      message: 'أضف بطاقة لترى موعد خروج المبلغ',
    },
    noneFits: {
      title: 'لا بطاقة تناسب هذا السعر',
      message: 'اعرف السبب',
    },
  },
  simulator: {
    title: 'المحاكي',
    noCards: 'أضف بطاقة لتجربة الإنفاق والدفعات قبل تنفيذها.',
    noSelection: {
      title: 'اختر بطاقة',
      message: 'اختر بطاقة أو أكثر لترى الأشهر الثلاثة القادمة.',
    },
    balanceOn: 'الرصيد في {{date}}',
    baselineOnly: 'إذا دفعت الحد الأدنى فقط',
    same: 'مثل دفع الحد الأدنى فقط',
    lower: 'أقل بـ {{amount}} من دفع الحد الأدنى فقط',
    higher: 'أكثر بـ {{amount}} من دفع الحد الأدنى فقط',
    chartSummary: 'الرصيد خلال ثلاثة أشهر: {{amount}} في {{date}}. {{comparison}}.',
    plan: 'خطتك',
    minimumOnly: 'الحد الأدنى فقط',
    totalInterest: 'فائدة 3 أشهر',
    interest: 'الفائدة {{amount}}',
    interestUnknown: 'الفائدة غير معروفة',
    noApr: '\u200f{{names}}: الفائدة غير معروفة فلم تُحتسب. أضف الفائدة السنوية للبطاقة لاحتسابها.',
    overLimit: 'تتجاوز {{name}} حدها بـ {{amount}} بحلول {{date}}.',
    underpaid:
      '\u200f{{name}}: دفعة {{payment}} لا تزيد على الفائدة الشهرية {{interest}}، فلن ينخفض الرصيد.',
    kinds: {
      spend: 'إنفاق',
      payment: 'دفعة',
    },
    add: {
      spend: 'أضف إنفاقًا',
      payment: 'أضف دفعة',
    },
    card: 'البطاقة',
    when: 'الموعد',
    everyMonth: 'كل شهر',
    inMonth: 'الشهر {{number}}، حتى {{date}}',
    byMonth: 'شهرًا بشهر',
    byCard: 'كل بطاقة في {{date}}',
    assumptions:
      'تُضاف كل شهر الفائدة (الرصيد × الفائدة السنوية ÷ 12) وإنفاقك، ثم تُخصم دفعاتك أو الحد الأدنى، أيهما أكبر. لا يُحفظ شيء هنا.',
  },
};
