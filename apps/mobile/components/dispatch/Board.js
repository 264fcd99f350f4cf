import { findBookingViolation, formatTime } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsOffline } from '../../hooks/useServices';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { buildBoardGroups } from '../../lib/boardRows';
import { describeKnownConflict } from '../../lib/text/errorMessages';
import { formatClock } from '../../lib/text/timeText';
import { NoAircraftState } from '../aircraft/NoAircraftState';
import { Timeline } from '../timeline/Timeline';
import { TimelineBlock } from '../timeline/TimelineBlock';
import { layOutGroups, ROW_HEIGHT } from '../timeline/timeScale';
import { EmptyState, Inset } from '../ui';
import { BoardTrack } from './BoardTrack';
import { LoadedBooking } from './LoadedBooking';
import { MoveSheet } from './MoveSheet';
import { useBookingDrag } from './useBookingDrag';

/** The day's timeline with its drag gesture. `boardDay` is the data of useBoardDay. */
export const Board = memo(function Board({ boardDay, rowKind, timeScale, focusAt, onAction, onBook }) {
  const navigation = useNavigation();
  const { timeZone, fleet, aircraftById, instructors } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const isOffline = useIsOffline();
  const { bookings, recordLookup, busyIndex } = boardDay;
  const { scale } = timeScale;
  const layout = useMemo(
    () => layOutGroups(buildBoardGroups(rowKind, bookings, { fleet, instructors, today, ...recordLookup })),
    [rowKind, bookings, fleet, instructors, today, recordLookup],
  );
  const openRow = useCallback(
    (id) =>
      aircraftById.has(id)
        ? navigation.navigate('AircraftDetail', { aircraftId: id })
        : navigation.navigate('MemberDetail', { memberId: id }),
    [aircraftById, navigation],
  );

  const { gesture, previewStyle, drag, clearDrag } = useBookingDrag({
    rows: layout.rows,
    scale,
    isEnabled: !isOffline,
  });
  // Releasing a dragged block must not also count as a tap on it.
  const handleAction = drag ? noop : onAction;
  const renderTrack = useCallback(
    (row, renderedInterval) => (
      <BoardTrack
        row={row}
        scale={scale}
        renderedInterval={renderedInterval}
        busyIndex={busyIndex}
        recordLookup={recordLookup}
        onAction={handleAction}
        onBook={onBook}
      />
    ),
    [scale, busyIndex, recordLookup, handleAction, onBook],
  );
  const moveError =
    drag && findBookingViolation(drag.draft, { busyIndex, recordLookup, storedBooking: drag.booking }, ruleContext);
  const moveErrorTitle =
    moveError && describeKnownConflict(moveError, recordLookup.profilesById.get(drag.booking.memberId).fullName).title;

  if (layout.rows.length === 0) {
    return (
      <Inset>
        {rowKind !== 'instructors' ? (
          <NoAircraftState />
        ) : (
          <EmptyState
            icon="account-tie-hat-outline"
            title="No instructors yet"
            detail="An admin adds them under People."
          />
        )}
      </Inset>
    );
  }
  const preview = drag && (
    <Animated.View style={[styles.preview, { top: drag.top }, previewStyle]}>
      <TimelineBlock
        scale={scale}
        interval={drag.booking}
        tone={moveErrorTitle ? 'solidError' : 'solidSuccess'}
        titles={[formatTime(drag.draft.startAt, timeZone), formatClock(drag.draft.startAt, timeZone)]}
        details={moveErrorTitle ? ['Not possible', 'No'] : ['Free']}
      />
    </Animated.View>
  );
  return (
    <>
      <Timeline
        timeScale={timeScale}
        layout={layout}
        focusAt={focusAt}
        renderTrack={renderTrack}
        overlay={preview}
        gesture={gesture}
        onLabelPress={openRow}
      />
      {drag?.isDropped && (
        <LoadedBooking booking={drag.booking} onClose={clearDrag}>
          {(booking) => (
            <MoveSheet booking={booking} draft={drag.draft} moveErrorTitle={moveErrorTitle} onClose={clearDrag} />
          )}
        </LoadedBooking>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, right: 0, zIndex: 1, height: ROW_HEIGHT, pointerEvents: 'none' },
});
