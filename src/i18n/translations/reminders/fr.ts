import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Rappels',
  off: 'Désactivés',
  onTheDay: 'Le jour J',
  daysBefore_one: '{{count}} jour avant',
  daysBefore_other: '{{count}} jours avant',
  everyDays_one: 'Répété chaque jour',
  everyDays_other: 'Répété tous les {{count}} jours',
  channels: {
    push: 'Notification',
    email: 'E-mail',
  },
  errors: {
    offsetRequired: 'Choisissez au moins un jour',
    channelRequired: 'Choisissez notification, e-mail ou les deux',
    repeat: 'Saisissez de 1 à 90 jours, ou laissez vide',
    scheduling: 'Impossible de programmer les rappels. Duemap réessaiera à la prochaine ouverture.',
  },
  form: {
    enabled: 'Me le rappeler',
    hints: {
      card: 'À {{time}}, jusqu’au paiement du relevé',
      loan: 'À {{time}}, avant chaque échéance',
      plan: 'À {{time}}, avant chaque échéance et la fin du plan',
      subscription: 'À {{time}}, avant chaque prélèvement ou la fin d’un essai',
      reward: 'À {{time}}, avant l’expiration des points',
    },
    demoHint: 'Les exemples n’envoient aucun rappel',
    offsets: 'Jours avant',
    repeat: 'Répéter (jours)',
    noRepeat: 'Jamais',
    repeatHint: 'Dès le premier rappel, jusqu’au paiement ou à la fin.',
    channels: 'Envoyer par',
    signInHint: 'Les e-mails commencent après votre connexion dans Plus.',
    limitReached:
      'Tous les rappels de votre formule sont utilisés. Désactivez-en un ou changez de formule.',
    readOnly:
      'Ce rappel dépasse la limite de votre formule. Il vous notifie encore, sans e-mail, et ne peut qu’être désactivé.',
  },
  permission: {
    title: 'Autoriser les notifications ?',
    reasons: {
      reminders:
        'Duemap vous prévient avant une échéance, même app fermée. Vous ne recevez que les rappels que vous activez.',
      prices: 'Duemap vous prévient quand un produit suivi baisse ou atteint votre prix cible.',
      budgets: 'Duemap vous prévient quand un budget est presque épuisé, puis quand il l’est.',
    },
    allow: 'Continuer',
    notNow: 'Plus tard',
    deniedTitle: 'Notifications désactivées',
    denied: {
      reminders: 'Vos rappels sont enregistrés, mais ne s’afficheront pas.',
      prices: 'Vos alertes de prix sont enregistrées, mais ne s’afficheront pas.',
      budgets: 'Vos budgets sont enregistrés, mais leurs alertes ne s’afficheront pas.',
    },
    openSettings: 'Réglages',
    notAsked: 'Autorisez les notifications pour recevoir les rappels sur ce téléphone.',
    turnOn: 'Autoriser',
  },
  daysBefore_many: '{{count}} jours avant',
  everyDays_many: 'Répété tous les {{count}} jours',
  when: {
    today: 'aujourd’hui',
    tomorrow: 'demain',
    date: 'le {{date}}',
  },
  events: {
    payment: '{{amount}} à payer {{when}}',
    estimate: 'Environ {{amount}} à payer {{when}}',
    overdue: '{{amount}} en retard depuis le {{date}}',
    renewal: 'Renouvellement {{when}} pour {{amount}}',
    checkStatement: 'Vérifiez votre relevé. Échéance {{when}}',
    planEnd: 'Le plan se termine {{when}} avec une dernière échéance de {{amount}}',
    trialEnd: 'L’essai gratuit se termine {{when}}, puis {{amount}}',
    expiry: '{{points}} points expirent {{when}}',
    autopay: 'prélèvement automatique',
    shifted: 'reporté au {{date}}',
    ifUnpaid: 'Si les {{amount}} dus le {{date}} restent impayés',
  },
  notification: {
    groupTitle_one: '{{count}} rappel',
    groupTitle_other: '{{count}} rappels',
    more: 'et {{number}} de plus',
    refreshTitle: 'Ouvrez Duemap pour garder vos rappels',
    refreshText: 'C’est le dernier rappel programmé. Ouvrir l’app programme les suivants.',
    markPaid: 'Marquer comme payé',
    pricesChannel: 'Alertes de prix',
    budgetsChannel: 'Alertes de budget',
    groupTitle_many: '{{count}} rappels',
  },
  markPaid: {
    done: '{{name}} : {{amount}} payé',
    alreadyPaid: 'C’est déjà payé',
    notPayable: 'Cela a changé depuis le rappel : rien n’a été enregistré',
  },
  views: {
    upcoming: 'À venir',
    items: 'Par élément',
  },
  email: {
    signedOut: 'Connectez-vous pour les recevoir aussi par e-mail',
    stalled: 'Action requise',
  },
  notSent: 'Non envoyé',
  upcomingNote:
    'Les rappels d’un même jour arrivent ensemble. Un paiement annule les autres rappels du cycle.',
  usage: {
    limited: '{{used}} sur {{limit}} utilisés',
    unlimited: '{{used}} en service',
  },
  empty: {
    noItems: {
      title: 'Aucun rappel pour l’instant',
      message:
        'Ajoutez une carte, un prêt ou un abonnement : Duemap vous prévient avant l’échéance.',
      action: 'Voir les dettes',
    },
    nothingDue: {
      title: 'Rien à venir',
      message: 'Aucune échéance avec rappel dans les douze prochains mois.',
      action: 'Choisir les éléments',
    },
  },
};
