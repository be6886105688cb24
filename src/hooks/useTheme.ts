import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { createTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(createTheme('dark', 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the styles once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
