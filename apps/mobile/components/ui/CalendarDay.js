import { formatDate } from '@ramplight/domain';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, MIN_TOUCH_SIZE, RADIUS, TONES } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `dayComponent` of react-native-calendars. */
export function CalendarDay({ date, state, marking, onPress }) {
  const { colors } = useTheme();
  const isDisabled = state === 'disabled';
  const tone = (marking?.selected && 'solid') || (marking?.isToday && 'primary');
  const plainColor = isDisabled ? 'busySlot' : 'onSurface';

  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'EEEE, MMMM d, yyyy')}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.day, tone && getToneStyle(colors, tone)]}
    >
      <Text variant="figures" color={tone ? TONES[tone].foreground : plainColor} maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    width: '100%',
    maxWidth: 48,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
