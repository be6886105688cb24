import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  status: {
    current: 'Al día',
    overdue: 'Vencido',
    finished: 'Liquidado',
    unused: 'Sin deuda',
  },
  used: '{{percent}} usado',
  repaid: '{{percent}} pagado',
  available: '{{amount}} disponibles',
  overLimit: '{{amount}} sobre el límite',
  borrowed: '{{amount}} prestados',
  per: {
    weekly: '{{amount}} a la semana',
    biweekly: '{{amount}} cada 2 semanas',
    monthly: '{{amount}} al mes',
  },
  due: 'Vence el {{date}}',
  wasDue: 'Venció el {{date}}',
  paidOffOn: 'Terminó el {{date}}',
  errors: {
    futureDate: 'Elige hoy o una fecha anterior.',
    aboveBalance: 'Es más de lo que debes.',
  },
};
