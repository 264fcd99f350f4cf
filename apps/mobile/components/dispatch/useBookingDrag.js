import { SCHEDULED_STATUSES, SLOT_MS } from '@ramplight/domain';
import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../hooks/useServices';
import { getOffsetX, ROW_HEIGHT } from '../timeline/timeScale';

const LONG_PRESS_MS = 350;
const NO_OFFSET = { slotCount: 0, rowCount: 0 };

/** Returns, for each row and booking, its [left, right] offsets, or null when it cannot be dragged. */
function listDraggableSpans(rows, scale) {
  const getSpan = ({ status, startAt, endAt }) =>
    SCHEDULED_STATUSES.includes(status) ? [getOffsetX(scale, startAt), getOffsetX(scale, endAt)] : null;
  return rows.map(({ bookings }) => bookings.map(getSpan));
}

function findSpanAt(spans, { x, y }) {
  'worklet';
  const rowIndex = Math.floor(y / ROW_HEIGHT);
  const bookingIndex = (spans[rowIndex] ?? []).findIndex((span) => span !== null && span[0] <= x && x < span[1]);
  return bookingIndex >= 0 ? { rowIndex, bookingIndex } : null;
}

function buildDraft(rows, { booking, rowIndex }, { slotCount, rowCount }) {
  const resources = rowCount === 0 ? {} : rows[rowIndex + rowCount]?.resources;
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
 * { booking, rowIndex, draft, isDropped }, and a dropped one stays until `clearDrag`.
 */
export function useBookingDrag({ rows, scale, isEnabled }) {
  const { device } = useServices();
  const [state, setState] = useState(null);
  const offset = useSharedValue(NO_OFFSET);
  const startRowIndex = useSharedValue(0);
  const { slotWidth } = scale;

  const gesture = useMemo(() => {
    const lastRowIndex = rows.length - 1;

    const spans = listDraggableSpans(rows, scale);

    function handleStart({ rowIndex, bookingIndex }) {
      setState({ booking: rows[rowIndex].bookings[bookingIndex], rowIndex, offset: NO_OFFSET, isDropped: false });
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
        if (!findSpanAt(spans, allTouches[0])) {
          stateManager.fail();
        }
      })
      .onStart((event) => {
        const position = findSpanAt(spans, event);
        if (position) {
          offset.set({ slotCount: 0, rowCount: 0 });
          startRowIndex.set(position.rowIndex);
          scheduleOnRN(handleStart, position);
        }
      })
      .onUpdate(({ translationX, translationY }) => {
        const rowIndex = Math.min(
          Math.max(startRowIndex.get() + Math.round(translationY / ROW_HEIGHT), 0),
          lastRowIndex,
        );
        // Adding 0 turns the -0 of a short leftward drag into 0.
        const snappedOffset = {
          slotCount: Math.round(translationX / slotWidth) + 0,
          rowCount: rowIndex - startRowIndex.get(),
        };
        if (snappedOffset.slotCount !== offset.get().slotCount || snappedOffset.rowCount !== offset.get().rowCount) {
          offset.set(snappedOffset);
          scheduleOnRN(handleSnap, snappedOffset);
        }
      })
      .onEnd((event, isCompleted) => scheduleOnRN(handleEnd, isCompleted));
  }, [rows, scale, slotWidth, isEnabled, device, offset, startRowIndex]);

  const previewStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().slotCount * slotWidth }, { translateY: offset.get().rowCount * ROW_HEIGHT }],
  }));

  return {
    gesture,
    previewStyle,
    drag: state && { ...state, draft: buildDraft(rows, state, state.offset) },
    clearDrag: () => setState(null),
  };
}
