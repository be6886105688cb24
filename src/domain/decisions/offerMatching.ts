import { SPENDING_CATEGORIES, type Region, type SpendingCategory } from '@duemap/contracts';
import { isOfferAvailable, type Offer } from '@/domain/deals/offer';
import { normalizeSearchText } from '@/domain/searchText';

/** The feed and the ledger's built-in categories use the same ids, but for this one. */
const GROCERIES_CATEGORY_ID = 'food';

export function toSpendingCategory(categoryId: string | null): SpendingCategory | null {
  if (categoryId === GROCERIES_CATEGORY_ID) return 'groceries';
  return SPENDING_CATEGORIES.find((category) => category === categoryId) ?? null;
}

export function toCategoryId(category: SpendingCategory): string {
  return category === 'groceries' ? GROCERIES_CATEGORY_ID : category;
}

function listAvailableOffers(offers: readonly Offer[], region: Region): Offer[] {
  return offers
    .filter((offer) => isOfferAvailable(offer, region))
    .sort((left, right) => (right.cashbackPct ?? 0) - (left.cashbackPct ?? 0));
}

/** Returns the valid saved offers of `category`, highest cash back first. */
export function listSavedOffers(
  offers: readonly Offer[],
  category: SpendingCategory | null,
  region: Region,
): Offer[] {
  if (category === null) return [];
  return listAvailableOffers(offers, region).filter(
    (offer) => offer.isSaved && offer.spendingCategory === category,
  );
}

/** Returns the valid offer of `merchant` with the highest cash back, saved or not. */
export function findMerchantOffer(
  offers: readonly Offer[],
  merchant: string,
  region: Region,
): Offer | undefined {
  const merchantText = normalizeSearchText(merchant);
  return listAvailableOffers(offers, region).find(
    (offer) => normalizeSearchText(offer.merchant) === merchantText,
  );
}
