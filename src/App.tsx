import './i18n/pluralRulesPolyfill';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppearanceProvider } from './components/AppearanceProvider';
import { ToastHost } from './components/ui/ToastHost';
import { FONT_FILES } from './constants/fonts';
import { StoresContext } from './hooks/useStores';
import { isRightToLeft } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGuard } from './screens/lock/AppLockGuard';
import { CrashScreen } from './screens/recovery/CrashScreen';
import { MigrationGuard } from './screens/recovery/MigrationGuard';
import type { AppServices } from './services/services';
import type { Stores } from './stores/createStores';
import { startBackgroundWork } from './stores/startBackgroundWork';

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <MigrationGuard services={services}>
            {(stores) => <RunningApp stores={stores} />}
          </MigrationGuard>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ stores }: { stores: Stores }): ReactElement {
  const language = useStore(stores.settings, (settings) => settings.language);
  const appearance = useStore(stores.settings, (settings) => settings.appearance);

  useEffect(() => startBackgroundWork(stores), [stores]);
  useEffect(() => {
    void stores.services.layoutDirection.apply(isRightToLeft(language));
  }, [stores, language]);

  return (
    <StoresContext value={stores}>
      <AppearanceProvider i18n={stores.i18n} language={language} appearance={appearance}>
        <AppLockGuard>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
            <ToastHost />
          </ErrorBoundary>
        </AppLockGuard>
      </AppearanceProvider>
    </StoresContext>
  );
}
