import { REGIONS, type FeedOffer, type IsoDate, type Region } from '@duemap/contracts';
import { addDays } from '../../../functions/src/dates';
import { REGION_MERCHANTS } from './catalog';

type OfferTemplate = Omit<FeedOffer, 'id' | 'region' | 'merchant' | 'expires'> & {
  merchantKind: keyof (typeof REGION_MERCHANTS)[Region];
  daysLeft?: number;
};

const OFFER_TEMPLATES: readonly OfferTemplate[] = [
  {
    merchantKind: 'grocer',
    kind: 'cashback',
    spendingCategory: 'groceries',
    cashbackPct: 5,
    daysLeft: 20,
    title: '5% back on groceries',
    description: 'Pay with any credit card, in store or online. Gift cards are excluded.',
  },
  {
    merchantKind: 'bank',
    kind: 'card',
    daysLeft: 75,
    title: 'No interest on balance transfers for 15 months',
    description:
      'For new cardholders, with a 3% transfer fee. The standard rate applies afterwards.',
  },
  {
    merchantKind: 'cafe',
    kind: 'cashback',
    spendingCategory: 'dining',
    cashbackPct: 10,
    daysLeft: 3,
    title: '10% back on weekday breakfasts',
    description: 'Monday to Friday before 11:00, once a day.',
  },
  {
    merchantKind: 'airline',
    kind: 'rewards',
    spendingCategory: 'travel',
    daysLeft: 45,
    title: 'Triple miles on flights booked direct',
    description: 'Register before you book. Miles arrive within 14 days of the flight.',
  },
  {
    merchantKind: 'store',
    kind: 'promotion',
    spendingCategory: 'shopping',
    daysLeft: 9,
    title: 'Six installments at no extra cost',
    description: 'Choose installments at checkout. A missed installment ends the offer.',
  },
  {
    merchantKind: 'fuel',
    kind: 'cashback',
    spendingCategory: 'transport',
    cashbackPct: 3,
    daysLeft: 60,
    title: '3% back on fuel and charging',
    description: 'Credited on your next statement.',
  },
  {
    merchantKind: 'cinema',
    kind: 'promotion',
    spendingCategory: 'entertainment',
    daysLeft: 30,
    title: 'Two tickets for one on Tuesdays',
    description: 'Standard screenings only, when you pay by card.',
  },
  {
    merchantKind: 'bank',
    kind: 'card',
    spendingCategory: 'utilities',
    cashbackPct: 2,
    title: '2% back on household bills',
    description: 'On electricity, water and internet bills paid by card. No annual fee.',
  },
  {
    merchantKind: 'grocer',
    kind: 'rewards',
    spendingCategory: 'health',
    daysLeft: 14,
    title: 'Double points at the pharmacy counter',
    description: 'Show your loyalty card when you pay. Prescriptions are excluded.',
  },
];

export function createSeedOffers(today: IsoDate): FeedOffer[] {
  return REGIONS.flatMap((region) =>
    OFFER_TEMPLATES.map(({ merchantKind, daysLeft, ...offer }, index) => {
      const id = `${region.toLowerCase()}-offer-${index + 1}`;
      return {
        ...offer,
        id,
        region,
        merchant: REGION_MERCHANTS[region][merchantKind],
        url: `https://example.com/offers/${id}`,
        ...(daysLeft && { expires: addDays(today, daysLeft) }),
      };
    }),
  );
}
