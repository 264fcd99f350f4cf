import {
  formatDate,
  getLocalDate,
  isCompletedLesson,
  isHoldingSlots,
  isStaff,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { SquawkSection } from '../../components/aircraft/SquawkSection';
import { BillingSection } from '../../components/billing/BillingSection';
import { AircraftProblemNotice } from '../../components/booking/AircraftProblemNotice';
import { BookingActionTiles } from '../../components/booking/BookingActionTiles';
import { BookingFacts } from '../../components/booking/BookingFacts';
import { BookingHero } from '../../components/booking/BookingHero';
import { BookingHistory } from '../../components/booking/BookingHistory';
import { DepartureRecord } from '../../components/booking/DepartureRecord';
import { DueBackHero } from '../../components/booking/DueBackHero';
import { FlightKey } from '../../components/booking/FlightKey';
import { FlightRecord } from '../../components/booking/FlightRecord';
import { OpenFlightTiles } from '../../components/booking/OpenFlightTiles';
import { OverdueInspectionNotice } from '../../components/booking/OverdueInspectionNotice';
import { PrimaryActionButton } from '../../components/booking/PrimaryActionButton';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { LessonNotesSection } from '../../components/instruction/LessonNotesSection';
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

  const isParticipant = booking.participantIds.includes(member.id);
  const isOut = booking.status === 'checked_out';
  const handleAction = (action) => startAction(action, booking);
  return (
    <Screen
      title="Booking"
      subscription={subscription}
      footer={primaryAction && <PrimaryActionButton action={primaryAction} booking={booking} onAction={startAction} />}
    >
      {isOut ? (
        <DueBackHero booking={booking} />
      ) : (
        <BookingHero booking={booking} caption={formatDate(getLocalDate(booking.startAt, timeZone), 'EEEE, MMM d')} />
      )}
      <AircraftProblemNotice booking={booking} />
      {isOut && <OverdueInspectionNotice aircraftId={booking.aircraftId} tachOut={booking.tachOut} />}
      {isOut && isParticipant && <FlightKey booking={booking} />}
      <BookingActionTiles booking={booking} onAction={handleAction}>
        {isOut && isParticipant && <OpenFlightTiles booking={booking} />}
      </BookingActionTiles>
      {isOut && <DepartureRecord booking={booking} onAction={handleAction} />}
      {SCHEDULED_STATUSES.includes(booking.status) && isParticipant && <ReminderPrompt />}
      {isCompletedLesson(booking) && <LessonNotesSection booking={booking} />}
      <BookingFacts booking={booking} />
      {booking.status === 'completed' && <FlightRecord booking={booking} />}
      {isStaff(member) && booking.billingSyncState !== 'none' && <BillingSection booking={booking} />}
      {isHoldingSlots(booking) && <SquawkSection aircraftId={booking.aircraftId} canReport />}
      <BookingHistory booking={booking} />
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}
