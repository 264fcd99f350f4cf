import { formatDateTime, formatInterval, getBookedHours, HOUR_MS } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useNextFreeTimes } from '../../hooks/useNextFreeTimes';
import { useRecentFlights } from '../../hooks/useRecentFlights';
import { useIsOffline } from '../../hooks/useServices';
import { useSession, useToday } from '../../hooks/useSession';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { formatLength } from '../../lib/text/timeText';
import { Card, Icon, IconTile, ListRow, Section } from '../ui';

/** The next time at which the aircraft, instructor and length of `lastFlight` are all possible. */
function BookAgainOffer({ lastFlight }) {
  const navigation = useNavigation();
  const { organization, member, timeZone, instructors, aircraftById } = useSession();
  const today = useToday();
  const instructor = instructors.find(({ id }) => id === lastFlight.instructorId);
  const durationMs = Math.min(getBookedHours(lastFlight), organization.maxBookingHours) * HOUR_MS;

  const aircraftList = useBookableAircraft({ aircraftId: lastFlight.aircraftId });
  const draft = useNextFreeTimes({
    pilotId: member.id,
    firstDate: today,
    isOneQuery: true,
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
  const lastFlight = useRecentFlights(member.id).data?.[0];
  return lastFlight?.aircraftId && !isOffline ? <BookAgainOffer lastFlight={lastFlight} /> : null;
}
