import type { FeedOffer } from '@duemap/contracts';
import { TEST_TODAY } from '@test/createTestServices';
import { buildFeedOffer } from '@test/fixtures/deals';
import { listOffers, type RegionalOfferFeed } from './offer';

function buildFeed(offers: FeedOffer[]): RegionalOfferFeed {
  return { version: '1', asOfDate: TEST_TODAY, region: 'US', offers };
}

const FEED = buildFeed([buildFeedOffer({ expires: TEST_TODAY })]);
const SAVED_OFFERS = listOffers([], FEED, 'US', TEST_TODAY).map((offer) => ({
  ...offer,
  isSaved: true,
}));

describe('listOffers', () => {
  it('keeps an offer active on its last day', () => {
    expect(listOffers([], FEED, 'US', TEST_TODAY)).toMatchObject([{ status: 'active' }]);
  });

  it('leaves out an expired offer that is not saved', () => {
    expect(listOffers([], FEED, 'US', '2027-01-13')).toEqual([]);
  });

  it('leaves out the cached offers of another region', () => {
    expect(listOffers([], FEED, 'DE', TEST_TODAY)).toEqual([]);
  });

  it.each([
    ['expired', FEED, '2027-01-13'],
    ['delisted', buildFeed([]), TEST_TODAY],
    ['active', null, TEST_TODAY],
  ])('keeps a saved offer, labelled %s', (status, feed, today) => {
    expect(listOffers(SAVED_OFFERS, feed, 'US', today)).toMatchObject([{ isSaved: true, status }]);
  });

  it('lists the offer that ends first at the top', () => {
    const feed = buildFeed([
      buildFeedOffer({ id: 'open' }),
      buildFeedOffer({ id: 'ending', expires: '2027-02-01' }),
    ]);

    expect(listOffers([], feed, 'US', TEST_TODAY)).toMatchObject([
      { id: 'ending' },
      { id: 'open' },
    ]);
  });
});
