import { formatInterval, OPEN_STATUSES, SCHEDULED_STATUSES } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFlightReadiness } from '../../hooks/useFlightReadiness';
import { useMemberName } from '../../hooks/useMemberName';
import { usePrimaryAction } from '../../hooks/usePrimaryAction';
import { useNow, useSession } from '../../hooks/useSession';
import { listCurrencyAlerts } from '../../lib/currencyAlerts';
import { formatAircraftName, formatPurpose, getStatusAppearance } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { getCheckTitle } from '../../lib/text/eligibilityText';
import { BillingSection } from '../billing/BillingSection';
import { AircraftProblemNotice } from '../booking/AircraftProblemNotice';
import { BookingActionTiles } from '../booking/BookingActionTiles';
import { PrimaryActionButton } from '../booking/PrimaryActionButton';
import { HoldNotice } from '../members/HoldNotice';
import { Card, Icon, ListRow, MenuRow, Notice, Row, Sheet, StatusChip } from '../ui';

/** Shown without a number too, so that the actions above it do not move when `pilotMember` loads. */
function PhoneRow({ pilotMember }) {
  const callPhone = useCallPhone();

  if (pilotMember?.phone) {
    const { phone } = pilotMember;
    return <MenuRow icon="phone-outline" title={`Call ${phone}`} onPress={() => callPhone(phone)} />;
  }
  return (
    <ListRow
      leading={<Icon name="phone-outline" />}
      title={pilotMember ? 'No phone number' : 'Phone'}
      titleColor="onSurfaceVariant"
    />
  );
}

/** What opens on a block of the board: a summary of the booking, with the actions that its state allows. */
export function BookingSheet({ booking, onAction, onClose }) {
  const navigation = useNavigation();
  const { timeZone, aircraftById } = useSession();
  const pilotName = useMemberName(booking.memberId);
  const instructorName = useMemberName(booking.instructorId);
  const primaryAction = usePrimaryAction(booking);
  const { eligibility, pilotMember } = useFlightReadiness(booking);
  const { label, tone } = getStatusAppearance(booking, useNow());

  const alerts = eligibility && OPEN_STATUSES.includes(booking.status) ? listCurrencyAlerts(eligibility) : [];
  const handleAction = (action) => onAction(action, booking);

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet
      title={pilotName ?? 'Booking'}
      subtitle={joinParts(formatAircraftName(booking, aircraftById), formatInterval(booking, timeZone))}
      onClose={onClose}
    >
      <Row>
        <StatusChip label={label} tone={tone} />
        <StatusChip tone="neutral" icon="account-outline" label={instructorName ?? 'Solo'} />
        {booking.isSelfDispatched && <StatusChip tone="neutral" icon="key-variant" label="Self check-out" />}
        {alerts.map(({ tone: alertTone, check }) => (
          <StatusChip key={check.key} tone={alertTone} icon="alert-circle" label={getCheckTitle(check)} />
        ))}
      </Row>
      {(booking.purpose || booking.destination || booking.note) && (
        <Notice tone="neutral" icon="text-box-outline" title={formatPurpose(booking)} detail={booking.note} />
      )}
      {SCHEDULED_STATUSES.includes(booking.status) && <HoldNotice memberId={booking.memberId} />}
      <AircraftProblemNotice booking={booking} />
      <BookingActionTiles booking={booking} onAction={handleAction} />
      {booking.billingSyncState === 'failed' && <BillingSection booking={booking} />}
      <Card isList>
        <MenuRow
          icon="history"
          title="Details and history"
          onPress={() => openScreen('BookingDetail', { bookingId: booking.id })}
        />
        <MenuRow
          icon="shield-check-outline"
          title="Pilot's currency"
          onPress={() => openScreen('MemberCurrency', { memberId: booking.memberId })}
        />
        <PhoneRow pilotMember={pilotMember} />
      </Card>
      {primaryAction && <PrimaryActionButton action={primaryAction} booking={booking} onAction={onAction} />}
    </Sheet>
  );
}
