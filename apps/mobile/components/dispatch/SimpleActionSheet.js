import { useBookingSummary } from '../../hooks/useBookingSummary';
import { getBookingReference } from '../../lib/api/bookings';
import { approveBooking, markNoShow, undoCheckOut } from '../../lib/api/dispatch';
import { describeApproval } from '../../lib/text/bookingText';
import { ConfirmSheet } from '../ui';
import { WAIVER_CONFIRMATIONS } from './waiverConfirmations';

const CONFIRMATIONS = {
  approve: {
    title: 'Approve this request?',
    message: 'The booking is confirmed and the pilot is told.',
    confirmLabel: 'Approve',
    successMessage: describeApproval,
    request: approveBooking,
  },
  undoCheckOut: {
    title: 'Undo the check-out?',
    message: 'The booking goes back to confirmed at its booked times, and its out readings are cleared.',
    confirmLabel: 'Undo check-out',
    successMessage: 'Check-out undone',
    request: undoCheckOut,
  },
  markNoShow: {
    title: 'Mark as a no-show?',
    message: "The booking ends and its time becomes free. This can't be undone.",
    confirmLabel: 'Mark no-show',
    successMessage: 'Marked as a no-show',
    request: markNoShow,
    isDestructive: true,
  },
  ...WAIVER_CONFIRMATIONS,
};

/** Confirms an action that takes no input. */
export function SimpleActionSheet({ action, booking, change, onClose }) {
  const summary = useBookingSummary(booking);
  return (
    <ConfirmSheet
      subtitle={summary}
      input={getBookingReference(booking)}
      change={change}
      onClose={onClose}
      {...CONFIRMATIONS[action]}
    />
  );
}
