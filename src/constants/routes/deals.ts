export type DealsTabParams = { segment?: 'products' | 'offers' | 'saved' } | undefined;

export type DealRoutes = {
  ProductDetail: { productId: string };
  OfferDetail: { offerId: string };
};
