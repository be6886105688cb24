import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  welcome: {
    title: 'Tout est prévu.\nAucun oubli.',
    message:
      'Cartes, prêts et abonnements sur un seul calendrier. Sans identifiants bancaires, vos chiffres restent sur ce téléphone.',
  },
  setup: {
    title: 'À votre façon',
    message:
      'Votre région détermine les jours fériés qui décalent les échéances. Tout reste modifiable.',
  },
  sampleCard: 'Carte principale',
  next: 'Commencer',
  startEmpty: 'Commencer à zéro',
};
