import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ROW_HEIGHT } from './timeScale';

export const TimelineTrack = memo(function TimelineTrack({ row, top, renderedInterval, renderTrack }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { top, borderColor: colors.outlineVariant }]}>
      {renderTrack(row, renderedInterval)}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, borderBottomWidth: 1 },
});
