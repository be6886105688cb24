import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  sections: {
    privacy: 'Confidentialité',
    preferences: 'Préférences',
    data: 'Vos données',
  },
  language: 'Langue',
  homeCurrency: 'Devise principale',
  region: 'Région',
  preferencesNote:
    'Les totaux utilisent votre devise principale ; chaque montant garde la sienne. La région détermine les jours fériés, le format des dates et les offres.',
  appearance: {
    title: 'Apparence',
    dark: 'Sombre',
    light: 'Clair',
    system: 'Système',
  },
  privacyMode: {
    title: 'Mode discret',
    subtitle: 'Masque les montants, même en notification',
  },
  plans: 'Formules',
  reminders: 'Rappels',
  email: {
    title: 'Rappels par e-mail',
    signedOut: 'Connectez-vous pour les recevoir',
  },
  tryDemo: 'Essayer la démo',
  demoStarted: 'Données d’exemple ajoutées',
  rates: {
    title: 'Taux de change',
    note: 'Les taux servent aux totaux et aux paiements depuis un compte dans une autre devise. Le plus récent s’applique, qu’il vienne de vous ou de Duemap.',
    missing: 'Pas encore de taux',
    manual: 'Saisi par vous · {{date}}',
    feed: 'Taux Duemap · {{date}}',
    field: '1 {{currency}} vaut',
    invalid: 'Saisissez un taux supérieur à zéro, par exemple 1,08',
    remove: 'Supprimer mon taux',
    equation: '1 {{currency}} = {{rate}} {{homeCurrency}}',
  },
  about: {
    title: 'À propos de Duemap',
    version: 'Version {{version}}',
    licenses: 'Licences libres',
    holidayCredit: 'Les jours fériés sont adaptés du projet date-holidays, sous CC BY-SA 4.0.',
  },
};
