export const en = {
  drops: {
    target: {
      title: 'Target reached',
      notification: '{{title}} is now {{price}}. Your target was {{comparedPrice}}.',
    },
    favorite: {
      title: 'Price drop',
      notification: '{{title}} is now {{price}}, down from {{comparedPrice}}.',
    },
  },
  demo: {
    products: {
      headset: 'Studio headset',
      kettle: 'Gooseneck kettle',
      lamp: 'Desk lamp',
      watch: 'Trail watch',
      suitcase: 'Cabin case',
      shoes: 'Running shoes',
    },
    offers: {
      kitchen: '5% back on kitchenware',
      groceries: '3% back on groceries',
      miles: 'Double miles on flights',
      delivery: 'Free next-day delivery',
    },
    offerDescription: 'The terms of a real offer appear here. This one can’t be redeemed.',
  },
};
