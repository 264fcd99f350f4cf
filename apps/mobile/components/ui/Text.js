import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../theme/typography';

// Text that is already large grows less, so that a word still fits on a narrow phone.
const MAX_FONT_SCALES = { brand: 1.2, title: 1.3, subtitle: 1.5 };

/** Keeps a line from breaking between a number and its AM, PM or h. */
function bindUnits(child) {
  return typeof child === 'string' ? child.replace(/(\d) ([AP]M|h)\b/g, '$1\u00A0$2') : child;
}

/** `variant` is a key of TEXT_VARIANTS, and `color` is the name of a theme colour. */
export function Text({ variant = 'body', color = 'onSurface', isCentered = false, style, children, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
      {...textProps}
    >
      {Array.isArray(children) ? Children.map(children, bindUnits) : bindUnits(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  centered: { textAlign: 'center' },
});
