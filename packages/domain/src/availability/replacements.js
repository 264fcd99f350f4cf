import { isSameAircraftType } from '../aircraft/identity.js';
import { findBlockingInspection } from '../aircraft/inspections.js';
import { checkBookingEligibility } from '../booking/recordLookup.js';
import { isInstructor } from '../roles.js';
import { getFlightDate } from '../time/slots.js';
import { findConflict } from './busyIndex.js';

// `field` is the booking field to replace: 'aircraftId' or 'instructorId'.

function listCandidateIds(booking, field, recordLookup) {
  if (field === 'aircraftId') {
    return [...recordLookup.aircraftById.keys()];
  }
  const instructors = [...recordLookup.profilesById.values()].filter(
    (profile) => profile.active && isInstructor(profile),
  );
  return instructors.map(({ id }) => id).filter((id) => id !== booking.memberId);
}

function isValidReplacement({ booking, field, busyIndex, recordLookup }, replacementId) {
  const draft = { ...booking, [field]: replacementId };
  if (replacementId === booking[field] || findConflict(busyIndex, draft)) {
    return false;
  }
  const flightDate = getFlightDate(booking, recordLookup.timeZone);
  if (field === 'aircraftId' && findBlockingInspection(recordLookup.aircraftById.get(replacementId), flightDate)) {
    return false;
  }
  return checkBookingEligibility(draft, recordLookup).isEligible;
}

/** Returns the ids that can replace `booking[field]`: free at that time, and with the pilot still eligible. */
export function listReplacementIds({ booking, field, busyIndex, recordLookup }) {
  const search = { booking, field, busyIndex, recordLookup };
  return listCandidateIds(booking, field, recordLookup).filter((id) => isValidReplacement(search, id));
}

/** Returns a busy index in which each { booking, replacementId } of `proposals` also occupies its replacement. */
export function reserveReplacements(busyIndex, proposals) {
  const listReservedIntervals = (resourceId) =>
    proposals
      .filter(({ replacementId }) => replacementId && replacementId === resourceId)
      .map(({ booking }) => ({ bookingId: booking.id, startAt: booking.startAt, endAt: booking.endAt }));
  return {
    getIntervals: (resourceId) => [...busyIndex.getIntervals(resourceId), ...listReservedIntervals(resourceId)],
  };
}

/**
 * Returns { booking, replacementId } for each booking, with null where nothing fits. A proposed aircraft has the type
 * of the original. `overrides` maps booking ids to the replacements that staff chose, which proposals then avoid.
 */
export function proposeReplacements({ bookings, field, busyIndex, recordLookup, overrides = {} }) {
  const getAircraftType = (aircraftId) => recordLookup.aircraftById.get(aircraftId).type;
  const proposals = bookings.map((booking) => ({ booking, replacementId: overrides[booking.id] ?? null }));

  for (const proposal of proposals.filter(({ booking }) => !(booking.id in overrides))) {
    const { booking } = proposal;
    const search = { booking, field, busyIndex: reserveReplacements(busyIndex, proposals), recordLookup };
    const equivalentIds = listCandidateIds(booking, field, recordLookup).filter(
      (id) => field === 'instructorId' || isSameAircraftType(getAircraftType(id), getAircraftType(booking.aircraftId)),
    );
    proposal.replacementId = equivalentIds.find((id) => isValidReplacement(search, id)) ?? null;
  }
  return proposals;
}
