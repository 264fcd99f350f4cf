import { ADMIN_ROLES, getRegistrationKey, updateAircraftSchema } from '@ramplight/domain';
import { assertBookingsReviewed, cancelAffectedBookings, readUpcomingBookings } from '../bookings/affectedBookings.js';
import { readRecord, runTransaction, setRecord } from '../firestore/records.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';

export const inputSchema = updateAircraftSchema;
export const allowedRoles = ADMIN_ROLES;

export function updateAircraft(context, { aircraftId, changes, affectedBookings }) {
  return runTransaction(context, async (transactionContext) => {
    const before = await readRecord(transactionContext, 'aircraft', aircraftId);
    const after = {
      ...before,
      ...changes,
      registrationKey: getRegistrationKey(changes.registration ?? before.registration),
      // A reading typed here no longer comes from a flight, so correcting that flight must not replace it.
      hobbsBookingId: 'hobbs' in changes ? null : before.hobbsBookingId,
      tachBookingId: 'tach' in changes ? null : before.tachBookingId,
    };
    await assertUniqueRegistration(transactionContext, after);

    const hasStatusChanged = after.status !== before.status;
    if (hasStatusChanged && after.status === 'available') {
      await assertNoGroundingSquawk(transactionContext, aircraftId);
    }
    if (hasStatusChanged && after.status === 'retired') {
      const bookings = await readUpcomingBookings(transactionContext, { aircraftId });
      assertBookingsReviewed(bookings, affectedBookings.bookingIds);
      cancelAffectedBookings(transactionContext, affectedBookings.shouldCancel ? bookings : [], {
        reason: 'maintenance',
      });
    }
    setRecord(transactionContext, 'aircraft', after);
    return { aircraftId };
  });
}
