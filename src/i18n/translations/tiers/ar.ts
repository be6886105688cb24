import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  names: {
    free: 'مجاني',
    pro: 'Pro',
    max: 'Max',
  },
  title: 'الباقات',
  term: 'فترة الفوترة',
  terms: {
    monthly: 'شهري',
    annual: 'سنوي',
  },
  perTerm: {
    monthly: 'شهريًا',
    annual: 'سنويًا',
  },
  taglines: {
    free: 'كل الميزات لبضع بطاقات',
    pro: 'تتسع للأسرة كلها',
    max: 'بلا أي حدود',
  },
  resources: {
    cards: 'البطاقات',
    subscriptions: 'الاشتراكات',
    plans: 'خطط التقسيط',
    reminders: 'التذكيرات',
  },
  usage: '{{used}} من {{limit}}',
  unlimited: 'بلا حدود',
  current: 'باقتك',
  paidUntil: 'مدفوعة حتى {{date}}',
  saving: 'وفّر {{percent}}',
  choose: 'اختيار {{name}}',
  loading: 'جارٍ تحميل الأسعار',
  purchased: 'أنت الآن على باقة {{name}}',
  restore: 'استعادة المشتريات',
  restored: 'تمت استعادة {{name}}',
  nothingToRestore: 'لا توجد مشتريات لاستعادتها',
  failures: {
    cancelled: 'تم الإلغاء. لم تتغير باقتك.',
    pending: 'ينتظر المتجر الموافقة. ستتغير باقتك عند إتمام الدفع.',
    unavailable: 'تعذّر الوصول إلى المتجر ولم تتغير باقتك. إن خُصم المبلغ فاستعد الشراء لاحقًا.',
  },
  noStore: {
    title: 'الترقية غير متاحة حاليًا',
    message: 'تبقى باقتك وكل ما أضفته قيد العمل.',
  },
  reached: {
    cards: 'بلغت حد البطاقات',
    subscriptions: 'بلغت حد الاشتراكات',
    plans: 'بلغت حد خطط التقسيط',
    reminders: 'بلغت حد التذكيرات',
    message: 'الحد في باقة «{{name}}» هو {{limit}}. قم بالترقية لإضافة المزيد.',
  },
  notes: {
    limits:
      'لا حد للقروض وخطوط الائتمان والمكافآت، ولا تُحتسب العينات. إذا انتهت باقتك فلن يُحذف شيء، وتصبح أحدث العناصر الزائدة للقراءة فقط.',
    billing:
      'تتجدد الباقات المدفوعة حتى تلغيها من متجر هاتفك. يُرسل الشراء إيصاله إلى خادم Duemap دون أي من أرقامك.',
  },
};
