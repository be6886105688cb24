import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const fr: Translation<typeof en> = {
  drops: {
    target: {
      title: 'Prix cible atteint',
      notification: '{{title}} est à {{price}}. Votre prix cible : {{comparedPrice}}.',
    },
    favorite: {
      title: 'Baisse de prix',
      notification: '{{title}} est à {{price}} au lieu de {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'Casque studio',
      kettle: 'Bouilloire col de cygne',
      lamp: 'Lampe de bureau',
      watch: 'Montre de trail',
      suitcase: 'Valise cabine',
      shoes: 'Chaussures de course',
    },
    offers: {
      kitchen: '5 % remboursés sur la cuisine',
      groceries: '3 % remboursés sur les courses',
      miles: 'Miles doublés sur les vols',
      delivery: 'Livraison offerte le lendemain',
    },
    offerDescription:
      'Les conditions d’une vraie offre s’affichent ici. Celle-ci n’est pas utilisable.',
  },
  segments: {
    products: 'Produits',
    offers: 'Offres',
    saved: 'Suivis',
  },
  sample: 'Exemple',
  delisted: 'Indisponible',
  categories: {
    electronics: 'High-tech',
    kitchen: 'Cuisine',
    home: 'Maison',
    fashion: 'Mode',
    beauty: 'Beauté',
    sports: 'Sport',
    toys: 'Jouets',
    other: 'Autre',
  },
  feed: {
    loading: 'Chargement des promos',
    emptyTitle: 'Aucune promo pour l’instant',
    updatedAt: 'Actualisé à {{time}}',
    updatedDaysAgo_one: 'Actualisé hier',
    updatedDaysAgo_other: 'Actualisé il y a {{count}} jours',
    updatedDaysAgo_many: 'Actualisé il y a {{count}} jours',
  },
  offline: {
    title: 'Hors ligne',
    noCache: 'Rien de téléchargé',
    dismiss: 'Fermer l’avis hors ligne',
    emptyTitle: 'Chargement impossible',
    emptyMessage:
      'Vérifiez votre connexion. Une fois chargées, les promos restent disponibles hors ligne.',
  },
  noMatch: {
    title: 'Aucun résultat',
    message: 'Essayez une autre recherche ou un autre filtre.',
    action: 'Tout afficher',
  },
  filters: {
    search: 'Produit ou magasin',
    all: 'Tout',
    lows: 'Au plus bas',
    lowsTitle: 'Produits au plus bas',
    anyPrice: 'Tous les prix',
  },
  sort: {
    title: 'Trier',
    discount: {
      ranked: 'Vraies baisses',
      hint: 'Par rapport au plus bas des 30 jours précédents',
      remaining: 'Dans d’autres devises',
    },
    price: {
      ranked: 'Prix le plus bas',
      hint: 'Comparé dans votre devise principale',
      remaining: 'Pas encore de taux de change',
    },
    target: {
      ranked: 'Proche du prix cible',
      hint: 'D’abord les produits avec un prix cible',
      remaining: 'Sans prix cible',
    },
  },
  star: {
    add: 'Suivre {{title}}',
    remove: 'Ne plus suivre {{title}}',
    removed: 'Étoile retirée',
  },
  lows: {
    days: 'Plus bas {{windowDays}} j',
    yearly: 'Plus bas 1 an',
    now: 'Actuel',
    tracked_one: '{{count}} jour suivi',
    tracked_other: '{{count}} jours suivis',
    tracked_many: '{{count}} jours suivis',
  },
  change: {
    raisedTitle: 'Gonflé avant promo',
    raisedBeforeSale:
      'La baisse depuis {{previousPrice}} le {{date}} n’a fait qu’annuler une hausse : il coûtait {{referencePrice}} dans les 30 jours précédents.',
    discount:
      'Une vraie baisse : {{discount}} sous {{referencePrice}}, le prix le plus bas des 30 jours avant le {{date}}.',
    rise: 'Le prix a augmenté le {{date}} ; il était de {{previousPrice}}.',
  },
  verdict: {
    good: {
      title: 'C’est le bon moment.',
      evidence: 'Le prix était plus élevé sur {{higher}} des {{dayCount}} derniers jours.',
    },
    usual: {
      title: 'Prix habituel.',
      evidence:
        'Il était plus élevé sur {{higher}} des {{dayCount}} derniers jours, et plus bas sur {{lower}}.',
    },
    high: {
      title: 'Plus cher que d’habitude.',
      evidence: 'Le prix était plus bas sur {{lower}} des {{dayCount}} derniers jours.',
    },
    none: 'Pas encore d’avis.',
    tooNew: 'Il faut 14 jours d’historique pour juger un prix.',
    neverMoved: 'Le prix n’a pas bougé depuis le début du suivi.',
  },
  evidence: {
    title: 'Les {{dayCount}} derniers jours',
    lowest: 'Minimum',
    median: 'Habituel',
    highest: 'Maximum',
    lower: 'Moins cher qu’aujourd’hui',
    same: 'Au même prix',
    higher: 'Plus cher qu’aujourd’hui',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    days_many: '{{count}} jours',
  },
  chart: {
    range: 'Période du graphique',
    days: '{{windowDays}} j',
    year: '1 an',
    summary:
      'Historique du prix. Actuellement {{price}}. Plus bas de la période : {{lowPrice}}, vu le {{date}}.',
  },
  product: {
    lastKnown: 'Dernier prix connu',
    homePrice: '{{price}} au taux du {{date}}',
    asOf: 'Prix au {{date}}. Vérifiez-le chez le marchand avant d’acheter.',
    delistedNotice:
      'Vu pour la dernière fois le {{date}}. Votre étoile et votre prix cible sont conservés s’il revient.',
    snapshotNotice:
      'Ce prix date du {{date}}. Son historique reviendra une fois les promos chargées.',
    viewAt: 'Voir chez {{merchant}}',
    openLink: 'Voir chez le marchand',
    title: 'Produit',
  },
  target: {
    title: 'Prix cible',
    hint: 'Recevez une alerte en cas de baisse',
    label: 'Cible {{price}}',
    metLabel: 'Cible {{price}} atteinte',
    reachedCount: 'Prix cibles atteints : {{targetCount}}',
    distance: 'Encore {{amount}}',
    reachedOn: 'Atteint le {{date}}',
    field: 'M’alerter à',
    currentPrice: 'Le prix actuel est de {{price}}.',
    alreadyMet: 'Déjà atteint : le prix actuel est de {{price}}.',
    neverReached: 'Jamais vu depuis un an',
    reached_one: 'Atteint {{count}} jour : le {{date}}',
    reached_other: 'Atteint {{count}} jours, dernier le {{date}}',
    drop: '{{percent}} de moins',
    saved: 'Prix cible enregistré',
    remove: 'Retirer le prix cible',
    removed: 'Prix cible retiré',
    reached_many: 'Atteint {{count}} jours, dernier le {{date}}',
    reachedToday: 'Atteint aujourd’hui',
  },
  own: {
    title: 'Mes produits',
    label: 'Perso',
    add: 'Suivre un produit',
    emptyTitle: 'Suivez ce que vous voulez',
    emptyMessage:
      'Notez les prix vus dans n’importe quel magasin pour obtenir un graphique, les plus bas et un avis.',
    logPrice: 'Noter un prix',
    log: 'Prix notés',
    deletePrice: 'Supprimer le prix du {{date}}',
    priceDeleted: 'Prix supprimé',
    lastPrice: 'Un produit doit avoir au moins un prix.',
    delete: 'Supprimer le produit',
    deleteMessage: 'Ses prix notés et son prix cible sont aussi supprimés.',
  },
  form: {
    editTitle: 'Modifier le produit',
    namePlaceholder: 'Café en grains, 1 kg',
    price: 'Prix',
    merchant: 'Magasin',
    category: 'Catégorie',
    url: 'Lien',
    invalidUrl: 'Saisissez un lien commençant par https://',
    note: 'Vos produits restent sur ce téléphone. Notez chaque prix que vous voyez pour bâtir l’historique.',
  },
  offers: {
    kinds: {
      card: 'Offre carte',
      cashback: 'Cashback',
      rewards: 'Fidélité',
      promotion: 'Promotion',
    },
    kind: 'Type',
    rate: 'Remboursement',
    lastDay: 'Dernier jour',
    region: 'Région',
    noEnd: 'Sans date de fin',
    expired: 'Expirée le {{date}}',
    ends: 'Jusqu’au {{date}}',
    endsToday: 'Se termine aujourd’hui',
    endsInDays_one: 'Se termine demain',
    endsInDays_other: 'Se termine dans {{count}} jours',
    whichCard: 'Quelle carte utiliser ?',
    whichCardHint: 'Les offres suivies s’affichent avec vos cartes',
    emptyTitle: 'Aucune offre pour l’instant',
    emptyMessage: 'Tirez pour actualiser, ou changez de région ({{region}}) dans Plus.',
    endsInDays_many: 'Se termine dans {{count}} jours',
  },
  saved: {
    drops: 'Alertes récentes',
    targets: 'Prix cibles',
    favorites: 'Favoris',
    emptyTitle: 'Rien de suivi',
    emptyMessage:
      'Suivez un produit pour être averti dès 5 % de baisse, ou fixez votre prix cible.',
    browse: 'Voir les produits',
  },
  serverAlerts: {
    title: 'M’alerter quand l’app est fermée',
    off: {
      synced: 'Les prix sont vérifiés à l’ouverture',
      pending: 'Vos prix cibles seront retirés du serveur une fois en ligne',
    },
    on: {
      synced: 'Le serveur surveille vos prix cibles',
      pending: 'En attente du serveur',
    },
    uploaded:
      'Pour cela, Duemap envoie à son serveur vos prix cibles et leurs produits, le jeton de notification de ce téléphone, votre langue, votre région et l’état du mode discret. Aucune connexion à un compte n’est requise.',
    kept: 'Vos favoris, vos propres produits et vos finances restent sur ce téléphone. Désactiver l’option supprime ce qui a été envoyé.',
    confirm: 'Activer',
    unavailable:
      'Ce téléphone ne peut pas recevoir d’alertes du serveur pour l’instant. Les prix restent vérifiés à l’ouverture.',
  },
};
