import type { Translation } from '@/i18n/translation';
import type { en } from './en';

export const de: Translation<typeof en> = {
  drops: {
    target: {
      title: 'Wunschpreis erreicht',
      notification: '{{title}} kostet jetzt {{price}}. Dein Wunschpreis: {{comparedPrice}}.',
    },
    favorite: {
      title: 'Preis gesunken',
      notification: '{{title}} kostet jetzt {{price}} statt {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'Studio-Kopfhörer',
      kettle: 'Wasserkocher',
      lamp: 'Schreibtischlampe',
      watch: 'Sportuhr',
      suitcase: 'Kabinenkoffer',
      shoes: 'Laufschuhe',
    },
    offers: {
      kitchen: '5 % zurück auf Küchenartikel',
      groceries: '3 % zurück auf Lebensmittel',
      miles: 'Doppelte Meilen auf Flüge',
      delivery: 'Gratis-Lieferung am nächsten Tag',
    },
    offerDescription:
      'Hier stehen die Bedingungen eines echten Angebots. Dieses ist nicht einlösbar.',
  },
};
