import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: darkColors };

// One listener holds the scheme for all components, so they cannot disagree while a change is being delivered.
let isDark = Appearance.getColorScheme() === 'dark';
const themeListeners = new Set<() => void>();

Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  themeListeners.forEach((listener) => listener());
});

function subscribeToTheme(listener: () => void): () => void {
  themeListeners.add(listener);
  return () => themeListeners.delete(listener);
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToTheme, () => (isDark ? DARK_THEME : LIGHT_THEME));
}

/** Builds a style sheet once per color scheme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
