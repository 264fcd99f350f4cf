import { useLiveBooking } from '../../hooks/useLiveBooking';
import { useOpenedBooking } from '../../hooks/useOpenedBooking';
import { CancelSheet } from '../booking/CancelSheet';
import { PendingContent, Sheet } from '../ui';
import { BookingSheet } from './BookingSheet';
import { CheckInSheet } from './CheckInSheet';
import { CheckOutSheet } from './CheckOutSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { DeclineSheet } from './DeclineSheet';
import { ExtendSheet } from './ExtendSheet';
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

function LoadedBookingSheet({ action, booking, ...sheetProps }) {
  const subscription = useLiveBooking(booking);
  if (!subscription.data) {
    return (
      <Sheet title="Booking" onClose={sheetProps.onClose}>
        <PendingContent source={subscription} shape="rows" isCompact />
      </Sheet>
    );
  }
  return action === 'view' ? (
    <BookingSheet booking={subscription.data} {...sheetProps} />
  ) : (
    <OpenedBookingSheet action={action} booking={booking.isSummary ? subscription.data : booking} {...sheetProps} />
  );
}

/** Shows the sheet for the action from useBookingAction. The action `view` only displays the booking. */
export function BookingActionSheet({ action, booking, ...sheetProps }) {
  if (!action) {
    return null;
  }
  return <LoadedBookingSheet key={`${action}:${booking.id}`} action={action} booking={booking} {...sheetProps} />;
}
