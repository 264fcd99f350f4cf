import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  error: 'alert-circle',
  warning: 'alert-outline',
  success: 'check-circle',
  primary: 'information-outline',
  neutral: 'information-outline',
};

/** A tinted message. `children` go below its text. */
export function Notice({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  detail,
  onPress,
  style,
  children,
  ...containerProps
}) {
  const { colors } = useTheme();
  const { foreground } = TONES[tone];
  return (
    <Touchable
      onPress={onPress && (() => onPress())}
      style={[styles.notice, children && styles.topAligned, getToneStyle(colors, tone), style]}
      {...containerProps}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color={foreground}>
            {detail}
          </Text>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
