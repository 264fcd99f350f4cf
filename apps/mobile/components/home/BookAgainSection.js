import { formatDateTime, formatInterval, getBookedHours, HOUR_MS, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useNextFreeTimes } from '../../hooks/useNextFreeTimes';
import { useIsOffline } from '../../hooks/useServices';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getRecentFlightsQuery } from '../../lib/api/bookings';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatLength, joinParts } from '../../lib/text/commonText';
import { Card, Icon, IconTile, ListRow, Section } from '../ui';

/** The next time at which the aircraft, instructor and length of `lastFlight` are all possible. */
function BookAgainOffer({ lastFlight }) {
  const navigation = useNavigation();
  const { organization, member, timeZone, instructors, aircraftById } = useSession();
  const today = useToday();
  const instructor = instructors.find(({ id }) => id === lastFlight.instructorId);
  const durationMs = Math.min(getBookedHours(lastFlight), organization.maxBookingHours) * HOUR_MS;
  const availability = useAvailability({ firstDate: today, dayCount: SUGGESTION_DAY_COUNT, pilotId: member.id });
  const aircraftList = useBookableAircraft({ aircraftId: lastFlight.aircraftId });
  const draft = useNextFreeTimes({
    availability,
    firstDate: today,
    durationMs,
    aircraftList,
    instructors: compact([instructor]),
    maxCount: 1,
  })?.[0];

  if (!draft) {
    return null;
  }
  return (
    <Section title="Book again">
      <Card isList>
        <ListRow
          aria-label={`Book again: ${formatInterval(draft, timeZone)}`}
          leading={<IconTile icon="repeat" />}
          title={formatDateTime(draft.startAt, timeZone)}
          detail={joinParts(
            formatAircraftName(draft, aircraftById),
            instructor?.fullName ?? 'Solo',
            formatLength(durationMs),
          )}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('ConfirmBooking', { draft })}
        />
      </Card>
    </Section>
  );
}

/** Offers to repeat the member's last flight, once there is one. */
export function BookAgainSection() {
  const { member } = useSession();
  const isOffline = useIsOffline();
  // The offer listens to 14 days of free/busy data, which is wasted while Home is out of view.
  const isFocused = useIsFocused();
  const lastFlight = useSubscription({ flights: isFocused ? getRecentFlightsQuery(member.id) : null }).data
    ?.flights?.[0];
  return lastFlight?.aircraftId && !isOffline ? <BookAgainOffer lastFlight={lastFlight} /> : null;
}
