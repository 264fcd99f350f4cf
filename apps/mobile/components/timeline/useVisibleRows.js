import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ROW_HEIGHT } from './timeScale';

const OVERSCAN_HEIGHT = 3 * ROW_HEIGHT;

/** Windows the result of layOutGroups. Labels and tracks scroll apart horizontally, so one list component cannot hold both. */
export function useVisibleRows(layout) {
  const windowHeight = useWindowDimensions().height;
  const [scrollTop, setScrollTop] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(null);
  const height = viewportHeight ?? windowHeight;

  const firstTop = clamp(scrollTop, 0, Math.max(0, layout.height - height));
  const isWithin = ({ top }, margin) =>
    top > firstTop - ROW_HEIGHT - margin && top < firstTop + height + ROW_HEIGHT + margin;
  const isRendered = (entry) => isWithin(entry, OVERSCAN_HEIGHT);

  return {
    visibleRows: layout.rows.filter(isRendered).map((entry) => ({ ...entry, isInView: isWithin(entry, 0) })),
    visibleHeaders: layout.headers.filter(isRendered),
    verticalScrollProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => setScrollTop(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT) * ROW_HEIGHT),
    },
  };
}
