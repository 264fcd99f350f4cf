import { applyReplacementsSchema, STAFF_ROLES } from '@ramplight/domain';
import { applyResources, moveBooking } from '../bookings/placeBooking.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { notifyAfterBulkChange } from '../notifications/notifyParticipants.js';
import { captureDomainError } from '../requests/captureDomainError.js';
import { runStep } from '../requests/receipts.js';

export const inputSchema = applyReplacementsSchema;
export const allowedRoles = STAFF_ROLES;

/** The replaced aircraft or instructor is about to be unavailable, so the time that this frees is not offered to standby. */
function replaceResource(context, replacement) {
  return runBookingAction(context, 'reassign', replacement, (transactionContext, booking) => {
    const after = applyResources(booking, replacement);
    const reason = after.aircraftId === booking.aircraftId ? 'schedule_change' : 'maintenance';
    return moveBooking(transactionContext, {
      before: booking,
      after,
      kind: 'reassigned',
      details: { reason },
      isReleasedTimeClosed: true,
    });
  });
}

/** Reassigns each booking in its own transaction and reports the result of each. */
export async function applyReplacements(context, { replacements }) {
  const results = [];
  for (const replacement of replacements) {
    const { bookingId } = replacement;
    const step = runStep({ ...context, isBulk: true }, bookingId, (stepContext) =>
      replaceResource(stepContext, replacement),
    );
    results.push({ bookingId, error: await captureDomainError(step) });
  }
  await notifyAfterBulkChange(
    context,
    results.map(({ bookingId }) => bookingId),
  );
  return { results };
}
