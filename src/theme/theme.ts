import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';
import { FONT_FAMILIES } from './tokens';

export type AppTheme = MD3Theme & { colors: Palette };

/** Maps the palette onto every Paper color role, so that no default color remains. */
function buildTheme(baseTheme: MD3Theme, palette: Palette): AppTheme {
  const { surface, surfaceVariant, primary, onPrimary, primaryContainer } = palette;
  return {
    ...baseTheme,
    roundness: 3,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...palette,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: palette.outline,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
