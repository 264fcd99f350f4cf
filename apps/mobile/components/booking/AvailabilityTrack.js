import { formatTimeRange, getEarliestStart, getInstant, hasOverlap } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { BookableTime } from '../timeline/BookableTime';
import { BriefingBlock, OffHours } from '../timeline/InstructorTimes';
import { TimelineBlock } from '../timeline/TimelineBlock';
import { UnavailableBlock } from '../timeline/UnavailableBlock';

/**
 * One row of the availability grid: one view for each busy or free interval, the offered time, and the booking being
 * moved. `pilotBookings` is { title, ids, canOpen }, for the blocks that are the pilot's own. `standbyRequests` are the
 * member's for this row.
 */
export function AvailabilityTrack({
  row,
  scale,
  renderedInterval,
  search,
  busyIntervals,
  pilotBookings,
  currentBooking,
  standbyRequests,
  onSelect,
  onStandby,
}) {
  const navigation = useNavigation();
  const { organization, timeZone } = useSession();
  const earliestStart = getEarliestStart(useRuleContext());
  const { interval, durationMs, aircraftFilter } = search;

  const findStandbyRequest = (takenInterval) => standbyRequests.find((request) => hasOverlap(request, takenInterval));

  /** Waits for the searched time if this block overlaps it, and otherwise for the block's own time on the shown day. */
  function handleTakenPress(takenInterval) {
    const openingAt = getInstant(search.date, organization.openingMinute, timeZone);
    const dayStartAt = takenInterval.endAt > openingAt ? openingAt : scale.day.startAt;
    const startAt = Math.max(
      takenInterval.startAt < scale.day.startAt ? dayStartAt : takenInterval.startAt,
      earliestStart,
    );
    const busyTime = { startAt, endAt: Math.min(takenInterval.endAt, startAt + durationMs) };
    onStandby(
      { ...row.resources, ...(hasOverlap(interval, takenInterval) ? interval : busyTime) },
      findStandbyRequest(takenInterval),
    );
  }

  function getBlockProps(busyInterval) {
    const { bookingId, isOverdue, endAt } = busyInterval;
    const timeRange = formatTimeRange(busyInterval, timeZone);
    if (pilotBookings.ids.includes(bookingId)) {
      return {
        tone: 'solid',
        titles: [pilotBookings.title],
        label: `${pilotBookings.title}, ${row.title}, ${timeRange}`,
        onPress: pilotBookings.canOpen ? () => navigation.push('BookingDetail', { bookingId }) : undefined,
      };
    }
    const hasStandbyRequest = Boolean(findStandbyRequest(busyInterval));
    return {
      ...(hasStandbyRequest && { tone: 'warning', titles: ['On standby', 'Standby', 'Wait'] }),
      ...(isOverdue && { tone: 'neutral', isHatched: true, titles: ['Not back yet', 'Not back', 'Late'] }),
      label: isOverdue
        ? `${row.title} is not back yet`
        : `${row.title} taken ${timeRange}${hasStandbyRequest ? ', on standby' : ''}`,
      onPress: onStandby && endAt > earliestStart ? () => handleTakenPress(busyInterval) : undefined,
    };
  }

  function renderBusyInterval(busyInterval, index) {
    if (busyInterval.isBriefing) {
      return <BriefingBlock key={index} scale={scale} interval={busyInterval} rowTitle={row.title} />;
    }
    return busyInterval.unavailability ? (
      <UnavailableBlock key={index} scale={scale} interval={busyInterval} />
    ) : (
      <TimelineBlock key={index} scale={scale} interval={busyInterval} {...getBlockProps(busyInterval)} />
    );
  }

  return (
    <>
      <OffHours scale={scale} instructor={row.instructor} />
      {currentBooking && (
        <TimelineBlock
          scale={scale}
          interval={currentBooking}
          tone="tentative"
          isBackdrop
          titles={['Booked now', 'Booked']}
          label={`Booked now: ${row.title}, ${formatTimeRange(currentBooking, timeZone)}`}
          details={[formatTimeRange(currentBooking, timeZone)]}
        />
      )}
      <BookableTime
        scale={scale}
        renderedInterval={renderedInterval}
        busyIntervals={row.resources ? busyIntervals : [scale.day]}
        earliestStart={earliestStart}
        durationMs={durationMs}
        rowTitle={row.title}
        onSelect={(tappedInterval) => onSelect({ ...row.resources, ...tappedInterval })}
      />
      {busyIntervals.filter((busyInterval) => hasOverlap(busyInterval, renderedInterval)).map(renderBusyInterval)}
      {row.offer && hasOverlap(interval, scale.day) && (
        <TimelineBlock
          scale={scale}
          interval={interval}
          tone={row.isDualOnly ? 'quietOffer' : 'offer'}
          isCentered
          titles={['Book', '+']}
          label={`Book ${row.title}, ${formatTimeRange(interval, timeZone)}`}
          onPress={() => onSelect({ ...row.resources, aircraftType: aircraftFilter.type })}
        />
      )}
    </>
  );
}
