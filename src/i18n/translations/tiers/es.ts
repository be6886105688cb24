import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  names: {
    free: 'Gratis',
    pro: 'Pro',
    max: 'Max',
  },
};
