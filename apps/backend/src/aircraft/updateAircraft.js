import {
  ADMIN_ROLES,
  aircraftFormSchema,
  getRegistrationKey,
  mergeEdit,
  updateAircraftSchema,
} from '@ramplight/domain';
import { assertBookingsReviewed, cancelAffectedBookings, readUpcomingBookings } from '../bookings/affectedBookings.js';
import { readRecord, setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';

export const inputSchema = updateAircraftSchema;
export const allowedRoles = ADMIN_ROLES;

export function updateAircraft(context, { aircraftId, changes, openedValues, affectedBookings }) {
  return commitRequest(context, async (transactionContext) => {
    const before = await readRecord(transactionContext, 'aircraft', aircraftId);
    const values = { ...before, ...mergeEdit({ ...changes, openedValues }, before, aircraftFormSchema.partial()) };
    const after = {
      ...values,
      registrationKey: getRegistrationKey(values.registration),
      // A reading typed here no longer comes from a flight, so correcting that flight must not replace it.
      hobbsBookingId: values.hobbs === before.hobbs ? before.hobbsBookingId : null,
      tachBookingId: values.tach === before.tach ? before.tachBookingId : null,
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
