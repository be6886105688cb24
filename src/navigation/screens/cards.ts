import type { RouteScreens } from '@/constants/routes';
import type { CardRoutes } from '@/constants/routes/cards';
import { CardDetailScreen } from '@/screens/cards/CardDetailScreen';
import { CardFormScreen } from '@/screens/cards/CardFormScreen';

export const CARD_SCREENS = {
  CardDetail: CardDetailScreen,
  CardForm: CardFormScreen,
} satisfies RouteScreens<CardRoutes>;
