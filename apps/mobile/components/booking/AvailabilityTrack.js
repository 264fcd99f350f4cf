import { formatTimeRange, getInstant, hasOverlap } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { BookableTime } from '../timeline/BookableTime';
import { TimelineBlock } from '../timeline/TimelineBlock';
import { UnavailableBlock } from '../timeline/UnavailableBlock';

/** One row of the availability grid: one view for each busy or free interval, the offered time, and the booking being moved. */
export function AvailabilityTrack({
  row,
  scale,
  renderedInterval,
  search,
  busyIntervals,
  earliestStart,
  currentBooking,
  isOffered,
  canJoinStandby,
  onSelect,
  onStandby,
}) {
  const { organization, timeZone } = useSession();
  const { interval, durationMs, aircraftFilter } = search;

  /** Waits for the searched time if this block overlaps it, and otherwise for the block's own time on the shown day. */
  function handleTakenPress(takenInterval) {
    const openingAt = getInstant(search.date, organization.openingMinute, timeZone);
    const dayStartAt = takenInterval.endAt > openingAt ? openingAt : scale.day.startAt;
    const startAt = Math.max(
      takenInterval.startAt < scale.day.startAt ? dayStartAt : takenInterval.startAt,
      earliestStart,
    );
    const busyTime = { startAt, endAt: Math.min(takenInterval.endAt, startAt + durationMs) };
    onStandby({ ...row.resources, ...(hasOverlap(interval, takenInterval) ? interval : busyTime) });
  }

  function renderBusyInterval(busyInterval, index) {
    if (busyInterval.unavailability) {
      return <UnavailableBlock key={index} scale={scale} interval={busyInterval} />;
    }
    const pressProps = canJoinStandby(busyInterval) && {
      label: `${row.title} taken ${formatTimeRange(busyInterval, timeZone)}`,
      onPress: () => handleTakenPress(busyInterval),
    };
    const holdProps = busyInterval.isOverdue && {
      tone: 'neutral',
      isHatched: true,
      title: 'Not back yet',
      detail: 'Overdue',
    };
    return <TimelineBlock key={index} scale={scale} interval={busyInterval} {...holdProps} {...pressProps} />;
  }

  return (
    <>
      {currentBooking && (
        <TimelineBlock
          scale={scale}
          interval={currentBooking}
          tone="tentative"
          title="Booked now"
          detail={formatTimeRange(currentBooking, timeZone)}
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
      {isOffered && (
        <TimelineBlock
          scale={scale}
          interval={interval}
          tone="solid"
          title={formatTimeRange(interval, timeZone)}
          detail="Tap to confirm"
          label={`Book ${row.title}, ${formatTimeRange(interval, timeZone)}`}
          onPress={() => onSelect({ ...row.resources, ...interval, aircraftType: aircraftFilter.type })}
        />
      )}
    </>
  );
}
