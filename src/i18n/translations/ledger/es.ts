import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  uncategorized: 'Sin categoría',
  categoryNames: {
    food: 'Comida',
    dining: 'Restaurantes',
    transport: 'Transporte',
    shopping: 'Compras',
    housing: 'Vivienda',
    utilities: 'Suministros',
    health: 'Salud',
    entertainment: 'Ocio',
    travel: 'Viajes',
    education: 'Educación',
    gifts: 'Regalos',
    fees: 'Comisiones',
    salary: 'Nómina',
    freelance: 'Autónomo',
    interest: 'Intereses',
    otherIncome: 'Otros ingresos',
  },
  goals: {
    overdrawn: 'Retirarías más de lo que has ahorrado.',
  },
};
