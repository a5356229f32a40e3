import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Colors,
  darkChartColors,
  darkColors,
  lightChartColors,
  lightColors,
} from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  chartColors: string[];
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    chartColors: lightChartColors,
  },
  dark: { scheme: 'dark', colors: darkColors, chartColors: darkChartColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
