import { useSubscription } from '../../hooks/useSubscription';
import { getBookingQuery } from '../../lib/api/bookings';
import { BookingSheet } from '../dispatch/BookingSheet';
import { CheckInSheet } from '../dispatch/CheckInSheet';
import { CheckOutSheet } from '../dispatch/CheckOutSheet';
import { CorrectionSheet } from '../dispatch/CorrectionSheet';
import { DeclineSheet } from '../dispatch/DeclineSheet';
import { ExtendSheet } from '../dispatch/ExtendSheet';
import { ReassignSheet } from '../dispatch/ReassignSheet';
import { SimpleActionSheet } from '../dispatch/SimpleActionSheet';
import { CancelSheet } from './CancelSheet';

const SHEET_BY_ACTION = {
  view: BookingSheet,
  cancel: CancelSheet,
  decline: DeclineSheet,
  checkOut: CheckOutSheet,
  checkIn: CheckInSheet,
  correctReadings: CorrectionSheet,
  extend: ExtendSheet,
  reassign: ReassignSheet,
  addInstructor: ReassignSheet,
  approve: SimpleActionSheet,
  undoCheckOut: SimpleActionSheet,
  markNoShow: SimpleActionSheet,
  waiveLateCancel: SimpleActionSheet,
};

/** Shows the sheet for the action from useBookingAction, with the booking kept live. */
export function BookingActionSheet({ action, booking, onAction, onClose }) {
  const liveBooking = useSubscription({ booking: booking ? getBookingQuery(booking.id) : null }).data?.booking;
  const ActionSheet = SHEET_BY_ACTION[action];
  return ActionSheet ? (
    <ActionSheet
      key={`${action}:${booking.id}`}
      action={action}
      booking={liveBooking ?? booking}
      onAction={onAction}
      onClose={onClose}
    />
  ) : null;
}
