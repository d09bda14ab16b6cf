import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {lightTheme} from './theme';

export {getToneColor, radius, spacing} from './theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the style sheet for the current color scheme.
 *
 * @param {(theme: typeof lightTheme) => object} defineStyles
 */
export function createStyles(defineStyles) {
  const sheetsByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheetsByTheme.has(theme)) {
      sheetsByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    }
    return sheetsByTheme.get(theme);
  };
}
