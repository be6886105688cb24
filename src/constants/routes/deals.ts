export const DEAL_SEGMENTS = ['products', 'offers', 'saved'] as const;

export type DealsTabParams = { segment?: (typeof DEAL_SEGMENTS)[number] } | undefined;

export type DealRoutes = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string } | undefined;
  OfferDetail: { offerId: string };
};
