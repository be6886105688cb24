import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  status: {
    active: 'نشط',
    expiring: 'تنتهي قريبًا',
    expired: 'منتهية',
  },
  until: 'حتى {{date}}',
  noExpiry: 'بلا انتهاء',
  program: 'البرنامج',
  points: 'النقاط أو الأميال',
  expiryDate: 'تاريخ الانتهاء',
  form: {
    newTitle: 'برنامج مكافآت جديد',
    editTitle: 'تعديل البرنامج',
    placeholder: 'مثل: أميال الطيران',
    expiryHint: 'أضف تاريخًا لتصلك رسالة تذكير قبل انتهائها.',
  },
  errors: {
    points: 'أدخل عددًا صحيحًا أقل من مليار',
  },
  expiringNotice: 'استخدمها بحلول {{date}} أو اسأل البرنامج إن كان نشاط جديد يمددها.',
  expiredNotice: 'هذه النقاط خارج الإجمالي. عدّل التاريخ إن مدّدها البرنامج.',
  update: 'تحديث النقاط',
  delete: {
    action: 'حذف البرنامج',
    message: 'سيحذف Duemap هذه النقاط وتذكيرها. لن يتأثر حسابك لدى البرنامج.',
  },
  expires: 'تنتهي',
};
