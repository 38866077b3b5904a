import { StyleSheet } from 'react-native';

import type { ColorScheme } from './colors';
import { type Theme, useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet for the current theme. `buildStyles` runs once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (cache[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
