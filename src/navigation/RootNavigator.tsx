import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionPrompt } from '@/components/reminders/PermissionPrompt';
import { SheetHost } from '@/components/ui/SheetHost';
import type { FeatureRoutes, RootRoutes } from '@/constants/routes';
import { useSetting } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { FirstRunScreen } from '@/screens/firstRun/FirstRunScreen';
import { LINKING } from './linking';
import { FEATURE_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

// Object.entries loses the pairing of each name with its props, which FEATURE_SCREENS has checked.
const FEATURE_ENTRIES = Object.entries(FEATURE_SCREENS) as [keyof FeatureRoutes, ComponentType][];

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors, isRightToLeft } = useTheme();
  const isFirstRunComplete = useSetting('isFirstRunComplete');
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer<RootRoutes>
      theme={navigationTheme}
      linking={LINKING}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isFirstRunComplete ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {FEATURE_ENTRIES.map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </>
          ) : (
            <Stack.Screen name="FirstRun" component={FirstRunScreen} />
          )}
        </Stack.Navigator>
        <PermissionPrompt />
      </SheetHost>
    </NavigationContainer>
  );
}
