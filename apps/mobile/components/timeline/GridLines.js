import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const MIN_LINE_SPACING = 20;

/** The columns, drawn once behind all rows: 30 minutes wide where there is room, and otherwise an hour. */
export const GridLines = memo(function GridLines({ slotWidth, width }) {
  const { colors } = useTheme();
  const step = slotWidth < MIN_LINE_SPACING ? 2 : 1;
  return range(step, Math.round(width / slotWidth), step).map((slotIndex) => (
    <View
      key={slotIndex}
      style={[styles.line, { left: slotIndex * slotWidth - 0.5, backgroundColor: colors.surfaceVariant }]}
    />
  ));
});

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
