import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_SLOT_WIDTH } from './timeScale';

/** Stretches the timeline about its centre on the UI thread during a pinch, then reports the new slot width once. */
export function usePinchZoom({
  slotWidth,
  fitWidth,
  contentWidth,
  viewportWidth,
  scrollX,
  horizontalRef,
  verticalRef,
  onZoom,
}) {
  const pinchScale = useSharedValue(1);

  const [pinchCount, setPinchCount] = useState(0);
  // The stretch is removed with the render that has the new width, or that has kept the old one.
  useLayoutEffect(() => pinchScale.set(1), [pinchCount, pinchScale]);
  const handlePinchEnd = useCallback(
    (width) => {
      onZoom(width);
      setPinchCount((count) => count + 1);
    },
    [onZoom],
  );

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('timeline-pinch')
        .simultaneousWithExternalGesture(horizontalRef, verticalRef)
        .onUpdate(({ scale }) =>
          pinchScale.set(Math.min(Math.max(scale, fitWidth / slotWidth), MAX_SLOT_WIDTH / slotWidth)),
        )
        .onEnd(() => scheduleOnRN(handlePinchEnd, slotWidth * pinchScale.get())),
    [handlePinchEnd, slotWidth, fitWidth, pinchScale, horizontalRef, verticalRef],
  );

  const zoomStyle = useAnimatedStyle(() => {
    const centerOffset = scrollX.get() + viewportWidth / 2 - contentWidth / 2;
    return { transform: [{ translateX: centerOffset * (1 - pinchScale.get()) }, { scaleX: pinchScale.get() }] };
  });

  return { pinchGesture, zoomStyle };
}
