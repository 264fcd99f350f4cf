import { SCHEDULED_STATUSES, SLOT_MS } from '@ramplight/domain';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../hooks/useServices';
import { getOffsetX, ROW_HEIGHT } from '../timeline/timeScale';

const LONG_PRESS_MS = 350;
const NO_OFFSET = { slotCount: 0, rowCount: 0, y: 0 };

// A finger this far beside a narrow block still takes it.
const TOUCH_MARGIN = 8;

/** Returns, for each row, its `top` and for each booking the [left, right] offsets, or null when it cannot be dragged. */
function listTracks(rows, scale) {
  const getSpan = ({ status, startAt, endAt }) =>
    SCHEDULED_STATUSES.includes(status) ? [getOffsetX(scale, startAt), getOffsetX(scale, endAt)] : null;
  return rows.map(({ row, top }) => ({ top, spans: row.bookings.map(getSpan) }));
}

function findSpanAt(tracks, { x, y }) {
  'worklet';
  const rowIndex = tracks.findIndex(({ top }) => top <= y && y < top + ROW_HEIGHT);
  const spans = tracks[rowIndex]?.spans ?? [];
  const findIndex = (margin) =>
    spans.findIndex((span) => span !== null && span[0] - margin <= x && x < span[1] + margin);
  const bookingIndex = findIndex(0) >= 0 ? findIndex(0) : findIndex(TOUCH_MARGIN);
  return bookingIndex >= 0 ? { rowIndex, bookingIndex } : null;
}

function findNearestRowIndex(tracks, top) {
  'worklet';
  const distances = tracks.map((track) => Math.abs(track.top - top));
  return distances.indexOf(Math.min(...distances));
}

function buildDraft(rows, { booking, rowIndex, offset: { slotCount, rowCount } }) {
  const resources = rowCount === 0 ? {} : rows[rowIndex + rowCount]?.row.resources;
  return {
    ...booking,
    ...resources,
    startAt: booking.startAt + slotCount * SLOT_MS,
    endAt: booking.endAt + slotCount * SLOT_MS,
  };
}

/**
 * Long-press and drag for the whole board with one gesture. The UI thread snaps the offset to slots and rows and moves
 * the preview through `previewStyle`; React receives only each new snapped offset. `drag` is
 * { booking, top, draft, isDropped }, and a dropped one stays until `clearDrag`.
 */
export function useBookingDrag({ rows, scale, isEnabled }) {
  const { device } = useServices();
  const [state, setState] = useState(null);
  const offset = useSharedValue(NO_OFFSET);
  const startRowIndex = useSharedValue(0);
  const { slotWidth } = scale;

  const gesture = useMemo(() => {
    const tracks = listTracks(rows, scale);

    function handleStart({ rowIndex, bookingIndex }) {
      const { row, top } = rows[rowIndex];
      setState({ booking: row.bookings[bookingIndex], rowIndex, top, offset: NO_OFFSET, isDropped: false });
      device.haptics.signalSelection();
    }
    const handleSnap = (snappedOffset) => setState((current) => current && { ...current, offset: snappedOffset });
    const handleEnd = (isCompleted) =>
      setState((current) =>
        current && isCompleted && !isEqual(current.offset, NO_OFFSET) ? { ...current, isDropped: true } : null,
      );

    return Gesture.Pan()
      .withTestId('board-drag')
      .enabled(isEnabled)
      .activateAfterLongPress(LONG_PRESS_MS)
      .maxPointers(1)
      .onTouchesDown(({ allTouches }, stateManager) => {
        // Elsewhere, a finger that rests must remain free to tap or scroll.
        if (!findSpanAt(tracks, allTouches[0])) {
          stateManager.fail();
        }
      })
      .onStart((event) => {
        const position = findSpanAt(tracks, event);
        if (position) {
          offset.set({ slotCount: 0, rowCount: 0, y: 0 });
          startRowIndex.set(position.rowIndex);
          scheduleOnRN(handleStart, position);
        }
      })
      .onUpdate(({ translationX, translationY }) => {
        const startTop = tracks[startRowIndex.get()].top;
        const rowIndex = findNearestRowIndex(tracks, startTop + translationY);
        // Adding 0 turns the -0 of a short leftward drag into 0.
        const snappedOffset = {
          slotCount: Math.round(translationX / slotWidth) + 0,
          rowCount: rowIndex - startRowIndex.get(),
          y: tracks[rowIndex].top - startTop,
        };
        if (snappedOffset.slotCount !== offset.get().slotCount || snappedOffset.rowCount !== offset.get().rowCount) {
          offset.set(snappedOffset);
          scheduleOnRN(handleSnap, snappedOffset);
        }
      })
      .onEnd((event, isCompleted) => scheduleOnRN(handleEnd, isCompleted));
  }, [rows, scale, slotWidth, isEnabled, device, offset, startRowIndex]);

  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().slotCount * slotWidth }, { translateY: offset.get().y }],
  }));

  return {
    gesture,
    previewStyle,
    drag: state && { ...state, draft: buildDraft(rows, state) },
    clearDrag: () => setState(null),
  };
}
