import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  status: {
    active: 'نشط',
    trial: 'تجربة',
    paused: 'متوقف مؤقتًا',
  },
  cycles: {
    weekly: 'أسبوعي',
    monthly: 'شهري',
    yearly: 'سنوي',
  },
  form: {
    newTitle: 'اشتراك جديد',
    editTitle: 'تعديل الاشتراك',
    placeholder: 'مثل: نادٍ رياضي',
    trial: 'تجربة مجانية',
    trialHint: 'يُخصم أول مبلغ يوم انتهاء التجربة.',
  },
  cycle: 'الدورة',
  nextCharge: 'الخصم التالي',
  trialEnds: 'انتهاء التجربة',
  billedTo: 'يُخصم من',
  noCard: 'بلا بطاقة',
  billedToHint: 'يظهر في التقويم لكنه يُسدَّد مع كشف البطاقة.',
  pause: 'إيقاف مؤقت',
  resume: 'استئناف',
  pausedToast: 'تم إيقاف {{name}} مؤقتًا',
  resumedToast: 'تم استئناف {{name}}',
  pausedNotice: 'لا يدخل في الإجماليات والتقويم والتذكيرات. لإيقاف الخصم أبلغ مقدّم الخدمة أيضًا.',
  trialNotice: 'ألغِ قبل {{date}} لتتجنب دفع {{amount}}.',
  recentCharges: 'آخر المدفوعات',
  delete: {
    action: 'حذف الاشتراك',
    message: 'ستُزال مدفوعاته السابقة من التقويم أيضًا. للاحتفاظ بها أوقفه مؤقتًا.',
  },
  demo: {
    gym: 'النادي الرياضي',
    storage: 'التخزين السحابي',
    news: 'الصحيفة اليومية',
    audiobooks: 'الكتب الصوتية',
  },
  noCharges: 'لم يُخصم شيء بعد.',
};
