import {
  BOOKING_DEFAULTS,
  BOOKING_DETAIL_FIELDS,
  buildCancellation,
  getInitialStatus,
  listBriefingCuts,
  listLocalDates,
  PLACEMENT_FIELDS,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { createRecord, saveRecord } from '../firestore/records.js';
import { writeStudentRecordChanges } from '../instruction/studentRecords.js';
import { notifyParticipants } from '../notifications/notifyParticipants.js';
import { writeFreeBusyChanges } from './freeBusy.js';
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

/** Writes everything about one change except its slots. */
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
  writeFreeBusyChanges(transactionContext, { before, after: booking });
  if (!transactionContext.isBulk) {
    await notifyParticipants(transactionContext, [{ booking, event }]);
  }
}

/**
 * Writes a booking together with its event, slots, free/busy entries, student record and notifications. `before` is
 * null for a new booking. `event` is { kind, note, details }. `slotHolders` lose the briefing time that it takes.
 */
export async function writeBookingChange(transactionContext, { slotHolders = [], ...change }) {
  const cuts = listBriefingCuts(change.after, slotHolders).map(({ before, after }) => ({
    before,
    after,
    event: { kind: after.briefingMinutes < before.briefingMinutes ? 'briefing_shortened' : 'debriefing_shortened' },
  }));
  const changes = [change, ...cuts];
  writeSlotChanges(transactionContext, changes);
  for (const bookingChange of changes) {
    await writeBooking(transactionContext, bookingChange);
  }
}

const OPERATOR_CLOSURE_REASONS = ['weather', 'maintenance'];

/** `closure` is the { resourceId, startAt, endAt } of a closure, which the pilot's search for a new time avoids. */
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
