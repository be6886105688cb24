import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  title: 'Remboursement',
  debtFree: 'Sans dettes en',
  months_one: '{{count}} mois',
  months_other: '{{count}} mois',
  sooner: '{{duration}} plus tôt',
  totalInterest: 'Total des intérêts',
  interestSaved: 'Intérêts évités',
  interest: '{{amount}} d’intérêts',
  methods: {
    avalanche: {
      name: 'Avalanche',
      rule: 'Taux le plus élevé',
    },
    snowball: {
      name: 'Boule de neige',
      rule: 'Plus petit solde',
    },
    minimums: {
      name: 'Minimums seuls',
      rule: 'Rien de plus',
    },
  },
  extra: {
    label: 'En plus par mois',
    slider: 'Ajuster le montant en plus',
    total: '{{total}} par mois avec vos {{minimums}} de minimums',
    unused: 'Non utilisé : vous ne payez que {{minimums}} de minimums',
  },
  never: {
    title: 'Pas de fin en vue',
    short: 'Jamais',
    message: 'Ces paiements ne rattrapent pas les intérêts en 100 ans.',
    extra: '« {{method}} » demande au moins {{amount}} de plus par mois.',
    rollover: '« {{method}} » y parvient sans supplément, en reportant les paiements libérés.',
  },
  choice: {
    save: 'Suivre ce plan',
    saved: 'L’accueil affiche votre date de fin de dettes',
    clear: 'Ne plus suivre ce plan',
    cleared: 'Plan retiré de l’accueil',
  },
  chart: {
    title: 'Ce que vous devez',
    plan: 'Ce plan',
    summary: 'Votre dette passe de {{amount}} aujourd’hui à zéro en {{month}}',
  },
  order: {
    title: 'Ordre de remboursement',
    footnote: 'Chaque dette avec le mois de son dernier paiement.',
  },
  monthly: {
    title: 'Mois par mois',
    ends: 'Soldé : {{names}}',
    last: 'Dernier paiement',
    minimum: 'Minimum',
    withExtra: 'Minimum + {{amount}}',
    summary: '{{interest}} d’intérêts ce mois-ci, puis il reste {{balance}}.',
  },
  excluded: {
    title: 'Hors du plan',
    badge: '{{number}} hors du plan',
    noInterestRate: 'Taux manquant',
    noExchangeRate: 'Cours {{currency}} manquant',
    footnote:
      'Vous les devez toujours. Ajoutez le taux manquant pour les inclure, ou 0 si la dette est sans intérêts.',
  },
  empty: {
    noDebts: {
      title: 'Rien à rembourser',
      message:
        'Les cartes, prêts, réserves et échéanciers en cours s’affichent ici, avec le moyen le plus rapide de les solder.',
    },
    incomplete: {
      title: 'Il manque un taux',
      message: 'Un plan doit connaître le coût de chaque dette.',
    },
    action: 'Ajouter un prêt',
  },
  assumptions: {
    title: 'Hypothèses',
    start:
      'Le plan commence le mois prochain avec les soldes du jour, sans nouveaux achats ni frais.',
    interest:
      'Chaque mois ajoute un douzième du taux annuel à chaque solde, même sur une carte réglée en entier. Les taux et les cours restent ceux du jour.',
    minimums:
      'Les minimums restent ceux du jour. Les échéances hebdomadaires ou par quinzaine comptent pour leur moyenne mensuelle.',
    rollover:
      'Avec Avalanche et Boule de neige, le paiement d’une dette soldée passe à la suivante : votre total mensuel ne change pas.',
  },
  home: {
    title: 'Sans dettes en {{month}}',
    never: 'Votre plan n’a plus de fin',
    extra: '{{amount}} de plus par mois',
    without: 'Hors {{names}}',
  },
  months_many: '{{count}} mois',
};
