import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Rappels par e-mail',
  address: {
    heading: 'Vos rappels dans votre messagerie',
    message:
      'Connectez-vous avec un code à 6 chiffres, sans mot de passe. Tout le reste fonctionne sans compte.',
    label: 'E-mail',
    placeholder: 'nom@example.com',
    send: 'Envoyer le code',
  },
  disclosure: {
    sentTitle: 'Ce qui quitte ce téléphone',
    sent: 'Vos adresse, langue et région. Pour chaque rappel par e-mail : le type d’élément, ses dates et le montant dû. Le mode discret omet le montant.',
    keptTitle: 'Ce qui reste ici',
    kept: 'Les noms, soldes, plafonds, numéros de carte et toutes les opérations.',
  },
  code: {
    heading: 'Consultez votre messagerie',
    message: 'Saisissez le code envoyé à {{email}}. Il est valable {{minutes}} minutes.',
    label: 'Code à 6 chiffres',
    verify: 'Se connecter',
    resend: 'Renvoyer un code',
    resent: 'Un nouveau code est en route',
    changeAddress: 'Changer d’adresse',
  },
  errors: {
    address: 'Saisissez une adresse comme nom@example.com',
    wrongCode: 'Ce code est incorrect. Vérifiez le dernier e-mail et réessayez.',
    expiredCode: 'Ce code a expiré ou a été trop essayé. Demandez-en un nouveau.',
    rateLimited: 'Trop de tentatives. Réessayez dans une heure.',
    unreachable:
      'Serveur injoignable. Vérifiez la connexion et réessayez. Le reste de l’app fonctionne.',
    refused:
      'La connexion ne fonctionne pas pour le moment. Réessayez plus tard. Le reste de l’app fonctionne.',
  },
  signedInAs: 'Connecté avec',
  chooseItems: 'Choisir les éléments à envoyer',
  status: {
    pending: 'Les e-mails peuvent dater tant que vos modifications ne sont pas envoyées.',
    unsubscribed:
      'Après votre désabonnement, aucun e-mail n’est envoyé. Confirmez un nouveau code pour reprendre.',
    resubscribe: 'Envoyer le code',
    withoutEmail: 'Rappels encore sans e-mail : {{number}}',
    addEmail: 'Tout activer',
  },
  planNotice:
    'Votre formule payante quitte aussi ce téléphone ; « Restaurer les achats » la rétablit.',
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Les e-mails cessent et vos rappels sont retirés du serveur. Les notifications et tout ce qui est sur ce téléphone restent.',
    done: 'Déconnexion effectuée. Plus aucun e-mail ne sera envoyé.',
    failed:
      'Impossible de joindre le serveur pour arrêter les e-mails : la session reste ouverte. Réessayez en ligne.',
  },
  deleteAccount: {
    label: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre adresse, vos rappels par e-mail et vos alertes de prix sont définitivement supprimés du serveur. Tout reste sur ce téléphone. Cela ne résilie pas un abonnement.',
    done: 'Votre compte est supprimé',
    failed: 'Serveur injoignable : votre compte n’a pas été supprimé. Réessayez en ligne.',
  },
};
