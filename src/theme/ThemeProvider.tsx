import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import type { Preferences } from '../domain/preferences/preferences';
import { COLORS, type Colors, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: Preferences['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[appearance === 'system' ? systemColorScheme : appearance]}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
