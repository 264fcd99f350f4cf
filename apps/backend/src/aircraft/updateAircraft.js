import {
  ADMIN_ROLES,
  assertDecreasesConfirmed,
  describeTypeChange,
  DomainError,
  getLandingClass,
  getRegistrationKey,
  isSameAircraftType,
  isSimulator,
  listMeterDecreases,
  mergeEdit,
  METERS,
} from '@ramplight/domain';
import { aircraftFormSchema, updateAircraftSchema } from '@ramplight/domain/schemas';
import { isEqual, pick } from 'es-toolkit';
import {
  assertBookingsReviewed,
  queueOperatorCancellation,
  readUpcomingBookings,
} from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { readCollection, readRecord, updateRecord } from '../firestore/records.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';
import { assertFleetTypes } from './assertFleetTypes.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';
import { readTypeReferences, writeTypeRename } from './renameAircraftType.js';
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

/** Returns what renaming the whole type changes, or null when the edit is not a rename. */
async function readTypeRename(transactionContext, { before, after }, { includesSiblings }) {
  if (isSameAircraftType(before.type, after.type)) {
    return null;
  }
  const fleet = await readCollection(transactionContext, 'aircraft');
  const { isRename, siblings } = describeTypeChange({ aircraft: before, fleet, newType: after.type, includesSiblings });
  return isRename ? { siblings, references: await readTypeReferences(transactionContext) } : null;
}

/** A simulator's session has no tach reading to check in against. */
function assertClassCanChange(before, after) {
  if (before.openBookingId && isSimulator(before) && !isSimulator(after)) {
    throw new DomainError('aircraft_checked_out', 'A simulator cannot change class during a check-out', {
      aircraftId: before.id,
    });
  }
}

export function updateAircraft(context, input) {
  const { aircraftId, changes, openedValues, affectedBookings } = input;
  return commitWithCancellations(context, async (transactionContext) => {
    const before = await readRecord(transactionContext, 'aircraft', aircraftId);
    const values = { ...before, ...mergeEdit({ ...changes, openedValues }, before, aircraftFormSchema.partial()) };
    const after = {
      ...values,
      ...buildMeterFields(before, values, input),
      ...getLandingClass(values),
      classCorrectedAt: input.isClassCorrection ? context.now : before.classCorrectedAt,
      registrationKey: getRegistrationKey(values.registration),
    };
    await assertUniqueRegistration(transactionContext, after);
    assertClassCanChange(before, after);
    if (after.type !== before.type || after.aircraftClass !== before.aircraftClass) {
      await assertFleetTypes(transactionContext, [after]);
    }
    const typeRename = await readTypeRename(transactionContext, { before, after }, input);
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
    if (typeRename) {
      typeRename.siblings.forEach(({ id }) => updateRecord(transactionContext, 'aircraft', { id, type: after.type }));
      writeTypeRename(transactionContext, typeRename.references, { oldType: before.type, newType: after.type });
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
