import { use } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ScrollOffsetContext } from './useTimelineScroll';

const RESERVED_TEXT_WIDTH = 64;

/** Keeps a block's text at the left edge of the viewport while the block is partly scrolled out of it. */
export function StickyText({ left, width, children }) {
  const scrollX = use(ScrollOffsetContext);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(Math.max(scrollX.get() - left, 0), width - RESERVED_TEXT_WIDTH) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
