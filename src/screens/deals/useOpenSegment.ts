import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { TabRoutes } from '@/constants/routes';
import type { DealSegment } from '@/constants/routes/deals';

/** For components inside the Deals tab. */
export function useOpenSegment(): (segment: DealSegment) => void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Deals'>>();
  return (segment) => {
    // The search field would keep the focus while it is hidden.
    Keyboard.dismiss();
    navigation.setParams({ segment });
  };
}
