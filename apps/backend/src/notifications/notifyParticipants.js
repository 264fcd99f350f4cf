import { isClosureCancellation, SCHEDULED_STATUSES } from '@ramplight/domain';
import { compact, sortBy, uniq, zipWith } from 'es-toolkit';
import { findRecords, findRecordsById, omitTransaction } from '../firestore/records.js';
import { commitRequest, runStep } from '../requests/receipts.js';
import { buildBookingChangeText } from '../text/bookingChangeText.js';
import { writeNotification } from './writeNotification.js';

// A change is { booking, event }: the booking after the event.

const SILENT_EVENT_KINDS = [
  'checked_out',
  'out_readings_corrected',
  'debriefing_shortened',
  'checked_in',
  'billing_retried',
  'billing_queued',
  'billing_settled',
];

function listRecipientIds({ booking, event }) {
  const memberIds = compact([...booking.participantIds, event.details?.from?.instructorId]);
  const isPastBriefing =
    event.kind === 'briefing_shortened' &&
    (!SCHEDULED_STATUSES.includes(booking.status) || booking.startAt <= booking.updatedAt);
  return SILENT_EVENT_KINDS.includes(event.kind) || isPastBriefing ? [] : uniq(memberIds);
}

/** Returns the members whom `changes` concern, except the one who made them. */
export function listNotifiedMemberIds({ member }, changes) {
  return uniq(changes.flatMap(listRecipientIds)).filter((memberId) => memberId !== member.id);
}

async function readNames(context, changes) {
  const placements = changes.flatMap(({ booking, event }) => [booking, event.details?.from]);
  const lessonChanges = changes.filter((change) => listRecipientIds(change).length > 1);
  const [aircraftById, instructorsById, pilotsById] = await Promise.all([
    findRecordsById(
      context,
      'aircraft',
      placements.map((placement) => placement?.aircraftId),
    ),
    findRecordsById(
      context,
      'instructors',
      changes.map(({ booking }) => booking.instructorId),
    ),
    findRecordsById(
      context,
      'memberProfiles',
      lessonChanges.map(({ booking }) => booking.memberId),
    ),
  ]);
  return { aircraftById, instructorsById, pilotsById, timeZone: context.organization.timezone };
}

function getTarget(memberId, changes) {
  const [{ booking }] = changes;
  if (isClosureCancellation(changes[0]) && booking.memberId === memberId) {
    return { type: 'rebook', bookingId: booking.id };
  }
  const isOneOwnBooking = changes.length === 1 && booking.participantIds.includes(memberId);
  return isOneOwnBooking ? { type: 'booking', bookingId: booking.id } : { type: 'schedule' };
}

/** Writes one notification for each of `memberIds` that `changes` concern. The changes are those of one request. */
export async function notifyParticipants(
  transactionContext,
  changes,
  memberIds = listNotifiedMemberIds(transactionContext, changes),
) {
  if (memberIds.length === 0) {
    return;
  }
  const names = await readNames(omitTransaction(transactionContext), changes);
  const sortedChanges = sortBy(changes, [({ booking }) => booking.startAt]);
  for (const memberId of memberIds) {
    const ownChanges = sortedChanges.filter((change) => listRecipientIds(change).includes(memberId));
    if (ownChanges.length > 0) {
      writeNotification(transactionContext, {
        memberId,
        category: 'bookingChange',
        ...buildBookingChangeText(memberId, ownChanges, names),
        target: getTarget(memberId, ownChanges),
      });
    }
  }
}

/** Reads the changes that the request has committed to those of `bookingIds` that it did change. */
export async function readRequestChanges(context, bookingIds) {
  const [bookings, events] = await Promise.all([
    findRecords(
      omitTransaction(context),
      bookingIds.map((id) => ['bookings', id]),
    ),
    findRecords(
      omitTransaction(context),
      bookingIds.map((id) => [`bookings/${id}/events`, context.requestId]),
    ),
  ]);
  return zipWith(bookings, events, (booking, event) => ({ booking, event })).filter(({ event }) => event);
}

/** The last step of a request that changed `bookingIds` with `isBulk`. */
export function notifyAfterBulkChange(context, bookingIds) {
  return runStep(context, 'notify', (stepContext) =>
    commitRequest(stepContext, async (transactionContext) => {
      await notifyParticipants(transactionContext, await readRequestChanges(context, bookingIds));
      return {};
    }),
  );
}
