import { AIRCRAFT_CLASS_LABELS, canFly, formatDecimal, isAdmin } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { AircraftHistorySection } from '../../components/aircraft/AircraftHistorySection';
import { AircraftNotices } from '../../components/aircraft/AircraftNotices';
import { InspectionSection } from '../../components/aircraft/InspectionSection';
import { ResetMeterSheet } from '../../components/aircraft/ResetMeterSheet';
import { SquawkRow } from '../../components/aircraft/SquawkRow';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BookingList } from '../../components/booking/BookingList';
import {
  ActionTile,
  Card,
  ConfirmSheet,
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
import { useCurrentBlocks } from '../../hooks/useCurrentBlocks';
import { useNow, useSession, useSessionStart, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubscription } from '../../hooks/useSubscription';
import { getResolvedSquawksQuery, returnToService } from '../../lib/api/aircraft';
import { getAircraftBookingsQuery } from '../../lib/api/bookings';
import { getAircraftChip } from '../../lib/text/aircraftText';
import { joinParts } from '../../lib/text/commonText';

const NEXT_BOOKING_COUNT = 5;

export function AircraftDetailScreen({ route }) {
  return <AircraftDetail aircraftId={route.params.aircraftId} />;
}

export function AircraftDetail({ aircraftId }) {
  const navigation = useNavigation();
  const { member, aircraftById } = useSession();
  const now = useNow();
  const today = useToday();
  const block = useCurrentBlocks().get(aircraftId);
  const { openSheet, isOpen, closeSheet } = useSheets();
  const subscription = useSubscription({
    bookings: getAircraftBookingsQuery(aircraftId, useSessionStart()),
    resolvedSquawks: getResolvedSquawksQuery(aircraftId),
  });
  const aircraft = aircraftById.get(aircraftId);

  if (!subscription.data) {
    return <PendingScreen title={aircraft.registration} source={subscription} shape="hero" />;
  }
  const { resolvedSquawks } = subscription.data;
  const bookings = subscription.data.bookings.filter(({ endAt }) => endAt > now);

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
      <Row>
        {aircraft.status === 'maintenance' && (
          <ActionTile
            requiresConnection
            icon="airplane-check"
            label="Return to service"
            onPress={() => openSheet('return')}
          />
        )}
        {bookings.length > 0 && (
          <ActionTile
            icon="swap-horizontal"
            label="Move bookings"
            onPress={() => navigation.navigate('ReplaceResource', { aircraftId })}
          />
        )}
        <ActionTile
          icon="calendar-remove-outline"
          label="Block time"
          onPress={() => navigation.navigate('Availability', { aircraftId })}
        />
        {isAdmin(member) && (
          <ActionTile requiresConnection icon="counter" label="Reset a meter" onPress={() => openSheet('meter')} />
        )}
      </Row>
      <InspectionSection aircraft={aircraft} bookings={bookings} />
      <SquawkSection aircraftId={aircraftId} canReport />
      <Section title="Next bookings">
        {bookings.length > 0 ? (
          <BookingList bookings={bookings.slice(0, NEXT_BOOKING_COUNT)} />
        ) : (
          <Card>
            <Hint>Nothing is booked.</Hint>
          </Card>
        )}
      </Section>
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
      {isOpen('meter') && <ResetMeterSheet aircraft={aircraft} onClose={closeSheet} />}
      {isOpen('return') && (
        <ConfirmSheet
          title={`Return ${aircraft.registration} to service?`}
          message="It can be booked and checked out again at once."
          confirmLabel="Return to service"
          request={returnToService}
          input={{ aircraftId }}
          successMessage="Back in service"
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
