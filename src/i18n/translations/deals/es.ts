import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  drops: {
    target: {
      title: 'Objetivo alcanzado',
      notification: '{{title}} cuesta ahora {{price}}. Tu objetivo era {{comparedPrice}}.',
    },
    favorite: {
      title: 'Bajada de precio',
      notification: '{{title}} cuesta ahora {{price}}; antes, {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'Auriculares de estudio',
      kettle: 'Hervidor de cuello fino',
      lamp: 'Lámpara de escritorio',
      watch: 'Reloj deportivo',
      suitcase: 'Maleta de cabina',
      shoes: 'Zapatillas de correr',
    },
    offers: {
      kitchen: '5 % de reembolso en menaje',
      groceries: '3 % de reembolso en el súper',
      miles: 'Millas dobles en vuelos',
      delivery: 'Envío gratis en un día',
    },
    offerDescription: 'Aquí aparecen las condiciones de una oferta real. Esta no se puede canjear.',
  },
};
