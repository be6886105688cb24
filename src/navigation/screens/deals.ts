import type { RouteScreens } from '@/constants/routes';
import type { DealRoutes } from '@/constants/routes/deals';
import { OfferDetailScreen } from '@/screens/deals/OfferDetailScreen';
import { ProductDetailScreen } from '@/screens/deals/ProductDetailScreen';
import { ProductFormScreen } from '@/screens/deals/ProductFormScreen';

export const DEAL_SCREENS = {
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
  OfferDetail: OfferDetailScreen,
} satisfies RouteScreens<DealRoutes>;
