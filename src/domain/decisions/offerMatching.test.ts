import type { Offer } from '@/domain/deals/offer';
import { findMerchantOffer, listSavedOffers, toSpendingCategory } from './offerMatching';

const OFFER: Offer = {
  id: 'offer',
  region: 'US',
  merchant: 'Corner Market',
  title: '3% back',
  kind: 'cashback',
  cashbackPct: 3,
  expiryDate: null,
  description: null,
  spendingCategory: 'groceries',
  url: null,
  isSaved: true,
  isDemo: false,
  status: 'active',
};

describe('listSavedOffers', () => {
  it('matches the ledger’s Food category to grocery offers', () => {
    expect(listSavedOffers([OFFER], toSpendingCategory('food'), 'US')).toEqual([OFFER]);
  });

  it.each<Partial<Offer>>([
    { isSaved: false },
    { status: 'expired' },
    { region: 'DE' },
    { spendingCategory: 'travel' },
  ])('leaves out an offer with %j', (overrides) => {
    expect(listSavedOffers([{ ...OFFER, ...overrides }], 'groceries', 'US')).toEqual([]);
  });
});

describe('findMerchantOffer', () => {
  it('picks the highest cash back, whatever the case of the name', () => {
    const betterOffer = { ...OFFER, id: 'better', cashbackPct: 5, isSaved: false };

    expect(findMerchantOffer([OFFER, betterOffer], 'CORNER MARKET', 'US')).toBe(betterOffer);
  });
});
