import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  refusals: {
    tooLarge: 'حجم الملف أكبر من 5 ميغابايت. صدّر فترة أقصر واستوردها على أجزاء.',
    tooManyRows: 'يحتوي الملف على أكثر من 5000 صف. صدّر فترة أقصر واستوردها على أجزاء.',
    pdf: 'هذا ملف PDF. نزّل الكشف من بنكك بصيغة CSV أو OFX أو QFX أو QIF.',
    workbook: 'هذا مصنّف جداول أو أرشيف ZIP. افتحه واحفظ الورقة بصيغة CSV ثم اختر ذلك الملف.',
    otherFile: 'هذا ليس ملف CSV أو OFX أو QFX أو QIF. نزّل إحدى هذه الصيغ من بنكك.',
    noTransactions:
      'لا يحتوي الملف على صفوف فيها تاريخ ومبلغ. تحقق من الفترة وصدّره مجددًا بصيغة CSV أو OFX أو QFX أو QIF.',
    unclosedQuote: 'علامة اقتباس في السطر {{lineNumber}} غير مغلقة. صحّح السطر أو نزّل الملف مجددًا.',
    truncated: 'ينتهي الملف في منتصف معاملة. نزّله مجددًا.',
  },
  rejections: {
    missingDate: 'لا يوجد تاريخ',
    invalidDate: 'تاريخ غير صالح',
    missingAmount: 'لا يوجد مبلغ',
    invalidAmount: 'مبلغ غير صالح',
    unknownDirection: 'ليس مدينًا ولا دائنًا',
    extraColumns: 'أعمدة أكثر من صف العناوين',
    pending: 'ما زالت معلّقة',
    canceled: 'ملغاة أو مرفوضة',
    balance: 'رصيد أو إجمالي',
  },
};
