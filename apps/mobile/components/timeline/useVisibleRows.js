import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ROW_HEIGHT } from './timeScale';

const OVERSCAN_HEIGHT = 3 * ROW_HEIGHT;

/** Windows the result of layOutGroups. Labels and tracks scroll apart horizontally, so one list component cannot hold both. */
export function useVisibleRows(layout, { hasOverscan }) {
  const windowHeight = useWindowDimensions().height;
  const [scrollTop, setScrollTop] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(null);
  const height = viewportHeight ?? windowHeight;
  const overscan = hasOverscan ? OVERSCAN_HEIGHT : 0;
  const firstTop = clamp(scrollTop, 0, Math.max(0, layout.height - height));
  const isVisible = ({ top }) =>
    top > firstTop - ROW_HEIGHT - overscan && top < firstTop + height + ROW_HEIGHT + overscan;

  return {
    visibleRows: layout.rows.filter(isVisible),
    visibleHeaders: layout.headers.filter(isVisible),
    verticalScrollProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => setScrollTop(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT) * ROW_HEIGHT),
    },
  };
}
