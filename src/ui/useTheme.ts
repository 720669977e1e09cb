import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Direction, Script } from '../i18n/languages';
import type { Theme } from './theme';

export interface ActiveTheme extends Theme {
  direction: Direction;
  /** The script whose fonts are loaded. */
  script: Script;
}

export const ThemeContext = createContext<ActiveTheme | null>(null);

export function useTheme(): ActiveTheme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeContext provider.');
  return theme;
}

/** Returns a hook for the styles of `buildStyles`, which runs once for each theme. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: ActiveTheme) => T,
): () => T {
  const stylesByTheme = new WeakMap<ActiveTheme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
