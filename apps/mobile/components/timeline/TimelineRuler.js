import { DAY_MINUTES, formatMinute, getLocalMinute, listDarkIntervals, listSlotStarts } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSession } from '../../hooks/useSession';
import { Icon, Text } from '../ui';
import { estimateTextWidth } from './blockText';
import { getOffsetX, LABEL_WIDTH } from './timeScale';

const MIN_LABEL_SPACING = 44;
// From this spacing, every label has room for AM or PM.
const FULL_LABEL_SPACING = 72;
const SUNSET_ICON_SIZE = 16;

/** Labels come from each slot's own instant, so a day with 46 or 50 slots skips or repeats an hour. */
function listMarks(scale, timeZone) {
  const stepHours = Math.ceil(MIN_LABEL_SPACING / (2 * scale.slotWidth));
  const firstMinute = getLocalMinute(scale.range.startAt, timeZone);
  const marks = listSlotStarts(scale.day)
    .map((instant) => ({ left: getOffsetX(scale, instant), minute: getLocalMinute(instant, timeZone) }))
    .filter(({ minute }) => (minute - firstMinute) % (stepHours * 60) === 0);
  return marks.map(({ left, minute }, index) => {
    const isFirstOfHalfDay = index === 0 || (minute >= DAY_MINUTES / 2 && marks[index - 1].minute < DAY_MINUTES / 2);
    const hasMeridiem =
      isFirstOfHalfDay || minute === firstMinute || 2 * stepHours * scale.slotWidth >= FULL_LABEL_SPACING;
    const [clock, meridiem] = formatMinute(minute).replace(':00', '').split(' ');
    return { left, text: hasMeridiem ? `${clock} ${meridiem}` : clock };
  });
}

export function TimelineRuler({ scale, scrollX, zoomStyle }) {
  const { colors } = useTheme();
  const { organization, timeZone } = useSession();
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const sunset = listDarkIntervals(scale.day, organization).find(({ startAt }) => startAt > scale.day.startAt);
  const iconLeft = sunset ? getOffsetX(scale, sunset.startAt) : Infinity;
  const isClearOfIcon = ({ left, text }) =>
    left + 3 + estimateTextWidth(text, 1) < iconLeft || left > iconLeft + SUNSET_ICON_SIZE;

  return (
    <View aria-hidden style={[styles.ruler, { borderColor: colors.outlineVariant, backgroundColor: colors.surface }]}>
      <View style={styles.viewport}>
        <Animated.View style={[{ width: getOffsetX(scale, scale.day.endAt) }, scrollStyle]}>
          <Animated.View style={zoomStyle}>
            {listMarks(scale, timeZone)
              .filter(isClearOfIcon)
              .map(({ left, text }) => (
                <Text
                  key={left}
                  variant="captionStrong"
                  color="onSurfaceVariant"
                  maxFontSizeMultiplier={1.1}
                  style={[styles.label, { left }]}
                >
                  {text}
                </Text>
              ))}
            {sunset && <Icon name="weather-sunset" size={SUNSET_ICON_SIZE} style={[styles.icon, { left: iconLeft }]} />}
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: 28, paddingLeft: LABEL_WIDTH, borderTopWidth: 1, borderBottomWidth: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  label: { position: 'absolute', top: 5, paddingLeft: 3 },
  icon: { position: 'absolute', top: 5 },
});
