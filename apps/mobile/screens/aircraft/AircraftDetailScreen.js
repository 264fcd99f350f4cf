import {
  AIRCRAFT_CLASS_LABELS,
  canFly,
  formatDecimal,
  isAdmin,
  isStaff,
  SUGGESTION_DAY_COUNT,
} from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { AircraftActions } from '../../components/aircraft/AircraftActions';
import { AircraftHistorySection } from '../../components/aircraft/AircraftHistorySection';
import { AircraftNotices } from '../../components/aircraft/AircraftNotices';
import { InspectionSection } from '../../components/aircraft/InspectionSection';
import { KeySection } from '../../components/aircraft/KeySection';
import { SquawkRow } from '../../components/aircraft/SquawkRow';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BookingList } from '../../components/booking/BookingList';
import { BusyTimeList } from '../../components/booking/BusyTimeList';
import {
  Card,
  Hint,
  IconButton,
  IconTile,
  ListRow,
  PendingScreen,
  Row,
  Screen,
  Section,
  StatTile,
  StatusChip,
} from '../../components/ui';
import { useAircraftBookings } from '../../hooks/useAircraftBookings';
import { useCurrentBlocks } from '../../hooks/useCurrentBlocks';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getResolvedSquawksQuery } from '../../lib/api/aircraft';
import { getAircraftChip } from '../../lib/text/aircraftText';
import { joinParts } from '../../lib/text/commonText';

const NEXT_BOOKING_COUNT = 5;

export function AircraftDetailScreen({ route }) {
  return <AircraftDetail aircraftId={route.params.aircraftId} />;
}

export function AircraftDetail({ aircraftId }) {
  const navigation = useNavigation();
  const { member, aircraftById } = useSession();

  const today = useToday();
  const block = useCurrentBlocks().get(aircraftId);
  const subscription = useAircraftBookings(aircraftId);
  const resolvedSquawks = useSubscription({ squawks: getResolvedSquawksQuery(aircraftId) }).data?.squawks ?? [];
  const aircraft = aircraftById.get(aircraftId);

  // A link can name an aircraft that the stored fleet lacks until the live one arrives.
  if (!aircraft || !subscription.data) {
    return <PendingScreen title={aircraft?.registration ?? 'Aircraft'} source={subscription} shape="hero" />;
  }
  const bookings = subscription.data;
  const NextBookingList = isStaff(member) ? BookingList : BusyTimeList;

  return (
    <Screen
      title={aircraft.registration}
      subscription={subscription}
      actions={
        isAdmin(member) && (
          <IconButton
            icon="pencil-outline"
            label="Edit aircraft"
            onPress={() => navigation.navigate('EditAircraft', { aircraftId })}
          />
        )
      }
    >
      <Card isList>
        <ListRow
          leading={<IconTile icon="airplane" />}
          title={aircraft.type}
          detail={joinParts(
            AIRCRAFT_CLASS_LABELS[aircraft.aircraftClass],
            aircraft.hasTailwheel && 'Tailwheel',
            aircraft.rateCode,
            aircraft.requiresEndorsement && 'Needs an endorsement',
          )}
          status={<StatusChip {...getAircraftChip(aircraft, today, block)} />}
        />
      </Card>
      <AircraftNotices aircraft={aircraft} block={block} />
      <Row isEven>
        <StatTile label="Hobbs" value={formatDecimal(aircraft.hobbs)} />
        {canFly(aircraft) && <StatTile label="Tach" value={formatDecimal(aircraft.tach)} />}
      </Row>
      <AircraftActions aircraft={aircraft} hasBookings={bookings.length > 0} />
      <InspectionSection aircraft={aircraft} bookings={bookings} />
      <SquawkSection aircraftId={aircraftId} canReport />
      <Section title="Next bookings">
        {bookings.length > 0 ? (
          <NextBookingList bookings={bookings.slice(0, NEXT_BOOKING_COUNT)} />
        ) : (
          <Card>
            <Hint>Nothing is booked{isStaff(member) ? '' : ` in the next ${SUGGESTION_DAY_COUNT} days`}.</Hint>
          </Card>
        )}
      </Section>
      {isStaff(member) && <KeySection aircraft={aircraft} />}
      <AircraftHistorySection aircraftId={aircraftId} />
      {resolvedSquawks.length > 0 && (
        <Section title="Recently resolved">
          <Card isList>
            {resolvedSquawks.map((squawk) => (
              <SquawkRow key={squawk.id} squawk={squawk} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
