import { STAFF_ROLES } from '@ramplight/domain';
import { applyReplacementsSchema } from '@ramplight/domain/schemas';
import { applyResources, moveBooking } from '../bookings/placeBooking.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { runBulkSteps } from '../bookings/runBulkSteps.js';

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
  return { results: await runBulkSteps(context, replacements, replaceResource) };
}
