import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  required: 'Bu alanı doldurun',
  invalid: 'Bu değeri kontrol edin',
  nameTooLong: 'En fazla 60 karakter kullanın',
  amountInvalid: 'Tutarı rakamla girin',
  amountNegative: 'Tutarı eksi işareti olmadan girin',
  amountAmbiguous: 'Binlik mi, ondalık mı? Ayırıcıyı silin veya iki ondalık basamak kullanın',
  amountDecimals: 'En fazla iki ondalık basamak kullanın',
  amountTooLarge: 'Bir milyardan az bir tutar girin',
  amountPositive: 'Sıfırdan büyük bir değer girin',
  dayOfMonth: '1 ile 31 arasında bir gün girin',
  ratePercent: '0 ile 1000 arasında bir yüzde girin',
};
