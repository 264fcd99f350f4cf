import { buildCancellation, getInitialStatus, listLocalDates } from '@ramplight/domain';
import { createRecord, setRecord } from '../firestore/records.js';
import { notifyParticipants } from '../notifications/notifyParticipants.js';
import { writeFreeBusyChanges } from './freeBusy.js';
import { writeSlotChanges } from './slots.js';

export function buildNewBooking(context, { id, memberId, aircraftId, instructorId, startAt, endAt, seriesId = null }) {
  return {
    id,
    orgId: context.organization.id,
    memberId,
    aircraftId,
    instructorId,
    startAt,
    endAt,
    seriesId,
    status: getInitialStatus(context),
    isPilotInstructor: false,
    cancelReason: null,
    lateCancel: false,
    lateCancelWaived: false,
    hobbsOut: null,
    hobbsIn: null,
    tachOut: null,
    tachIn: null,
    fuelGal: null,
    instructorTime: null,
    dayLandingCount: 0,
    nightLandingCount: 0,
    completedAt: null,
    billingSyncState: 'none',
    createdBy: context.member.id,
    revision: 0,
  };
}

/**
 * Writes a booking together with its event, slots, free/busy entries and notifications. `before` is null for a new
 * booking. `event` is { kind, note, details }.
 */
export function writeBookingChange(scope, { before, after, event }) {
  const booking = {
    ...after,
    participantIds: [after.memberId, after.instructorId].filter(Boolean),
    localDates: listLocalDates(after, scope.organization.timezone),
    revision: after.revision + 1,
    lastEventKind: event.kind,
    updatedAt: scope.now,
  };
  const writeRecord = before ? setRecord : createRecord;
  writeRecord(scope, 'bookings', booking);
  createRecord(scope, `bookings/${booking.id}/events`, {
    id: scope.requestId,
    orgId: scope.organization.id,
    bookingId: booking.id,
    actorId: scope.member.id,
    at: scope.now,
    revision: booking.revision,
    kind: event.kind,
    note: event.note ?? null,
    details: event.details ?? {},
  });
  writeSlotChanges(scope, { before, after: booking });
  writeFreeBusyChanges(scope, { before, after: booking });
  notifyParticipants(scope, { before, after: booking, event });
}

export function writeCancellation(scope, booking, { reason, note = null, shouldWaive }) {
  const cancellation = buildCancellation(booking, { reason, shouldWaive }, scope);
  const details = { reason, isLate: cancellation.lateCancel, isWaived: cancellation.lateCancelWaived };
  writeBookingChange(scope, {
    before: booking,
    after: { ...booking, ...cancellation },
    event: { kind: 'cancelled', note, details },
  });
}
