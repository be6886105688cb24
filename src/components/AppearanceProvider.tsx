import type { Language } from '@duemap/contracts';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { i18n as I18n } from 'i18next';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { createTheme } from '@/constants/theme';
import type { Settings } from '@/domain/settings';
import { ThemeContext } from '@/hooks/useTheme';

interface AppearanceProviderProps {
  i18n: I18n;
  language: Language;
  appearance: Settings['appearance'];
  children: ReactNode;
}

/** Provides the theme and the translations. It needs no stores, so the recovery screen can use it. */
export function AppearanceProvider({
  i18n,
  language,
  appearance,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </I18nextProvider>
  );
}
