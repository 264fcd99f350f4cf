import {
  ADMIN_ROLES,
  aircraftFormSchema,
  assertDecreasesConfirmed,
  getRegistrationKey,
  listMeterDecreases,
  mergeEdit,
  METERS,
  updateAircraftSchema,
} from '@ramplight/domain';
import { isEqual, pick } from 'es-toolkit';
import {
  assertBookingsReviewed,
  queueOperatorCancellation,
  readUpcomingBookings,
} from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { readRecord } from '../firestore/records.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';
import { writeAircraftChange } from './writeAircraftChange.js';

export const inputSchema = updateAircraftSchema;
export const allowedRoles = ADMIN_ROLES;

/** Returns the fields that follow from typing the readings of `values` over those of `aircraft`. */
function buildMeterFields(aircraft, values, input) {
  const decreases = listMeterDecreases(aircraft, values);
  assertDecreasesConfirmed(decreases, input);
  const isUnresolved = ({ meter, previousReading }) =>
    values[meter] === aircraft[meter] || values[meter] < previousReading;
  return {
    // A reading typed here no longer comes from a flight, so correcting that flight must not replace it.
    hobbsBookingId: values.hobbs === aircraft.hobbs ? aircraft.hobbsBookingId : null,
    tachBookingId: values.tach === aircraft.tach ? aircraft.tachBookingId : null,
    meterDecreases: [...aircraft.meterDecreases.filter(isUnresolved), ...decreases],
  };
}

function buildMeterEvent(before, after) {
  const [from, to] = [before, after].map((aircraft) => pick(aircraft, METERS));
  return isEqual(from, to) ? null : { kind: 'meters_edited', details: { from, to } };
}

export function updateAircraft(context, input) {
  const { aircraftId, changes, openedValues, affectedBookings } = input;
  return commitWithCancellations(context, async (transactionContext) => {
    const before = await readRecord(transactionContext, 'aircraft', aircraftId);
    const values = { ...before, ...mergeEdit({ ...changes, openedValues }, before, aircraftFormSchema.partial()) };
    const after = {
      ...values,
      ...buildMeterFields(before, values, input),
      registrationKey: getRegistrationKey(values.registration),
    };
    await assertUniqueRegistration(transactionContext, after);
    const hasStatusChanged = after.status !== before.status;
    if (hasStatusChanged && after.status === 'available') {
      await assertNoGroundingSquawk(transactionContext, aircraftId);
    }
    const isRetiring = hasStatusChanged && after.status === 'retired';
    if (isRetiring) {
      const bookings = await readUpcomingBookings(transactionContext, { aircraftId });
      assertBookingsReviewed(bookings, affectedBookings.bookingIds);
      queueOperatorCancellation(transactionContext, affectedBookings.shouldCancel ? bookings : [], {
        reason: 'maintenance',
      });
    }
    await writeAircraftChange(transactionContext, {
      before,
      after,
      event: buildMeterEvent(before, after),
      areBookingsCancelled: isRetiring && affectedBookings.shouldCancel,
    });
    return { aircraftId };
  });
}
