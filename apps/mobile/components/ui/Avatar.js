import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar, useTheme } from 'react-native-paper';
import { getInitials } from '../../lib/text/nameText';
import { FONTS } from '../../theme/typography';

export function Avatar({ fullName, size = 40 }) {
  const { colors } = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      size={size}
      label={getInitials(fullName)}
      color={colors.primary}
      maxFontSizeMultiplier={1}
      labelStyle={[styles.label, { fontSize: size * 0.36, lineHeight: size }]}
      style={{ backgroundColor: colors.primaryContainer }}
    />
  );
}

const styles = StyleSheet.create({
  label: FONTS.bold,
});
