import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './palette';
import { FONTS } from './typography';

function buildTheme(baseTheme, colors) {
  return { ...baseTheme, colors: { ...baseTheme.colors, ...colors }, fonts: configureFonts({ config: FONTS.regular }) };
}

export const lightTheme = buildTheme(MD3LightTheme, LIGHT_COLORS);
export const darkTheme = buildTheme(MD3DarkTheme, DARK_COLORS);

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
