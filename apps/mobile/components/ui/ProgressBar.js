import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TONES } from '../../theme/tokens';

/** Illustrates a figure that the text beside it states, so screen readers skip it. */
export function ProgressBar({ fraction, tone }) {
  const { colors } = useTheme();
  const color = tone === 'warning' ? colors.warningIndicator : colors[TONES[tone].foreground];
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full },
});
