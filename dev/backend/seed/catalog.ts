import type { Currency, ProductCategory, Region } from '@duemap/contracts';

// Every merchant and brand here is fictional.

interface Market {
  currency: Currency;
  /** Units of `currency` per US dollar. */
  rate: number;
  merchants: readonly [technology: string, home: string, general: string];
}

export const MARKETS: readonly Market[] = [
  { currency: 'USD', rate: 1, merchants: ['Voltyard', 'Hearth & Alder', 'Marlow Supply'] },
  { currency: 'EUR', rate: 0.92, merchants: ['Funkwelle', 'Maison Orvel', 'Mercado Brisa'] },
  { currency: 'GBP', rate: 0.79, merchants: ['Circuit Row', 'Pennywhistle', 'Ashby & Finch'] },
  { currency: 'TRY', rate: 44.6, merchants: ['Teknoliman', 'Evce Çarşı', 'İnci Pazarı'] },
  { currency: 'AED', rate: 3.6725, merchants: ['Barq Digital', 'Dar Rimal', 'Souq Marjan'] },
];

export const MERCHANT_INDEXES: Record<ProductCategory, 0 | 1 | 2> = {
  electronics: 0,
  kitchen: 1,
  home: 1,
  fashion: 2,
  beauty: 2,
  sports: 2,
  toys: 2,
  other: 2,
};

/** One brand for each market, so that no title appears twice. */
export const BRANDS: Record<ProductCategory, readonly string[]> = {
  electronics: ['Auralis', 'Nordton', 'Kestrix', 'Sesva', 'Lumeq'],
  kitchen: ['Brewline', 'Cuisara', 'Potter Lane', 'Közde', 'Zafran'],
  home: ['Nestwell', 'Wohnlicht', 'Larkmoor', 'Yuvam', 'Sakina'],
  fashion: ['Fieldnote', 'Valmere', 'Harrowgate', 'İpekyel', 'Nasma'],
  beauty: ['Dewlab', 'Élorie', 'Fernleigh', 'Gülsu', 'Oudara'],
  sports: ['Ridgeway', 'Gipfelo', 'Fellrun', 'Dorukça', 'Kuthban'],
  toys: ['Tinkerby', 'Klötzli', 'Wobblewood', 'Topaçım', 'Marah'],
  other: ['Wayfold', 'Reisling', 'Quillby', 'Seyyal', 'Rahhal'],
};

export const ITEMS: readonly [name: string, category: ProductCategory, usdPrice: number][] = [
  ['Noise-Cancelling Headphones', 'electronics', 280],
  ['Espresso Machine', 'kitchen', 450],
  ['Robot Vacuum', 'home', 380],
  ['Waterproof Shell Jacket', 'fashion', 160],
  ['Trail Running Shoes', 'sports', 130],
  ['27″ 4K Monitor', 'electronics', 340],
  ['Ionic Hair Dryer', 'beauty', 120],
  ['Air Fryer 5.5 L', 'kitchen', 110],
  ['Wooden Train Set, 80 Pieces', 'toys', 55],
  ['Carry-On Suitcase', 'other', 190],
  ['Wireless Earbuds', 'electronics', 130],
  ['Air Purifier', 'home', 200],
  ['Gooseneck Kettle', 'kitchen', 90],
  ['Adjustable Dumbbells', 'sports', 300],
  ['55″ OLED TV', 'electronics', 1200],
  ['Merino Crew Sweater', 'fashion', 85],
  ['Sonic Toothbrush', 'beauty', 70],
  ['Cast-Iron Dutch Oven', 'kitchen', 140],
  ['Ergonomic Desk Chair', 'home', 420],
  ['E-Reader 7″', 'electronics', 150],
  ['Magnetic Tiles, 100 Pieces', 'toys', 65],
  ['Two-Person Tent', 'sports', 240],
  ['Leather Chelsea Boots', 'fashion', 180],
  ['Portable SSD 2 TB', 'electronics', 170],
  ['Linen Duvet Cover Set', 'home', 150],
  ['Vitamin C Serum 30 ml', 'beauty', 32],
  ['Stand Mixer', 'kitchen', 360],
  ['GPS Sports Watch', 'sports', 320],
  ['Commuter Backpack 22 L', 'other', 95],
  ['Mechanical Keyboard', 'electronics', 115],
];

export const REGION_MERCHANTS: Record<
  Region,
  Record<'bank' | 'grocer' | 'cafe' | 'airline' | 'fuel' | 'store' | 'cinema', string>
> = {
  US: {
    bank: 'Harborline Bank',
    grocer: 'Greenbasket',
    cafe: 'Juniper Coffee',
    airline: 'Bluecrest Air',
    fuel: 'Milepost Fuel',
    store: 'Voltyard',
    cinema: 'Starlane Cinemas',
  },
  GB: {
    bank: 'Thameside Mutual',
    grocer: 'Orchard & Field',
    cafe: 'Kettle Row',
    airline: 'Albion Wings',
    fuel: 'Motorway Rest',
    store: 'Circuit Row',
    cinema: 'Limelight Screens',
  },
  DE: {
    bank: 'Rheinufer Bank',
    grocer: 'Frischeck',
    cafe: 'Café Morgenrot',
    airline: 'Nordflug',
    fuel: 'Tankfix',
    store: 'Funkwelle',
    cinema: 'Lichtspiel Nova',
  },
  FR: {
    bank: 'Banque Clairval',
    grocer: 'Marché Verdelle',
    cafe: 'Café des Tilleuls',
    airline: 'Air Mistrelle',
    fuel: 'Relais Azur',
    store: 'Maison Orvel',
    cinema: 'Ciné Lucarne',
  },
  ES: {
    bank: 'Banco Almenara',
    grocer: 'Huerta Viva',
    cafe: 'Café Solana',
    airline: 'Aerobrisa',
    fuel: 'Ruta Llena',
    store: 'Mercado Brisa',
    cinema: 'Cines Farol',
  },
  TR: {
    bank: 'Martı Bankası',
    grocer: 'Taze Sepet',
    cafe: 'Köpük Kahve',
    airline: 'Lodos Hava',
    fuel: 'Yolbaşı Petrol',
    store: 'Teknoliman',
    cinema: 'Perde Sinemaları',
  },
  AE: {
    bank: 'Marjan Bank',
    grocer: 'Waha Fresh',
    cafe: 'Qahwa Corner',
    airline: 'Saqr Wings',
    fuel: 'Darb Fuel',
    store: 'Barq Digital',
    cinema: 'Najma Cinemas',
  },
};
