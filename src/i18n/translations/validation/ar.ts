import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  required: 'هذا الحقل مطلوب',
  invalid: 'تحقق من هذه القيمة',
  nameTooLong: 'استخدم 60 حرفًا أو أقل',
  amountInvalid: 'أدخل المبلغ بالأرقام',
  amountNegative: 'أدخل المبلغ دون إشارة السالب',
  amountAmbiguous: 'آلاف أم كسور؟ احذف الفاصل أو استخدم منزلتين عشريتين',
  amountDecimals: 'استخدم منزلتين عشريتين كحد أقصى',
  amountTooLarge: 'أدخل مبلغًا أقل من مليار',
  amountPositive: 'أدخل قيمة أكبر من صفر',
  dayOfMonth: 'أدخل يومًا من 1 إلى 31',
  ratePercent: 'أدخل نسبة من 0 إلى 1000',
};
