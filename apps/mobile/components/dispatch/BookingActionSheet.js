import { useSubscription } from '../../hooks/useSubscription';
import { getBookingQuery } from '../../lib/api/bookings';
import { CancelSheet } from '../booking/CancelSheet';
import { BookingSheet } from './BookingSheet';
import { CheckInSheet } from './CheckInSheet';
import { CheckOutSheet } from './CheckOutSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { DeclineSheet } from './DeclineSheet';
import { ExtendSheet } from './ExtendSheet';
import { ReassignSheet } from './ReassignSheet';
import { SimpleActionSheet } from './SimpleActionSheet';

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
