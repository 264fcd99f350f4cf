import { formatTime, getFlightDate } from '@ramplight/domain';
import { minBy } from 'es-toolkit';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getFreeBusyQueries } from '../../lib/api/availability';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { formatRelativeDate } from '../../lib/text/timeText';
import { BookingHero } from './BookingHero';

/** The hero of a flight that is out: when it is due back, and when its aircraft is needed next on that day. */
export function DueBackHero({ booking, footnote, onPress }) {
  const { timeZone, aircraftById } = useSession();
  const today = useToday();
  const dueDate = getFlightDate(booking, timeZone);
  const freeBusyDay = useSubscription(getFreeBusyQueries([dueDate])).data?.[dueDate];
  const laterBookings = Object.values(freeBusyDay?.bookings ?? {}).filter(
    ({ aircraftId, startAt }) => aircraftId && aircraftId === booking.aircraftId && startAt >= booking.endAt,
  );
  const nextBooking = minBy(laterBookings, ({ startAt }) => startAt);

  return (
    <BookingHero
      booking={booking}
      caption={joinParts(
        booking.aircraftId ? 'Due back' : 'Ends',
        dueDate !== today && formatRelativeDate(dueDate, today),
      )}
      title={formatTime(booking.endAt, timeZone)}
      subtitle={
        booking.destination && joinParts(formatAircraftName(booking, aircraftById), `to ${booking.destination}`)
      }
      footnote={
        joinParts(footnote, nextBooking && `Next booking at ${formatTime(nextBooking.startAt, timeZone)}`) || null
      }
      onPress={onPress}
    />
  );
}
