import { DomainError, getBriefing, isInstructor, isSamePlacement, PLACEMENT_FIELDS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { deleteRecord } from '../firestore/records.js';
import { readFulfilledStandbyIds } from '../standby/readFulfilledStandbyIds.js';
import { readValidBookingFacts } from './bookingChecks.js';
import { commitSlotChange } from './slots.js';
import { writeBookingChange } from './writeBookingChange.js';

/** Checks and writes a booking with new times or resources. `change` is that of writeBookingChange. */
async function placeBooking(transactionContext, change) {
  const { before, after } = change;
  const [facts, standbyIds] = await Promise.all([
    readValidBookingFacts(transactionContext, after, before),
    readFulfilledStandbyIds(transactionContext, after),
  ]);
  standbyIds.forEach((id) => deleteRecord(transactionContext, 'standbyRequests', id));
  await writeBookingChange(transactionContext, {
    ...change,
    after: { ...after, ...getBriefing(after, facts, transactionContext), isPilotInstructor: isInstructor(facts.pilot) },
  });
}

export function insertBooking(context, booking) {
  const event = { kind: booking.status === 'requested' ? 'requested' : 'created' };
  return commitSlotChange(context, async (transactionContext) => {
    await placeBooking(transactionContext, { before: null, after: booking, event });
    return { bookingId: booking.id };
  });
}

/** Returns the booking with the resources of `input`. An omitted resource stays, and null removes it. */
export function applyResources(booking, { aircraftId = booking.aircraftId, instructorId = booking.instructorId }) {
  return { ...booking, aircraftId, instructorId };
}

/** Moves a stored booking. Its event records `details` and the values before and after. */
export function moveBooking(transactionContext, { before, after, kind, note, details, isReleasedTimeClosed }) {
  if (isSamePlacement(after, before)) {
    throw new DomainError('nothing_to_move', 'Times and resources are unchanged', { bookingId: before.id });
  }
  return placeBooking(transactionContext, {
    before,
    after: { ...after, keptResourceIds: [] },
    event: {
      kind,
      note,
      details: { from: pick(before, PLACEMENT_FIELDS), to: pick(after, PLACEMENT_FIELDS), isLate: false, ...details },
    },
    isReleasedTimeClosed,
  });
}
