import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

// Each weight is its own family. Android falls back to the system font when a loaded family is given a bold weight.
export const FONTS = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter_800ExtraBold', fontWeight: 'normal' },
};

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  brand: { ...FONTS.heavy, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { ...FONTS.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  subtitle: { ...FONTS.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  heading: { ...FONTS.bold, fontSize: 17, lineHeight: 22 },
  button: { ...FONTS.bold, fontSize: 16, lineHeight: 21 },
  input: { ...FONTS.medium, fontSize: 17 },
  reading: { ...FONTS.medium, ...TABULAR_FIGURES, fontSize: 17 },
  body: { ...FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { ...FONTS.medium, fontSize: 15, lineHeight: 20 },
  figures: { ...FONTS.medium, ...TABULAR_FIGURES, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  detail: { ...FONTS.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { ...FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { ...FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { ...FONTS.medium, fontSize: 12, lineHeight: 16 },
  footnote: { ...FONTS.regular, fontSize: 11, lineHeight: 14 },
  overline: { ...FONTS.medium, fontSize: 11, lineHeight: 14 },
};
