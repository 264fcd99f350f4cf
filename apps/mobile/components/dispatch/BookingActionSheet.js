import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { CancelSheet } from '../booking/CancelSheet';
import { BookingSheet } from './BookingSheet';
import { CheckInSheet } from './CheckInSheet';
import { CheckOutSheet } from './CheckOutSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { DeclineSheet } from './DeclineSheet';
import { ExtendSheet } from './ExtendSheet';
import { LoadedBooking } from './LoadedBooking';
import { OutReadingsSheet } from './OutReadingsSheet';
import { ReassignSheet } from './ReassignSheet';
import { SimpleActionSheet } from './SimpleActionSheet';

const SHEET_BY_ACTION = {
  cancel: CancelSheet,
  decline: DeclineSheet,
  checkOut: CheckOutSheet,
  checkIn: CheckInSheet,
  correctReadings: CorrectionSheet,
  correctOutReadings: OutReadingsSheet,
  extend: ExtendSheet,
  reassign: ReassignSheet,
  addInstructor: ReassignSheet,
  approve: SimpleActionSheet,
  undoCheckOut: SimpleActionSheet,
  markNoShow: SimpleActionSheet,
  waiveLateCancel: SimpleActionSheet,
  waiveNoShow: SimpleActionSheet,
};

function OpenedBookingSheet({ action, booking, ...sheetProps }) {
  const opened = useOpenedBooking(action === 'addInstructor' ? 'reassign' : action, booking);
  const ActionSheet = SHEET_BY_ACTION[action];
  return <ActionSheet action={action} {...opened} {...sheetProps} />;
}

/** Shows the sheet for the action from useBookingAction. The action `view` only displays the booking. */
export function BookingActionSheet({ action, booking, ...sheetProps }) {
  if (!action) {
    return null;
  }
  return (
    <LoadedBooking key={`${action}:${booking.id}`} booking={booking} onClose={sheetProps.onClose}>
      {(openedBooking, liveBooking) =>
        action === 'view' ? (
          <BookingSheet booking={liveBooking} {...sheetProps} />
        ) : (
          <OpenedBookingSheet action={action} booking={openedBooking} {...sheetProps} />
        )
      }
    </LoadedBooking>
  );
}
