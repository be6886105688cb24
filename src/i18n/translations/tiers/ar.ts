import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const ar: Translation<typeof en> = {
  names: {
    free: 'مجاني',
    pro: 'Pro',
    max: 'Max',
  },
};
