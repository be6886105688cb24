import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  required: 'Champ obligatoire',
  invalid: 'Vérifiez cette valeur',
  nameTooLong: '60 caractères maximum',
  amountInvalid: 'Saisissez le montant en chiffres',
  amountNegative: 'Saisissez le montant sans signe moins',
  amountAmbiguous: 'Milliers ou décimales ? Retirez le séparateur ou saisissez deux décimales',
  amountDecimals: 'Deux décimales maximum',
  amountTooLarge: 'Saisissez moins d’un milliard',
  amountPositive: 'Saisissez une valeur supérieure à zéro',
  dayOfMonth: 'Saisissez un jour de 1 à 31',
  ratePercent: 'Saisissez un pourcentage de 0 à 1000',
};
