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
};
