import {StyleSheet, useColorScheme} from 'react-native';
import {darkTheme, lightTheme} from './theme';

export {fonts, getToneColor, radius, spacing} from './theme';

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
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
