import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ROW_HEIGHT } from './timeScale';

/** A track that is out of view follows a change in a deferred render. */
export const TimelineTrack = memo(function TimelineTrack({ row, top, isInView, renderedInterval, renderTrack }) {
  const blocks = useMemo(() => renderTrack(row, renderedInterval), [renderTrack, row, renderedInterval]);
  const deferredBlocks = useDeferredValue(blocks, null);
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { top, borderColor: colors.outlineVariant }]}>
      {isInView ? blocks : deferredBlocks}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, borderBottomWidth: 1 },
});
