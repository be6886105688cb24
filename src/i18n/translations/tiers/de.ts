import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  names: {
    free: 'Free',
    pro: 'Pro',
    max: 'Max',
  },
};
