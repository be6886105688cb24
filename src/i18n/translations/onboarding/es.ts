import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  welcome: {
    title: 'Mira qué vence.\nPaga a tiempo.',
    message:
      'Tarjetas, préstamos y suscripciones en un solo calendario. Sin claves del banco, y tus cifras se quedan en este teléfono.',
  },
  setup: {
    title: 'Hazlo tuyo',
    message:
      'Tu región define los festivos que mueven los vencimientos. Puedes cambiarlo todo después.',
  },
  sampleCard: 'Tarjeta diaria',
  next: 'Empezar',
  startEmpty: 'Empezar de cero',
};
