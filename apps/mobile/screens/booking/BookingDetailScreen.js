import { formatDate, getLocalDate, isHoldingSlots, isStaff, OPEN_STATUSES } from '@ramplight/domain';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BillingSection } from '../../components/billing/BillingSection';
import { AircraftProblemNotice } from '../../components/booking/AircraftProblemNotice';
import { BookingActionTiles } from '../../components/booking/BookingActionTiles';
import { BookingFacts } from '../../components/booking/BookingFacts';
import { BookingHero } from '../../components/booking/BookingHero';
import { BookingHistory } from '../../components/booking/BookingHistory';
import { FlightRecord } from '../../components/booking/FlightRecord';
import { PrimaryActionButton } from '../../components/booking/PrimaryActionButton';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { ReminderPrompt } from '../../components/notifications/ReminderPrompt';
import { PendingScreen, Screen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useBookingAction } from '../../hooks/useBookingAction';
import { usePrimaryAction } from '../../hooks/usePrimaryAction';
import { useSession } from '../../hooks/useSession';

export function BookingDetailScreen({ route }) {
  const { member, timeZone } = useSession();
  const subscription = useBooking(route.params.bookingId);
  const booking = subscription.data?.booking;
  const { startAction, actionSheetProps } = useBookingAction();
  const primaryAction = usePrimaryAction(booking);

  if (!booking) {
    return <PendingScreen title="Booking" source={subscription} shape="hero" />;
  }
  const isOpen = OPEN_STATUSES.includes(booking.status);
  const handleAction = (action) => startAction(action, booking);
  return (
    <Screen
      title="Booking"
      subscription={subscription}
      footer={primaryAction && <PrimaryActionButton action={primaryAction} onAction={handleAction} />}
    >
      <BookingHero booking={booking} caption={formatDate(getLocalDate(booking.startAt, timeZone), 'EEEE, MMM d')} />
      <AircraftProblemNotice booking={booking} />
      <BookingActionTiles booking={booking} onAction={handleAction} />
      {isOpen && booking.participantIds.includes(member.id) && <ReminderPrompt />}
      <BookingFacts booking={booking} />
      <FlightRecord booking={booking} />
      {isStaff(member) && booking.billingSyncState !== 'none' && <BillingSection booking={booking} />}
      {isHoldingSlots(booking) && <SquawkSection aircraftId={booking.aircraftId} canReport />}
      <BookingHistory booking={booking} />
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}
