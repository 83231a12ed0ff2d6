import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';
import { FONT_FAMILIES } from './typography';

type AppTheme = MD3Theme & { colors: Colors };

/** Sets every Material color slot, so that none of Paper's defaults can show. */
function createTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): AppTheme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      primaryContainer: colors.surfaceVariant,
      onPrimaryContainer: colors.onSurface,
      secondaryContainer: colors.successContainer,
      onSecondaryContainer: colors.onSuccessContainer,
      tertiary: colors.onWarningContainer,
      onTertiary: colors.warningContainer,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.onWarningContainer,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: inverseColors.primary,
      scrim: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surfaceVariant,
        level5: colors.surfaceVariant,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function useColors(): Colors {
  return useAppTheme().colors;
}

/** Returns the style that lifts a surface off the map. */
export function useFloatingShadow(): { boxShadow: string } {
  return { boxShadow: `0px 2px 10px ${useColors().shadow}` };
}
