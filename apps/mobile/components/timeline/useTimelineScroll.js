import { createContext, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Gives blocks the horizontal scroll offset, as a shared value. */
export const ScrollOffsetContext = createContext(null);

/**
 * Scrolls to `focusSlotIndex` when that changes, and keeps the centre in place during a zoom, unless `isFit`.
 * `firstSlotIndex` is where the view last came to rest.
 */
export function useTimelineScroll({ focusSlotIndex, slotWidth, viewportWidth, isFit }) {
  const scrollRef = useRef(null);
  const previousRef = useRef(null);
  const [restPosition, setRestPosition] = useState(null);
  const pendingOffsetRef = useRef(null);
  const scrollX = useSharedValue(focusSlotIndex * slotWidth);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { focusSlotIndex, slotWidth };
    if (previous?.focusSlotIndex === focusSlotIndex && previous.slotWidth === slotWidth) {
      return;
    }
    const isResized = previous?.slotWidth !== slotWidth;
    const isZoom = Boolean(previous) && isResized && !isFit;
    const offset = isZoom
      ? (scrollX.get() + viewportWidth / 2) * (slotWidth / previous.slotWidth) - viewportWidth / 2
      : focusSlotIndex * slotWidth;
    // The offset can lie beyond content that is not laid out yet, so it is applied again when the content has its width.
    pendingOffsetRef.current = isResized || pendingOffsetRef.current !== null ? offset : null;
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }, [focusSlotIndex, slotWidth, viewportWidth, isFit, scrollX]);

  // A screen under another one can be laid out with no width.
  function handleContentSizeChange(contentWidth) {
    if (contentWidth > 0 && pendingOffsetRef.current !== null) {
      scrollRef.current?.scrollTo({ x: pendingOffsetRef.current, animated: false });
      pendingOffsetRef.current = null;
    }
  }

  const handleScrollEnd = ({ nativeEvent }) =>
    setRestPosition({ focusSlotIndex, slotIndex: nativeEvent.contentOffset.x / slotWidth });

  return {
    scrollX,
    firstSlotIndex: restPosition?.focusSlotIndex === focusSlotIndex ? restPosition.slotIndex : focusSlotIndex,
    scrollViewProps: {
      ref: scrollRef,
      onScrollEndDrag: handleScrollEnd,
      onMomentumScrollEnd: handleScrollEnd,
      onScroll: handleScroll,
      onContentSizeChange: handleContentSizeChange,
    },
  };
}
