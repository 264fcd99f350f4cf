import {
  canFly,
  CLOSURE_SCOPES,
  getEarliestStart,
  getHeldInterval,
  getLocalDate,
  hasOverlap,
  listBusyIntervals,
} from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { pick, sortBy } from 'es-toolkit';
import { useRuleContext } from '../../hooks/useSession';
import { getDefaultDuration } from '../../lib/bookingDrafts';
import { BookableTime } from '../timeline/BookableTime';
import { BriefingBlock, OffHours } from '../timeline/InstructorTimes';
import { TimelineBlock } from '../timeline/TimelineBlock';
import { UnavailableBlock } from '../timeline/UnavailableBlock';
import { BoardBlock } from './BoardBlock';

/** One row of the board: free time to book, blocks and closures, and the bookings on top. */
export function BoardTrack({ row, scale, renderedInterval, busyIndex, recordLookup, onAction, onBook }) {
  const navigation = useNavigation();
  const ruleContext = useRuleContext();
  const { aircraftId } = row.resources;
  const listUnavailableIntervals = (resourceId) =>
    listBusyIntervals(busyIndex, resourceId, scale.day).filter(({ unavailability }) => unavailability);
  const isOutOfService = Boolean(row.outOfServiceLabel) && scale.day.endAt > ruleContext.now;
  const isAffectedByClosures = !isOutOfService && canFly(recordLookup.aircraftById.get(aircraftId));
  const isCovered = (interval) => row.bookings.some((booking) => hasOverlap(booking, interval));
  const blocks = [
    ...listUnavailableIntervals(row.id),
    ...(isAffectedByClosures ? listUnavailableIntervals('all_flights') : []),
  ];
  const briefings = aircraftId
    ? []
    : listBusyIntervals(busyIndex, row.id, scale.day).filter(({ isBriefing }) => isBriefing);
  // Lessons can still be booked during these, so they lie under the free time.
  const soloClosures = isAffectedByClosures ? listUnavailableIntervals('solo_flights') : [];

  function handleUnavailabilityPress({ unavailability }) {
    if (CLOSURE_SCOPES.includes(unavailability.resourceId)) {
      navigation.navigate('WeatherClosure', { date: getLocalDate(scale.day.startAt, recordLookup.timeZone) });
    } else {
      navigation.navigate('Availability', pick(unavailability, ['memberId', 'aircraftId']));
    }
  }

  return (
    <>
      <OffHours scale={scale} instructor={recordLookup.instructorsById.get(row.id)} />
      {soloClosures.map((interval, index) => (
        <UnavailableBlock key={index} scale={scale} interval={interval} isBackdrop isCovered={isCovered(interval)} />
      ))}
      {isOutOfService ? (
        <TimelineBlock
          scale={scale}
          interval={scale.day}
          tone="neutral"
          isHatched
          titles={[row.outOfServiceLabel]}
          details={['Out of service']}
          label={`${row.title} is out of service`}
        />
      ) : (
        <BookableTime
          scale={scale}
          renderedInterval={renderedInterval}
          isPastShaded={false}
          busyIntervals={[
            ...blocks,
            ...briefings,
            ...row.bookings.map((booking) => getHeldInterval(booking, ruleContext)),
          ]}
          earliestStart={getEarliestStart(ruleContext)}
          durationMs={getDefaultDuration(ruleContext.organization)}
          rowTitle={row.title}
          onSelect={(interval) => onBook({ ...row.resources, ...interval })}
        />
      )}
      {briefings.map((interval) => (
        <BriefingBlock key={interval.startAt} scale={scale} interval={interval} rowTitle={row.title} />
      ))}
      {blocks.map((interval, index) => (
        <UnavailableBlock
          key={index}
          scale={scale}
          interval={interval}
          isCovered={isCovered(interval)}
          onPress={() => handleUnavailabilityPress(interval)}
        />
      ))}
      {sortBy(row.bookings, ['startAt'])
        .filter((booking) => hasOverlap(getHeldInterval(booking, ruleContext), renderedInterval))
        .map((booking, index, bookings) => (
          <BoardBlock
            key={index}
            booking={booking}
            nextStartAt={bookings[index + 1]?.startAt}
            rowTitle={row.title}
            showsAircraft={aircraftId === undefined}
            scale={scale}
            recordLookup={recordLookup}
            ruleContext={ruleContext}
            onAction={onAction}
          />
        ))}
    </>
  );
}
