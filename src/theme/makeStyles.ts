import memoize from 'lodash-es/memoize';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { useAppTheme } from './theme';

/** Returns a hook that yields the style sheet for the current theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyleSheet = memoize((palette: Palette) => StyleSheet.create(buildStyles(palette)));
  return function useStyles() {
    return getStyleSheet(useAppTheme().dark ? DARK_PALETTE : LIGHT_PALETTE);
  };
}
