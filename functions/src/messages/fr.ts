import type { Messages } from './en';

export const fr: Messages = {
  priceDrop: {
    title: (product) => `Baisse de prix : ${product}`,
    text: (price, target) => `Maintenant ${price}. Votre prix cible : ${target}.`,
  },
  signIn: {
    subject: 'Votre code de connexion Duemap',
    heading: 'Votre code de connexion',
    instruction: (minutes) =>
      `Saisissez ce code dans Duemap. Il est à usage unique et expire dans ${minutes} minutes.`,
    footer: 'Si vous n’avez pas demandé ce code, ignorez cet e-mail. Ne le communiquez à personne.',
  },
  reminder: {
    heading: 'Vos rappels',
    instruction:
      'Ouvrez Duemap pour voir les détails. Les noms restent sur votre téléphone et ne figurent donc pas dans cet e-mail.',
    footer: 'Vous recevez cet e-mail car vous avez activé les rappels par e-mail dans Duemap.',
    payments: {
      card: 'Échéance de carte',
      loan: 'Échéance de prêt',
      line: 'Échéance de crédit renouvelable',
      plan: 'Échéance de paiement fractionné',
      subscription: 'Renouvellement d’abonnement',
    },
    events: {
      checkStatement: 'Vérifiez votre relevé de carte',
      planEnd: 'Fin du paiement fractionné',
      trialEnd: 'Fin de l’essai gratuit',
      expiry: 'Expiration de points',
    },
  },
  unsubscribe: {
    action: 'Se désabonner',
    confirm: {
      heading: 'Arrêter les rappels par e-mail ?',
      text: 'Les notifications sur votre téléphone continueront.',
    },
    done: {
      heading: 'Les rappels par e-mail sont désactivés',
      text: 'Pour les réactiver, reconnectez-vous dans Duemap.',
    },
    invalid: {
      heading: 'Ce lien ne fonctionne pas',
      text: 'Utilisez le lien de votre dernier rappel ou déconnectez-vous dans Duemap.',
    },
  },
};
