import { formatInterval } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { getBookingReference, rescheduleBooking } from '../../lib/api/bookings';
import { reassignBooking } from '../../lib/api/dispatch';
import { formatAircraftName, formatInstructorName } from '../../lib/text/bookingText';
import { Card, ConfirmSheet, Hint, ValueRow } from '../ui';

/** Confirms a block that was dragged to another time or row. `moveErrorTitle` says why it cannot go there. */
export function MoveSheet({ booking, draft, moveErrorTitle, onClose }) {
  const { timeZone, aircraftById } = useSession();
  const summary = useBookingSummary(booking);
  const instructorName = useMemberName(draft.instructorId);
  const input = { ...getBookingReference(booking), ...pick(draft, ['aircraftId', 'instructorId', 'startAt', 'endAt']) };

  return (
    <ConfirmSheet
      title="Move this booking?"
      subtitle={summary}
      confirmLabel="Move booking"
      disabledReason={moveErrorTitle}
      request={draft.startAt === booking.startAt ? reassignBooking : rescheduleBooking}
      input={input}
      successMessage="Booking moved"
      onClose={onClose}
    >
      <Card isList>
        <ValueRow label="Time" value={formatInterval(draft, timeZone)} />
        <ValueRow label="Aircraft" value={formatAircraftName(draft, aircraftById)} />
        <ValueRow label="Instructor" value={formatInstructorName(draft, instructorName)} />
      </Card>
      <Hint isCentered>Everyone on the booking is told.</Hint>
    </ConfirmSheet>
  );
}
