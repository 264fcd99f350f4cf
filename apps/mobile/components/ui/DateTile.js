import { countDaysBetween, formatDate } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useToday } from '../../hooks/useSession';
import { isSameMonth } from '../../lib/text/timeText';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Text } from './Text';

// Further from today, a month's name alone could mean either of two years.
const MAX_DAYS_WITHOUT_YEAR = 180;

/** A weekday above its day number, and below them the month unless it is the current one. Without `tone` it has no background. */
export function DateTile({ date, tone }) {
  const { colors } = useTheme();
  const today = useToday();
  const foreground = tone && TONES[tone].foreground;
  const captionProps = { variant: 'overline', color: foreground ?? 'onSurfaceVariant', maxFontSizeMultiplier: 1.2 };
  const isYearAmbiguous =
    date.slice(0, 4) !== today.slice(0, 4) && Math.abs(countDaysBetween(today, date)) > MAX_DAYS_WITHOUT_YEAR;
  return (
    <View style={[styles.tile, tone && getToneStyle(colors, tone)]}>
      <Text {...captionProps}>{formatDate(date, 'EEE').toUpperCase()}</Text>
      <Text variant="heading" color={foreground ?? 'onSurface'} maxFontSizeMultiplier={1.2} style={styles.day}>
        {formatDate(date, 'd')}
      </Text>
      {!isSameMonth(date, today) && <Text {...captionProps}>{formatDate(date, 'MMM')}</Text>}
      {isYearAmbiguous && <Text {...captionProps}>{formatDate(date, 'yyyy')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    minHeight: 44,
    paddingVertical: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  day: { lineHeight: 19 },
});
