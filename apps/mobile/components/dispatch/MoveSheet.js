import { formatInterval } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useMemberName } from '../../hooks/useMemberName';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { useSession } from '../../hooks/useSession';
import { getBookingReference, rescheduleBooking } from '../../lib/api/bookings';
import { reassignBooking } from '../../lib/api/dispatch';
import { rebaseDraft } from '../../lib/bookingDrafts';
import { formatAircraftName, formatInstructorName } from '../../lib/text/bookingText';
import { OffHoursNotice } from '../booking/OffHoursNotice';
import { Card, ConfirmSheet, Hint, ValueRow } from '../ui';

/** Confirms a booking that was dragged to another time or row. `moveErrorTitle` says why it cannot go there. */
export function MoveSheet({ booking: draggedBooking, draft: draggedDraft, moveErrorTitle, onClose }) {
  const { booking, change } = useOpenedBooking('reschedule', draggedBooking);
  const draft = rebaseDraft(draggedDraft, draggedBooking, booking);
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
      change={change}
      successMessage="Booking moved"
      onClose={onClose}
    >
      <Card isList>
        <ValueRow label="Time" value={formatInterval(draft, timeZone)} />
        <ValueRow label="Aircraft" value={formatAircraftName(draft, aircraftById)} />
        <ValueRow label="Instructor" value={formatInstructorName(draft, instructorName)} />
      </Card>
      <OffHoursNotice draft={draft} />
      <Hint isCentered>Everyone on the booking is told.</Hint>
    </ConfirmSheet>
  );
}
