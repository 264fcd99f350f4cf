import { use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ScrollOffsetContext } from './useTimelineScroll';

const RESERVED_TEXT_WIDTH = 56;

/** Keeps a block's text at the left edge of the viewport while there is room for it, and then hides it. */
export function StickyText({ left, width, children }) {
  const scrollX = use(ScrollOffsetContext);
  const style = useAnimatedStyle(() => ({
    opacity: scrollX.get() - left > width - RESERVED_TEXT_WIDTH ? 0 : 1,
    transform: [{ translateX: Math.min(Math.max(scrollX.get() - left, 0), width - RESERVED_TEXT_WIDTH) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
