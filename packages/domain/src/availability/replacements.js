import { partition } from 'es-toolkit';
import { isSameAircraftType } from '../aircraft/identity.js';
import { findInspectionBeforeFlight } from '../aircraft/inspectionForecast.js';
import { checkBookingEligibility } from '../booking/recordLookup.js';
import { findBookingViolation } from '../booking/violations.js';
import { indexBusyIntervals, mergeBusyIndexes } from './busyIndex.js';
import { isOutsideWorkingHours, suitsInstructor } from './workingHours.js';

// `field` is the booking field to replace: 'aircraftId' or 'instructorId'.

function listCandidateIds(field, { aircraftById, instructorsById }) {
  return [...(field === 'aircraftId' ? aircraftById : instructorsById).keys()];
}

function isValidReplacement({ booking, field, busyIndex, recordLookup }, replacementId, context) {
  const draft = { ...booking, [field]: replacementId };
  const facts = { storedBooking: booking, busyIndex, recordLookup };
  return replacementId !== booking[field] && !findBookingViolation(draft, facts, context);
}

/**
 * Returns what makes an allowed replacement a poor choice, or null: { inspection } for an aircraft whose inspection the
 * booking would run into, { check } for an instructor who is not current, and { isOffHours } for one who does not
 * work then.
 */
export function findReplacementWarning(search, replacementId, context) {
  const { booking, field, recordLookup } = search;
  if (field === 'instructorId') {
    if (isOutsideWorkingHours(recordLookup.instructorsById.get(replacementId), booking, recordLookup.timeZone)) {
      return { isOffHours: true };
    }
    const { checks } = checkBookingEligibility({ ...booking, instructorId: replacementId }, recordLookup);
    const check = checks.find(({ subject, result }) => subject === 'instructor' && result !== 'passed');
    return check ? { check } : null;
  }
  const inspection = findInspectionBeforeFlight({ ...booking, aircraftId: replacementId }, search, context);
  return inspection ? { inspection } : null;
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
 * Returns { booking, replacementId, warning } for each booking, with null where nothing fits. A proposed aircraft has
 * the type of the original, a proposed instructor works then, and a replacement without a warning comes first. `overrides` maps booking ids to the
 * replacements that staff chose, which proposals then avoid. A checkride gets the first choice.
 */
export function proposeReplacements({ bookings, field, busyIndex, recordLookup, overrides = {} }, context) {
  const getAircraftType = (aircraftId) => recordLookup.aircraftById.get(aircraftId).type;
  const proposals = bookings.map((booking) => ({ booking, replacementId: overrides[booking.id] ?? null }));
  const openProposals = proposals.filter(({ booking }) => !(booking.id in overrides));
  for (const proposal of partition(openProposals, ({ booking }) => booking.purpose === 'checkride').flat()) {
    const { booking } = proposal;
    const search = { booking, field, busyIndex: reserveReplacements(busyIndex, proposals), recordLookup };
    const equivalentIds = listCandidateIds(field, recordLookup).filter((id) =>
      field === 'instructorId'
        ? suitsInstructor(recordLookup.instructorsById.get(id), booking, recordLookup)
        : isSameAircraftType(getAircraftType(id), getAircraftType(booking.aircraftId)),
    );
    const validIds = equivalentIds.filter((id) => isValidReplacement(search, id, context));
    proposal.replacementId = validIds.find((id) => !findReplacementWarning(search, id, context)) ?? validIds[0] ?? null;
  }
  const reservedIndex = reserveReplacements(busyIndex, proposals);
  return proposals.map(({ booking, replacementId }) => ({
    booking,
    replacementId,
    warning:
      replacementId &&
      findReplacementWarning({ booking, field, busyIndex: reservedIndex, recordLookup }, replacementId, context),
  }));
}
