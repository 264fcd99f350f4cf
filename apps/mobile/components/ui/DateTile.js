import { formatDate } from '@ramplight/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getToneStyle, RADIUS, TONES } from '../../theme/tokens';
import { Text } from './Text';

/** A weekday above its day number. Without `tone` it has no background. */
export function DateTile({ date, tone }) {
  const { colors } = useTheme();
  const foreground = tone && TONES[tone].foreground;
  return (
    <View style={[styles.tile, tone && getToneStyle(colors, tone)]}>
      <Text variant="overline" color={foreground ?? 'onSurfaceVariant'} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'EEE').toUpperCase()}
      </Text>
      <Text variant="heading" color={foreground ?? 'onSurface'} maxFontSizeMultiplier={1.2} style={styles.day}>
        {formatDate(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
  day: { lineHeight: 19 },
});
