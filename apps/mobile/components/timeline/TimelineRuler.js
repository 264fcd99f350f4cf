import { formatMinute, getLocalMinute, listSlotStarts } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSession } from '../../hooks/useSession';
import { Text } from '../ui';
import { getOffsetX, LABEL_WIDTH } from './timeScale';

const MIN_LABEL_SPACING = 52;

/** Labels come from each slot's own instant, so a day with 46 or 50 slots skips or repeats an hour. */
export function TimelineRuler({ scale, scrollX, zoomStyle }) {
  const { colors } = useTheme();
  const { timeZone } = useSession();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const stepMinutes = 60 * Math.ceil(MIN_LABEL_SPACING / (2 * scale.slotWidth));
  const marks = listSlotStarts(scale.day)
    .map((instant) => ({ left: getOffsetX(scale, instant), minute: getLocalMinute(instant, timeZone) }))
    .filter(({ minute }) => minute % stepMinutes === 0);

  return (
    <View aria-hidden style={[styles.ruler, { borderColor: colors.outlineVariant }]}>
      <View style={styles.viewport}>
        <Animated.View style={[{ width: getOffsetX(scale, scale.day.endAt) }, scrollStyle]}>
          <Animated.View style={zoomStyle}>
            {marks.map(({ left, minute }, index) => (
              <Text
                key={index}
                variant="captionStrong"
                color="onSurfaceVariant"
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { left }]}
              >
                {formatMinute(minute).replace(':00', '')}
              </Text>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 34, paddingLeft: LABEL_WIDTH, borderTopWidth: 1, borderBottomWidth: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  label: { position: 'absolute', top: 8, paddingLeft: 4 },
});
