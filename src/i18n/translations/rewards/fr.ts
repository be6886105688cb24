import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  status: {
    active: 'Actif',
    expiring: 'Expire',
    expired: 'Expiré',
  },
  until: 'Jusqu’au {{date}}',
  noExpiry: 'Sans expiration',
  program: 'Programme',
  points: 'Points ou miles',
  expiryDate: 'Expiration',
  form: {
    newTitle: 'Nouveau programme',
    editTitle: 'Modifier le programme',
    placeholder: 'Compagnie, hôtel…',
    expiryHint: 'Ajoutez une date pour recevoir un rappel avant l’expiration.',
  },
  errors: {
    points: 'Saisissez un entier inférieur à un milliard',
  },
  expiringNotice:
    'Utilisez-les d’ici le {{date}}, ou vérifiez si une nouvelle activité les prolonge.',
  expiredNotice: 'Ces points sont exclus du total. Modifiez la date s’ils ont été prolongés.',
  update: 'Mettre à jour les points',
  delete: {
    action: 'Supprimer le programme',
    message:
      'Duemap oublie ces points et leur rappel. Votre compte auprès du programme reste intact.',
  },
  expires: 'Expire',
};
