import { StyleSheet } from 'react-native';
import { Badge, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { FONTS } from '../../theme/typography';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  badgeCount = 0,
  isPlain = false,
  isDisabled = false,
  color = 'onSurfaceVariant',
  onPress,
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name={icon} size={isPlain ? 26 : 22} color={isDisabled ? 'busySlot' : color} />
      {badgeCount > 0 && (
        <Badge size={18} maxFontSizeMultiplier={1} style={styles.badge}>
          {badgeCount > 9 ? '9+' : badgeCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  badge: { ...FONTS.bold, position: 'absolute', top: -4, right: -4, fontSize: 11, lineHeight: 18 },
});
