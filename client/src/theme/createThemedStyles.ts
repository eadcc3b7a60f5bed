import { StyleSheet } from 'react-native';

import { themes, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds the styles once for each theme and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(themes.light.colors)),
    dark: StyleSheet.create(buildStyles(themes.dark.colors)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useTheme().name];
  };
}
