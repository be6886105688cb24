import type { FeedOffer, OfferFeed, OfferKind, Region, SpendingCategory } from '@duemap/contracts';
import { compareDates, type IsoDate } from '@/domain/dates';

/** A saved offer, or a sample. The feed's other offers are not stored. */
export interface StoredOffer {
  id: string;
  region: Region;
  merchant: string;
  title: string;
  kind: OfferKind;
  cashbackPct: number | null;
  /** The last day on which the offer is valid. */
  expiryDate: IsoDate | null;
  description: string | null;
  spendingCategory: SpendingCategory | null;
  url: string | null;
  isSaved: boolean;
  isDemo: boolean;
}

export interface Offer extends StoredOffer {
  status: 'active' | 'expired' | 'delisted';
}

export interface RegionalOfferFeed extends OfferFeed {
  region: Region;
}

const NO_EXPIRY_DATE = '9999-12-31';

function parseFeedOffer(feedOffer: FeedOffer, isSaved: boolean): StoredOffer {
  const { id, region, merchant, title, cashbackPct = null, expires = null } = feedOffer;
  return {
    id,
    region,
    merchant,
    title,
    kind: feedOffer.kind ?? (cashbackPct === null ? 'promotion' : 'cashback'),
    cashbackPct,
    expiryDate: expires,
    description: feedOffer.description ?? null,
    spendingCategory: feedOffer.spendingCategory ?? null,
    url: feedOffer.url ?? null,
    isSaved,
    isDemo: false,
  };
}

/** Returns the active offers of `region`, the samples and every saved offer, soonest to end first. */
export function listOffers(
  storedOffers: readonly StoredOffer[],
  feed: RegionalOfferFeed | null,
  region: Region,
  today: IsoDate,
): Offer[] {
  const storedIds = new Set(storedOffers.map((offer) => offer.id));
  const feedOffers = (feed?.offers ?? []).map((offer) =>
    parseFeedOffer(offer, storedIds.has(offer.id)),
  );
  const feedIds = new Set(feedOffers.map((offer) => offer.id));

  function getStatus(offer: StoredOffer): Offer['status'] {
    if (offer.expiryDate !== null && offer.expiryDate < today) return 'expired';
    const isDelisted = !offer.isDemo && offer.region === feed?.region && !feedIds.has(offer.id);
    return isDelisted ? 'delisted' : 'active';
  }

  return [...feedOffers, ...storedOffers.filter((offer) => !feedIds.has(offer.id))]
    .map((offer) => ({ ...offer, status: getStatus(offer) }))
    .filter((offer) => offer.isSaved || isOfferAvailable(offer, region))
    .sort(
      (left, right) =>
        Number(right.status === 'active') - Number(left.status === 'active') ||
        compareDates(left.expiryDate ?? NO_EXPIRY_DATE, right.expiryDate ?? NO_EXPIRY_DATE),
    );
}

export function isOfferAvailable(offer: Offer, region: Region): boolean {
  return offer.status === 'active' && (offer.isDemo || offer.region === region);
}
