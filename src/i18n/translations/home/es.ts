import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  openCalendar: 'Abrir el calendario',
  totals: {
    balance: 'Saldo de tarjetas',
    available: 'Crédito disponible',
    utilization: 'Uso del crédito',
  },
  nextDue: 'Próximos pagos',
  cards: {
    title: 'Tus tarjetas',
    seeAll: 'Ver todas',
    next: 'Tarjeta siguiente',
    previous: 'Tarjeta anterior',
  },
};
