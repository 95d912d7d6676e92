import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { createTheme } from './theme';

export const ThemeContext = createContext<Theme>(createTheme(false, 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. Each theme's styles are built once. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
