import { useLayoutEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const MIN_SLOT_WIDTH = 14;
export const MAX_SLOT_WIDTH = 90;

/** Stretches the timeline about its centre on the UI thread during a pinch, then reports the new slot width once. */
export function usePinchZoom({ slotWidth, contentWidth, viewportWidth, scrollX, horizontalRef, verticalRef, onZoom }) {
  const pinchScale = useSharedValue(1);

  useLayoutEffect(() => pinchScale.set(1), [slotWidth, pinchScale]);

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('timeline-pinch')
        .enabled(Boolean(onZoom))
        .simultaneousWithExternalGesture(horizontalRef, verticalRef)
        .onUpdate(({ scale }) =>
          pinchScale.set(Math.min(Math.max(scale, MIN_SLOT_WIDTH / slotWidth), MAX_SLOT_WIDTH / slotWidth)),
        )
        .onEnd(() => scheduleOnRN(onZoom, slotWidth * pinchScale.get())),
    [onZoom, slotWidth, pinchScale, horizontalRef, verticalRef],
  );

  const zoomStyle = useAnimatedStyle(() => {
    const centerOffset = scrollX.get() + viewportWidth / 2 - contentWidth / 2;
    return { transform: [{ translateX: centerOffset * (1 - pinchScale.get()) }, { scaleX: pinchScale.get() }] };
  });

  return { pinchGesture, zoomStyle };
}
