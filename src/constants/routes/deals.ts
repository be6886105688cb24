export const DEAL_SEGMENTS = ['products', 'offers', 'saved'] as const;
export type DealSegment = (typeof DEAL_SEGMENTS)[number];

export type DealsTabParams = { segment?: DealSegment } | undefined;

export type DealRoutes = {
  ProductDetail: { productId: string };
  ProductForm: { productId?: string } | undefined;
  OfferDetail: { offerId: string };
};
