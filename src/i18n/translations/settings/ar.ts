import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  sections: {
    privacy: 'الخصوصية',
    preferences: 'التفضيلات',
    data: 'بياناتك',
  },
  language: 'اللغة',
  homeCurrency: 'العملة الرئيسية',
  region: 'المنطقة',
  preferencesNote:
    'تُحسب الإجماليات بعملتك الرئيسية وتبقى المبالغ بعملاتها. تحدد المنطقة العطلات وترتيب التاريخ والعروض.',
  appearance: {
    title: 'المظهر',
    dark: 'داكن',
    light: 'فاتح',
    system: 'حسب النظام',
  },
  privacyMode: {
    title: 'وضع الخصوصية',
    subtitle: 'يخفي كل المبالغ، حتى في الإشعارات',
  },
  plans: 'الباقات',
  reminders: 'التذكيرات',
  email: {
    title: 'تذكيرات البريد',
    signedOut: 'سجّل الدخول لاستلامها',
  },
  tryDemo: 'جرّب البيانات التجريبية',
  demoStarted: 'تمت إضافة البيانات التجريبية',
  rates: {
    title: 'أسعار الصرف',
    note: 'تُستخدم الأسعار للإجماليات وللدفعات من حساب بعملة أخرى. يُعتمد الأحدث، سواء أدخلته أنت أو جاء من Duemap.',
    missing: 'لا يوجد سعر بعد',
    manual: 'أدخلته أنت · {{date}}',
    feed: 'سعر Duemap‏ · {{date}}',
    field: '1 {{currency}} يساوي',
    invalid: 'أدخل سعرًا أكبر من صفر، مثل 1.08',
    remove: 'حذف السعر الذي أدخلته',
    equation: '⁦1 {{currency}} = {{rate}} {{homeCurrency}}⁩',
  },
  about: {
    title: 'حول Duemap',
    version: 'الإصدار {{version}}',
    licenses: 'تراخيص المصادر المفتوحة',
    holidayCredit: 'تواريخ العطلات مقتبسة بتصرف من مشروع date-holidays بترخيص CC BY-SA 4.0.',
  },
};
