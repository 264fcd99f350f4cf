import { SLOT_MS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, ScrollView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { CurrentTimeLine } from './CurrentTimeLine';
import { GridLines } from './GridLines';
import { GroupHeader } from './GroupHeader';
import { NightShading } from './NightShading';
import { TimelineLabel } from './TimelineLabel';
import { TimelineRuler } from './TimelineRuler';
import { TimelineTrack } from './TimelineTrack';
import { getOffsetX, LABEL_WIDTH } from './timeScale';
import { usePinchZoom } from './usePinchZoom';
import { ScrollOffsetContext, useTimelineScroll } from './useTimelineScroll';
import { useVisibleRows } from './useVisibleRows';

const AnimatedScrollView = Animated.createAnimatedComponent(ScrollView);

/**
 * One day as rows of time, with pinned row labels and a pinned ruler. `timeScale` is from useTimeScale and `layout` from
 * layOutGroups. A row is { id, title, label, titleColor }, and `renderTrack(row, renderedInterval)` draws its blocks
 * that overlap that interval. A zoomed view opens at `focusAt`. `overlay` is drawn above all rows, and `gesture`
 * receives touches in the same coordinates. `onLabelPress` gets the id of a row.
 */
export function Timeline({
  timeScale: { scale, zoomTo, onLayout },
  layout,
  focusAt,
  renderTrack,
  overlay,
  gesture,
  onLabelPress,
}) {
  const { colors } = useTheme();
  const { day, range, slotWidth, fitWidth, isFit } = scale;
  const contentWidth = getOffsetX(scale, day.endAt);
  const viewportWidth = ((range.endAt - range.startAt) / SLOT_MS) * fitWidth;
  const focusSlotIndex = Math.max(0, ((isFit ? range.startAt : focusAt) - day.startAt) / SLOT_MS);
  // A new day first draws only what is in view. The rest follows in a deferred render, which a touch can interrupt.
  const isDayChanging = useDeferredValue(day.startAt) !== day.startAt;
  const { visibleRows, visibleHeaders, verticalScrollProps } = useVisibleRows(layout);
  const { scrollX, firstSlotIndex, scrollViewProps } = useTimelineScroll({
    focusSlotIndex,
    slotWidth,
    viewportWidth,
    isFit,
  });
  const verticalRef = useRef(null);
  const { pinchGesture, zoomStyle } = usePinchZoom({
    slotWidth,
    fitWidth,
    contentWidth,
    viewportWidth,
    scrollX,
    horizontalRef: scrollViewProps.ref,
    verticalRef,
    onZoom: zoomTo,
  });
  const combinedGesture = useMemo(
    () => (gesture ? Gesture.Race(pinchGesture, gesture) : pinchGesture),
    [pinchGesture, gesture],
  );
  const { height } = layout;
  const viewStartAt = day.startAt + firstSlotIndex * SLOT_MS;
  const renderedInterval =
    isDayChanging && !isFit
      ? { startAt: viewStartAt, endAt: viewStartAt + (viewportWidth / slotWidth) * SLOT_MS }
      : day;

  return (
    <View style={styles.timeline} onLayout={onLayout}>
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
            <TimelineLabel
              key={row.id}
              top={top}
              onPress={onLabelPress}
              {...pick(row, ['id', 'title', 'label', 'titleColor'])}
            />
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
                <CurrentTimeLine scale={scale} />
                <ScrollOffsetContext value={scrollX}>
                  {visibleRows.map(({ row, top, isInView }) => (
                    <TimelineTrack
                      isInView={isInView}
                      key={row.id}
                      row={row}
                      top={top}
                      renderedInterval={renderedInterval}
                      renderTrack={renderTrack}
                    />
                  ))}
                  {overlay}
                </ScrollOffsetContext>
              </Animated.View>
            </View>
          </GestureDetector>
        </AnimatedScrollView>
        {visibleHeaders.map((header) => (
          <GroupHeader key={header.top} {...header} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexShrink: 1 },
  rows: { flexGrow: 0 },
  columns: { flexDirection: 'row' },
});
