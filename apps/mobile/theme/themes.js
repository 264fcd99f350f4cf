import { configureFonts, DefaultTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './palette';
import { FONTS } from './typography';

// Paper's Babel plugin cannot import MD3DarkTheme alone. Each palette has every colour that the app's Paper components read.
function buildTheme(colors, { isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, ...colors },
    fonts: configureFonts({ config: FONTS.regular }),
  };
}

export const lightTheme = buildTheme(LIGHT_COLORS, { isDark: false });
export const darkTheme = buildTheme(DARK_COLORS, { isDark: true });

export function buildNavigationTheme({ dark, colors }) {
  return {
    dark,
    fonts: FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
