import { sumBy } from 'es-toolkit';
import { isSimulator } from '../aircraft/classes.js';
import { getBookedHours } from '../aircraft/meters.js';
import { getPurpose } from '../booking/purpose.js';
import { findBookingViolation } from '../booking/violations.js';
import { listLocalDates } from '../time/slots.js';
import { reserveReplacements } from './replacements.js';

export const CLOSURE_REASON_LABELS = { weather: 'Weather', airport_closed: 'Airport closed', other: 'Other' };

// A closure decision is { choice, aircraftId }. `choice` is cancel, keep, simulator or ground, and `aircraftId` names the simulator.

export function isConversion({ choice }) {
  return choice === 'simulator' || choice === 'ground';
}

/** Returns the conversions that `search.booking` allows, simulators first. */
export function listConversions(search, context) {
  if (!search.booking.instructorId) {
    return [];
  }
  const { booking, busyIndex, recordLookup } = search;
  const simulatorIds = [...recordLookup.aircraftById.values()].filter(isSimulator).map(({ id }) => id);
  return [...simulatorIds, null]
    .filter(
      (aircraftId) =>
        !findBookingViolation({ ...booking, aircraftId }, { storedBooking: booking, busyIndex, recordLookup }, context),
    )
    .map((aircraftId) => ({ choice: aircraftId ? 'simulator' : 'ground', aircraftId }));
}

/** Returns a busy index in which each entry of a closure plan also occupies its simulator. */
export function reserveSimulators(busyIndex, plan) {
  return reserveReplacements(
    busyIndex,
    plan.map(({ booking, aircraftId }) => ({ booking, replacementId: aircraftId })),
  );
}

/**
 * Returns { booking, choice, aircraftId } for each booking that a closure affects. `decisionsById` are those that staff
 * made, and apply while they are possible. Any other lesson gets a free simulator or else the ground. A checkride, a discovery flight or a trip cannot be
 * had there, and is cancelled.
 */
export function planClosure({ bookings, busyIndex, recordLookup, decisionsById = {} }, context) {
  function findDecision(booking) {
    const decision = decisionsById[booking.id];
    const isOffered = ({ aircraftId }) => aircraftId === decision.aircraftId;
    const isStale =
      decision &&
      isConversion(decision) &&
      !listConversions({ booking, busyIndex, recordLookup }, context).some(isOffered);
    return isStale ? undefined : decision;
  }
  const plan = bookings.map((booking) => ({ booking, choice: 'cancel', aircraftId: null, ...findDecision(booking) }));
  const isProposable = ({ booking }) =>
    !findDecision(booking) &&
    getPurpose(booking) === 'lesson' &&
    listLocalDates(booking, recordLookup.timeZone).length === 1;

  for (const entry of plan.filter(isProposable)) {
    const [conversion] = listConversions(
      { booking: entry.booking, busyIndex: reserveSimulators(busyIndex, plan), recordLookup },
      context,
    );
    Object.assign(entry, conversion);
  }
  return plan;
}

/** Returns the booked hours of the lessons that a closure plan does not cancel. */
export function getKeptLessonHours(plan) {
  return sumBy(
    plan.filter(({ booking, choice }) => booking.instructorId && choice !== 'cancel'),
    ({ booking }) => getBookedHours(booking),
  );
}
