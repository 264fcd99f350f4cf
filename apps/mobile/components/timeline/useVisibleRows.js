import { clamp, range } from 'es-toolkit';
import { useState } from 'react';
import { LABEL_WIDTH, ROW_HEIGHT } from './timeScale';

const OVERSCAN_ROW_COUNT = 3;
const INITIAL_ROW_COUNT = 6;

/** Windows rows of a fixed height. Labels and tracks scroll apart horizontally, so one list component cannot hold both. */
export function useVisibleRows(rows, { hasOverscan }) {
  const [firstIndex, setFirstIndex] = useState(0);
  const [viewport, setViewport] = useState({ width: 0, height: INITIAL_ROW_COUNT * ROW_HEIGHT });
  const rowCount = Math.ceil(viewport.height / ROW_HEIGHT);
  const topIndex = clamp(firstIndex, 0, Math.max(0, rows.length - rowCount));
  const overscanCount = hasOverscan ? OVERSCAN_ROW_COUNT : 0;
  const indexes = range(
    Math.max(0, topIndex - overscanCount),
    Math.min(rows.length, topIndex + rowCount + 1 + overscanCount),
  );

  return {
    visibleRows: indexes.map((index) => ({ row: rows[index], top: index * ROW_HEIGHT })),
    viewportWidth: Math.max(0, viewport.width - LABEL_WIDTH),
    verticalScrollProps: {
      onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout),
      onScroll: ({ nativeEvent }) => setFirstIndex(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT)),
    },
  };
}
