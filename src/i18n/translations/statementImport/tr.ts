import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  refusals: {
    tooLarge: 'Bu dosya 5 MB’tan büyük. Daha kısa bir dönemi dışa aktarıp parça parça içe aktarın.',
    tooManyRows:
      'Bu dosyada 5.000’den fazla satır var. Daha kısa bir dönemi dışa aktarıp parça parça içe aktarın.',
    pdf: 'Bu bir PDF. Ekstreyi bankanızdan CSV, OFX, QFX veya QIF olarak indirin.',
    workbook:
      'Bu bir Excel çalışma kitabı veya ZIP arşivi. Açın, sayfayı CSV olarak kaydedin ve o dosyayı seçin.',
    otherFile: 'Bu bir CSV, OFX, QFX veya QIF dosyası değil. Bankanızdan bunlardan birini indirin.',
    noTransactions:
      'Bu dosyada tarih ve tutar içeren satır yok. Dönemi kontrol edip CSV, OFX, QFX veya QIF olarak yeniden dışa aktarın.',
    unclosedQuote:
      '{{lineNumber}}. satırdaki tırnak işareti kapatılmamış. Satırı düzeltin veya dosyayı yeniden indirin.',
    truncated: 'Bu dosya bir işlemin ortasında bitiyor. Yeniden indirin.',
  },
  rejections: {
    missingDate: 'Tarih yok',
    invalidDate: 'Geçersiz tarih',
    missingAmount: 'Tutar yok',
    invalidAmount: 'Geçersiz tutar',
    unknownDirection: 'Borç mu alacak mı belirsiz',
    extraColumns: 'Başlıktan fazla sütun var',
    pending: 'Henüz provizyonda',
    canceled: 'İptal edildi veya reddedildi',
    balance: 'Bakiye veya toplam',
  },
};
