import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** The 30-minute columns, drawn once behind all rows. */
export const GridLines = memo(function GridLines({ slotWidth, width }) {
  const { colors } = useTheme();
  return range(1, Math.round(width / slotWidth)).map((slotIndex) => (
    <View
      key={slotIndex}
      style={[styles.line, { left: slotIndex * slotWidth - 1, backgroundColor: colors.surfaceVariant }]}
    />
  ));
});

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
