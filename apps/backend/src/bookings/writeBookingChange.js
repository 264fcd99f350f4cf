import {
  BOOKING_DEFAULTS,
  BOOKING_DETAIL_FIELDS,
  buildCancellation,
  getInitialStatus,
  listBriefingReductions,
  listLocalDates,
  PLACEMENT_FIELDS,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { createRecord, saveRecord } from '../firestore/records.js';
import { writeStudentRecordChanges } from '../instruction/studentRecords.js';
import { notifyParticipants } from '../notifications/notifyParticipants.js';
import { writeDayDocuments } from './dayDocuments.js';
import { writeSlotChanges } from './slots.js';

export function buildNewBooking(context, draft) {
  return {
    ...BOOKING_DEFAULTS,
    ...pick(draft, ['id', 'memberId', 'seriesId', ...PLACEMENT_FIELDS, ...BOOKING_DETAIL_FIELDS]),
    orgId: context.organization.id,
    status: getInitialStatus(draft, context),
    createdBy: context.member.id,
  };
}

/** Writes everything about one change except its slots and day documents. */
async function writeBooking(transactionContext, { before, after, event, isReleasedTimeClosed = false }) {
  const booking = {
    ...after,
    participantIds: [after.memberId, after.instructorId].filter(Boolean),
    localDates: listLocalDates(after, transactionContext.organization.timezone),
    revision: after.revision + 1,
    lastEventKind: event.kind,
    isInStudentRecord: true,
    isReleasedTimeClosed,
    updatedAt: transactionContext.now,
  };
  saveRecord(transactionContext, 'bookings', booking, before);
  createRecord(transactionContext, `bookings/${booking.id}/events`, {
    id: transactionContext.requestId,
    orgId: transactionContext.organization.id,
    bookingId: booking.id,
    actorId: transactionContext.member.id,
    at: transactionContext.now,
    revision: booking.revision,
    kind: event.kind,
    note: event.note ?? null,
    details: event.details ?? {},
  });
  writeStudentRecordChanges(transactionContext, { before, after: booking });

  if (!transactionContext.isBulk) {
    await notifyParticipants(transactionContext, [{ booking, event }]);
  }
}

/**
 * Writes bookings together with their events, slots, day documents, student records and notifications. A change is
 * { before, after, event }, where `before` is null for a new booking and `event` is { kind, note, details }.
 */
export async function writeBookingChanges(transactionContext, changes) {
  writeSlotChanges(transactionContext, changes);
  writeDayDocuments(transactionContext, changes);
  for (const change of changes) {
    await writeBooking(transactionContext, change);
  }
}

/** Writes one change. `slotHolders` lose the briefing time that it takes. */
export function writeBookingChange(transactionContext, { slotHolders = [], ...change }) {
  const reductions = listBriefingReductions(change.after, slotHolders).map(({ before, after }) => ({
    before,
    after,
    event: { kind: after.briefingMinutes < before.briefingMinutes ? 'briefing_shortened' : 'debriefing_shortened' },
  }));
  return writeBookingChanges(transactionContext, [change, ...reductions]);
}

const OPERATOR_CLOSURE_REASONS = ['weather', 'maintenance'];

/** `closure` is the { resourceId, startAt, endAt, closureReason, isBlocking } of the closure that causes it. */
export function writeCancellation(transactionContext, booking, { reason, note = null, shouldWaive, closure = null }) {
  const cancellation = buildCancellation(booking, { reason, shouldWaive }, transactionContext);
  const details = { reason, isLate: cancellation.lateCancel, isWaived: cancellation.lateCancelWaived, closure };
  return writeBookingChange(transactionContext, {
    before: booking,
    after: { ...booking, ...cancellation },
    event: { kind: 'cancelled', note, details },
    isReleasedTimeClosed:
      (closure !== null || OPERATOR_CLOSURE_REASONS.includes(reason)) &&
      !booking.participantIds.includes(transactionContext.member.id),
  });
}
