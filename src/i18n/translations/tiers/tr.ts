import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const tr: Translation<typeof en> = {
  names: {
    free: 'Ücretsiz',
    pro: 'Pro',
    max: 'Max',
  },
};
