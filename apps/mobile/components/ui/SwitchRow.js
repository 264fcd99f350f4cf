import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../theme/tokens';
import { ListRow } from './ListRow';
import { useDisabledReason } from './useDisabledReason';

const THUMB_TRAVEL = 20;

/** A row that is one switch: the whole row is its touch target and its label. */
export function SwitchRow({ label, detail, value, onChange, ...disabledOptions }) {
  const { colors } = useTheme();
  const disabledReason = useDisabledReason(disabledOptions);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  const track = (
    <View
      style={[
        styles.track,
        disabledReason && styles.disabled,
        { backgroundColor: value ? colors.primary : colors.outline },
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={Boolean(disabledReason)}
      title={label}
      detail={disabledReason ?? detail}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
