import { useLiveBooking } from '../../hooks/useLiveBooking';
import { PendingContent, Sheet } from '../ui';

/**
 * Renders the sheet `children(booking, liveBooking)`. A summary is replaced by the whole booking first, under a sheet
 * that shows that it is loading.
 */
export function LoadedBooking({ booking, onClose, children }) {
  const subscription = useLiveBooking(booking);
  if (!subscription.data) {
    return (
      <Sheet title="Booking" onClose={onClose}>
        <PendingContent source={subscription} shape="rows" isCompact />
      </Sheet>
    );
  }
  return children(booking.isSummary ? subscription.data : booking, subscription.data);
}
