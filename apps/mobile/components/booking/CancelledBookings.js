import { useState } from 'react';
import { Section } from '../ui';
import { BookingList } from './BookingList';

/** The cancelled bookings of `viewerId` whose time is still ahead, behind one button. */
export function CancelledBookings({ bookings, viewerId }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (bookings.length === 0) {
    return null;
  }
  return (
    <Section
      title={`Cancelled (${bookings.length})`}
      action={{
        label: isExpanded ? 'Hide' : 'Show',
        accessibilityLabel: `${isExpanded ? 'Hide' : 'Show'} cancelled bookings`,
        onPress: () => setIsExpanded(!isExpanded),
      }}
    >
      {isExpanded && <BookingList bookings={bookings} viewerId={viewerId} />}
    </Section>
  );
}
