import { isSameAircraftType } from '../aircraft/identity.js';
import { findBlockingInspection } from '../aircraft/inspections.js';
import { findBookingViolation } from '../booking/violations.js';
import { getFlightDate } from '../time/slots.js';
import { indexBusyIntervals, mergeBusyIndexes } from './busyIndex.js';

// `field` is the booking field to replace: 'aircraftId' or 'instructorId'.

function listCandidateIds(field, { aircraftById, instructorsById }) {
  return [...(field === 'aircraftId' ? aircraftById : instructorsById).keys()];
}

function isValidReplacement({ booking, field, busyIndex, recordLookup }, replacementId, context) {
  const draft = { ...booking, [field]: replacementId };
  const flightDate = getFlightDate(booking, recordLookup.timeZone);
  if (field === 'aircraftId' && findBlockingInspection(recordLookup.aircraftById.get(replacementId), flightDate)) {
    return false;
  }
  const facts = { storedBooking: booking, busyIndex, recordLookup };
  return replacementId !== booking[field] && !findBookingViolation(draft, facts, context);
}

/** Returns the ids that can replace `search.booking[search.field]` without breaking a booking rule. */
export function listReplacementIds(search, context) {
  return listCandidateIds(search.field, search.recordLookup).filter((id) => isValidReplacement(search, id, context));
}

/** Returns a busy index in which each { booking, replacementId } of `proposals` also occupies its replacement. */
export function reserveReplacements(busyIndex, proposals) {
  const reservedIntervals = proposals
    .filter(({ replacementId }) => replacementId)
    .map(({ booking: { id, startAt, endAt }, replacementId }) => ({
      resourceId: replacementId,
      bookingId: id,
      startAt,
      endAt,
    }));
  return mergeBusyIndexes([busyIndex, indexBusyIntervals(reservedIntervals)]);
}

/**
 * Returns { booking, replacementId } for each booking, with null where nothing fits. A proposed aircraft has the type
 * of the original. `overrides` maps booking ids to the replacements that staff chose, which proposals then avoid.
 */
export function proposeReplacements({ bookings, field, busyIndex, recordLookup, overrides = {} }, context) {
  const getAircraftType = (aircraftId) => recordLookup.aircraftById.get(aircraftId).type;
  const proposals = bookings.map((booking) => ({ booking, replacementId: overrides[booking.id] ?? null }));
  for (const proposal of proposals.filter(({ booking }) => !(booking.id in overrides))) {
    const { booking } = proposal;
    const search = { booking, field, busyIndex: reserveReplacements(busyIndex, proposals), recordLookup };
    const equivalentIds = listCandidateIds(field, recordLookup).filter(
      (id) => field === 'instructorId' || isSameAircraftType(getAircraftType(id), getAircraftType(booking.aircraftId)),
    );
    proposal.replacementId = equivalentIds.find((id) => isValidReplacement(search, id, context)) ?? null;
  }
  return proposals;
}
