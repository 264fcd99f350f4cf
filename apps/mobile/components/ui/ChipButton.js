import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, MIN_TOUCH_SIZE, RADIUS, TONES } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chip that performs an action. With `tone` it is tinted. */
export function ChipButton({ label, icon, tone, color = 'onSurface', onPress, style, ...touchableProps }) {
  const { colors } = useTheme();
  const foreground = tone ? TONES[tone].foreground : color;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[
        styles.chip,
        tone
          ? getToneStyle(colors, tone)
          : [styles.outlined, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }],
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  outlined: { borderWidth: 1 },
  label: { fontSize: 14 },
});
