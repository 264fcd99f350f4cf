import { use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ScrollOffsetContext } from './useTimelineScroll';

/** Keeps a block's text at the left edge of the viewport for up to `maxShift` points, and then hides it. */
export function StickyText({ left, maxShift, children }) {
  const scrollX = use(ScrollOffsetContext);
  const style = useAnimatedStyle(() => ({
    opacity: scrollX.get() - left > maxShift ? 0 : 1,
    transform: [{ translateX: Math.min(Math.max(scrollX.get() - left, 0), maxShift) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
