import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME } from './themes';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of getStyles(colors), created once per theme. */
export function createStylesHook(getStyles) {
  const stylesByTheme = new Map();

  function getThemeStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme.colors)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getThemeStyles(useTheme());
  };
}
