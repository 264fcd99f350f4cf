import { SLOT_MS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, ScrollView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { CurrentTimeLine } from './CurrentTimeLine';
import { GridLines } from './GridLines';
import { NightShading } from './NightShading';
import { TimelineLabel } from './TimelineLabel';
import { TimelineRuler } from './TimelineRuler';
import { TimelineTrack } from './TimelineTrack';
import { getOffsetX, LABEL_WIDTH, ROW_HEIGHT } from './timeScale';
import { usePinchZoom } from './usePinchZoom';
import { ScrollOffsetContext, useTimelineScroll } from './useTimelineScroll';
import { useVisibleRows } from './useVisibleRows';

const AnimatedScrollView = Animated.createAnimatedComponent(ScrollView);

/**
 * One day as rows of time, with pinned row labels and a pinned ruler. A row is { id, title, subtitle, onPress }, and
 * `renderTrack(row, renderedInterval)` draws its blocks that overlap that interval. The view opens at `focusAt`.
 * `overlay` is drawn above all rows, and `gesture` receives touches in the same coordinates.
 */
export function Timeline({ scale, rows, focusAt, renderTrack, overlay, gesture, onZoom }) {
  const { colors } = useTheme();
  const { day, slotWidth } = scale;
  const contentWidth = getOffsetX(scale, day.endAt);
  const focusSlotIndex = Math.max(0, (focusAt - day.startAt) / SLOT_MS);
  // A new day first draws only what is in view. The rest follows in a deferred render, which a touch can interrupt.
  const isDayChanging = useDeferredValue(day.startAt) !== day.startAt;
  const { visibleRows, viewportWidth, verticalScrollProps } = useVisibleRows(rows, { hasOverscan: !isDayChanging });
  const { scrollX, firstSlotIndex, scrollViewProps } = useTimelineScroll({ focusSlotIndex, slotWidth, viewportWidth });
  const verticalRef = useRef(null);
  const { pinchGesture, zoomStyle } = usePinchZoom({
    slotWidth,
    contentWidth,
    viewportWidth,
    scrollX,
    horizontalRef: scrollViewProps.ref,
    verticalRef,
    onZoom,
  });
  const combinedGesture = useMemo(
    () => (gesture ? Gesture.Race(pinchGesture, gesture) : pinchGesture),
    [pinchGesture, gesture],
  );
  const height = rows.length * ROW_HEIGHT;
  const viewStartAt = day.startAt + firstSlotIndex * SLOT_MS;
  const renderedInterval = isDayChanging
    ? { startAt: viewStartAt, endAt: viewStartAt + (viewportWidth / slotWidth) * SLOT_MS }
    : day;

  return (
    <View style={styles.timeline}>
      <TimelineRuler scale={scale} scrollX={scrollX} zoomStyle={zoomStyle} />
      <ScrollView
        ref={verticalRef}
        scrollEventThrottle={32}
        style={styles.rows}
        contentContainerStyle={[styles.columns, { backgroundColor: colors.surface }]}
        {...verticalScrollProps}
      >
        <View style={{ width: LABEL_WIDTH, height }}>
          {visibleRows.map(({ row, top }) => (
            <TimelineLabel key={row.id} top={top} {...pick(row, ['title', 'subtitle', 'subtitleColor', 'onPress'])} />
          ))}
        </View>
        <AnimatedScrollView
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          {...scrollViewProps}
        >
          <GestureDetector gesture={combinedGesture} touchAction="pan-x pan-y">
            <View collapsable={false} style={{ width: contentWidth, height }}>
              <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                <NightShading scale={scale} />
                <GridLines slotWidth={slotWidth} width={contentWidth} />
                <ScrollOffsetContext value={scrollX}>
                  {visibleRows.map(({ row, top }) => (
                    <TimelineTrack
                      key={row.id}
                      row={row}
                      top={top}
                      renderedInterval={renderedInterval}
                      renderTrack={renderTrack}
                    />
                  ))}
                  <CurrentTimeLine scale={scale} />
                  {overlay}
                </ScrollOffsetContext>
              </Animated.View>
            </View>
          </GestureDetector>
        </AnimatedScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexShrink: 1 },
  rows: { flexGrow: 0 },
  columns: { flexDirection: 'row' },
});
