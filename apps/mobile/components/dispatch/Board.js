import { findBookingViolation, formatTime, getDayInterval } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsOffline } from '../../hooks/useServices';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { buildBoardRows } from '../../lib/boardRows';
import { describeKnownConflict } from '../../lib/text/errorMessages';
import { NoAircraftState } from '../aircraft/NoAircraftState';
import { Timeline } from '../timeline/Timeline';
import { TimelineBlock } from '../timeline/TimelineBlock';
import { ROW_HEIGHT } from '../timeline/timeScale';
import { EmptyState, Inset } from '../ui';
import { BoardTrack } from './BoardTrack';
import { MoveSheet } from './MoveSheet';
import { useBookingDrag } from './useBookingDrag';

/** The day's timeline with its drag gesture. `boardDay` is the data of useBoardDay. */
export function Board({ date, boardDay, rowKind, slotWidth, focusAt, onZoom, onAction }) {
  const navigation = useNavigation();
  const { timeZone, fleet, instructors } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const isOffline = useIsOffline();
  const { bookings, recordLookup, busyIndex } = boardDay;
  const scale = useMemo(() => ({ day: getDayInterval(date, timeZone), slotWidth }), [date, timeZone, slotWidth]);

  const rows = useMemo(() => {
    const openResource = ({ aircraftId, instructorId }) =>
      aircraftId
        ? navigation.navigate('AircraftDetail', { aircraftId })
        : navigation.navigate('MemberDetail', { memberId: instructorId });
    return buildBoardRows(rowKind, bookings, { fleet, instructors, today, ...recordLookup }).map((row) => ({
      ...row,
      onPress: () => openResource(row.resources),
    }));
  }, [rowKind, bookings, fleet, instructors, today, recordLookup, navigation]);

  const { gesture, previewStyle, drag, clearDrag } = useBookingDrag({ rows, scale, isEnabled: !isOffline });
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
      />
    ),
    [scale, busyIndex, recordLookup, handleAction],
  );
  const moveError =
    drag && findBookingViolation(drag.draft, { busyIndex, recordLookup, storedBooking: drag.booking }, ruleContext);
  const moveErrorTitle =
    moveError && describeKnownConflict(moveError, recordLookup.profilesById.get(drag.booking.memberId).fullName).title;

  if (rows.length === 0) {
    return (
      <Inset>
        {rowKind === 'aircraft' ? (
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
    <Animated.View style={[styles.preview, { top: drag.rowIndex * ROW_HEIGHT }, previewStyle]}>
      <TimelineBlock
        scale={scale}
        interval={drag.booking}
        tone={moveErrorTitle ? 'solidError' : 'solidSuccess'}
        title={formatTime(drag.draft.startAt, timeZone)}
        detail={moveErrorTitle ? 'Not possible' : 'Free'}
      />
    </Animated.View>
  );
  return (
    <>
      <Timeline
        scale={scale}
        rows={rows}
        focusAt={focusAt}
        renderTrack={renderTrack}
        overlay={preview}
        gesture={gesture}
        onZoom={onZoom}
      />
      {drag?.isDropped && (
        <MoveSheet booking={drag.booking} draft={drag.draft} moveErrorTitle={moveErrorTitle} onClose={clearDrag} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, pointerEvents: 'none' },
});
