import { canFly, hasOverlap, SCHEDULED_STATUSES } from '@ramplight/domain';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { omitTransaction } from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildReopeningText } from '../text/notificationText.js';
import { readClosureCandidates, readOpenClosures } from './closures.js';

function isAffectedBy(booking, closure, aircraftById) {
  if (booking.status === 'cancelled') {
    return booking.cancelReason === closure.closureReason && booking.isReleasedTimeClosed;
  }
  return booking.isChangedByClosure && !canFly(aircraftById.get(booking.aircraftId));
}

/** Unlike isBlockedBy, it treats a converted lesson as the flight that it was. */
function isStillClosedBy(booking, closure) {
  return hasOverlap(booking, closure) && (closure.resourceId === 'all_flights' || !booking.instructorId);
}

/**
 * Tells each pilot whose flight `closure` cancelled or converted that its time is open, unless that has passed or stays
 * closed. `remainder` is the part of `closure` that is kept and has not ended, if any.
 */
export async function notifyPilotsOfReopening(transactionContext, closure, remainder = null) {
  const context = omitTransaction(transactionContext);
  const { member, now, organization } = context;
  const [{ bookings, aircraftById }, openClosures] = await Promise.all([
    readClosureCandidates(context, closure, ['cancelled', ...SCHEDULED_STATUSES]),
    readOpenClosures(context),
  ]);
  const otherClosures = compact([remainder, ...openClosures.filter(({ id }) => id !== closure.id)]);
  const reopenedBookings = bookings.filter(
    (booking) =>
      booking.memberId !== member.id &&
      booking.endAt > now &&
      hasOverlap(booking, closure) &&
      isAffectedBy(booking, closure, aircraftById) &&
      !otherClosures.some((other) => isStillClosedBy(booking, other)),
  );

  for (const booking of uniqBy(sortBy(reopenedBookings, ['startAt']), ({ memberId }) => memberId)) {
    writeNotification(transactionContext, {
      memberId: booking.memberId,
      category: 'bookingChange',
      ...buildReopeningText(booking, organization.timezone),
      target: { type: booking.status === 'cancelled' ? 'rebook' : 'booking', bookingId: booking.id },
    });
  }
}
