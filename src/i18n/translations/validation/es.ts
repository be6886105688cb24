import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  required: 'Rellena este campo',
  invalid: 'Revisa este valor',
  nameTooLong: 'Usa 60 caracteres como máximo',
  amountInvalid: 'Escribe el importe en cifras',
  amountNegative: 'Escribe el importe sin signo menos',
  amountAmbiguous: '¿Miles o decimales? Quita el separador o usa dos decimales',
  amountDecimals: 'Usa dos decimales como máximo',
  amountTooLarge: 'Escribe menos de mil millones',
  amountPositive: 'Escribe un valor mayor que cero',
  dayOfMonth: 'Escribe un día del 1 al 31',
  ratePercent: 'Escribe un porcentaje de 0 a 1000',
};
