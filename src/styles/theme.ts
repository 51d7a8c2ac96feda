import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, DARK_COLORS, LIGHT_COLORS, MAX_CONTENT_WIDTH } from './tokens';

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** `boxShadow` values. */
  shadows: { card: string; floating: string; inset: string };
};

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    shadows: {
      card: '0 4px 12px rgba(0, 0, 0, 0.05)',
      floating: '0 6px 18px rgba(0, 0, 0, 0.16)',
      inset: 'inset 2px 2px 5px rgba(0, 0, 0, 0.1)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    shadows: {
      card: '0 4px 12px rgba(0, 0, 0, 0.2)',
      floating: '0 6px 18px rgba(0, 0, 0, 0.55)',
      inset: 'inset 2px 2px 5px rgba(0, 0, 0, 0.35)',
    },
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  /** Two ends of a line. The second end drops to its own line when both do not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  contentColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
