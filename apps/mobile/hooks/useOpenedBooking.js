import { findActionViolation } from '@ramplight/domain';
import { useState } from 'react';
import { getBookingQuery } from '../lib/api/bookings';
import { listBookingDifferences } from '../lib/text/bookingText';
import { describeError } from '../lib/text/errorMessages';
import { useRuleContext, useSession } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Holds a booking at the revision with which a form opened, so that the server refuses the form's request after a
 * change. Returns that `booking`, and the `change` that SubmitControls shows, which is null while there is none.
 */
export function useOpenedBooking(action, initialBooking, onReload) {
  const session = useSession();
  const ruleContext = useRuleContext();
  const [firstBooking] = useState(initialBooking);
  const [booking, setBooking] = useState(initialBooking);
  const liveBooking = useSubscription({ booking: booking && getBookingQuery(booking.id) }).data?.booking;

  if (!liveBooking || liveBooking.revision <= firstBooking.revision) {
    return { booking, change: null };
  }

  function reloadBooking() {
    onReload?.(booking, liveBooking);
    setBooking(liveBooking);
  }

  const isImpossible = findActionViolation(action, liveBooking, ruleContext) === 'invalid_transition';
  const error = {
    code: isImpossible && liveBooking.status !== firstBooking.status ? 'invalid_transition' : 'booking_changed',
    details: liveBooking,
  };
  return {
    booking,
    change: {
      title: describeError(error).title,
      lines: listBookingDifferences(firstBooking, liveBooking, session),
      disabledReason: isImpossible ? 'No longer possible' : null,
      shownRevision: booking.revision,
      reload: isImpossible || liveBooking.revision === booking.revision ? null : reloadBooking,
    },
  };
}
