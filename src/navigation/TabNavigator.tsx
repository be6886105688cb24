import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabRoutes } from '@/constants/routes';
import { DealsScreen } from '@/screens/deals/DealsScreen';
import { DebtsScreen } from '@/screens/debts/DebtsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LedgerScreen } from '@/screens/ledger/LedgerScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { NotificationRouter } from './NotificationRouter';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Debts" component={DebtsScreen} />
        <Tab.Screen name="Ledger" component={LedgerScreen} />
        <Tab.Screen name="Deals" component={DealsScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
      <NotificationRouter />
    </>
  );
}
