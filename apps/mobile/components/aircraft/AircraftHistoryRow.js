import { formatDecimal, getHobbsTime, getLocalDate, isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { describeAircraftEvent } from '../../lib/text/aircraftText';
import { formatHours, joinParts } from '../../lib/text/commonText';
import { formatShortDate } from '../../lib/text/timeText';
import { Icon, ListRow } from '../ui';

function FlightRow({ flight }) {
  const navigation = useNavigation();
  const today = useToday();
  const pilotName = useMemberName(flight.memberId);
  const canOpen = isStaff(useSession().member);
  return (
    <ListRow
      leading={<Icon name="airplane-landing" color="success" />}
      title={joinParts(canOpen ? pilotName : 'Flight', formatHours(getHobbsTime(flight)))}
      detail={joinParts(
        formatShortDate(flight.localDates[0], today),
        `Hobbs ${formatDecimal(flight.hobbsOut)} to ${formatDecimal(flight.hobbsIn)}`,
        !canOpen && flight.tachIn !== null && `tach ${formatDecimal(flight.tachIn)}`,
      )}
      trailing={canOpen && <Icon name="chevron-right" />}
      onPress={canOpen ? () => navigation.navigate('BookingDetail', { bookingId: flight.id }) : undefined}
    />
  );
}

function EventRow({ event }) {
  const { timeZone } = useSession();
  const today = useToday();
  const actorName = useMemberName(event.actorId);
  const { icon, title, detail } = describeAircraftEvent(event, today);
  return (
    <ListRow
      leading={<Icon name={icon} color="primary" />}
      title={title}
      detail={joinParts(formatShortDate(getLocalDate(event.at, timeZone), today), detail, actorName)}
    />
  );
}

/** An entry of mergeAircraftHistory. */
export function AircraftHistoryRow({ entry: { flight, event } }) {
  return flight ? <FlightRow flight={flight} /> : <EventRow event={event} />;
}
