import {
  buildWeeklyRule,
  DomainError,
  getDayInterval,
  INSTRUCTOR_AND_STAFF_ROLES,
  isBlockedBy,
  saveUnavailabilitySchema,
} from '@ramplight/domain';
import { assertBookingsReviewed, cancelAffectedBookings, readUpcomingBookings } from '../bookings/affectedBookings.js';
import { readRecord, readSaveTarget, runTransaction, setRecord } from '../firestore/records.js';
import { assertCanManageBlock } from './assertCanManageBlock.js';

export const inputSchema = saveUnavailabilitySchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Returns an instant after which no occurrence remains. Queries use it to skip finished blocks. */
function getLastEndAt({ startAt, endAt, recurrence }, timeZone) {
  if (!recurrence) {
    return endAt;
  }
  if (!recurrence.untilDate) {
    return Number.MAX_SAFE_INTEGER;
  }
  const untilAt = getDayInterval(recurrence.untilDate, timeZone).endAt;
  if (untilAt <= startAt) {
    throw new DomainError('invalid_time_range', 'untilDate is before startAt', {
      untilDate: recurrence.untilDate,
      startAt,
    });
  }
  return untilAt + (endAt - startAt);
}

function buildUnavailability({ organization, requestId }, input, existingBlock) {
  const { memberId, aircraftId, startAt, endAt, recurrence } = input;
  return {
    id: existingBlock?.id ?? requestId,
    resourceId: memberId ?? aircraftId,
    memberId,
    aircraftId,
    // Every member can read a block, so an instructor's block carries no text.
    label: aircraftId ? input.label : null,
    startAt,
    endAt,
    rrule: recurrence ? buildWeeklyRule(recurrence, organization.timezone) : null,
    skippedDates: existingBlock?.skippedDates ?? [],
    lastEndAt: getLastEndAt(input, organization.timezone),
  };
}

/** Adds or edits a block. It is saved over bookings only by cancelling them, so never over a flight that is out. */
export function saveUnavailability(context, input) {
  assertCanManageBlock(context.member, input);
  return runTransaction(context, async (scope) => {
    const [existingBlock, upcomingBookings] = await Promise.all([
      readSaveTarget(scope, 'unavailabilities', input.unavailabilityId),
      readUpcomingBookings(scope, input),
      readRecord(scope, 'instructors', input.memberId),
      readRecord(scope, 'aircraft', input.aircraftId),
    ]);
    if (existingBlock) {
      assertCanManageBlock(scope.member, existingBlock);
    }

    const block = buildUnavailability(scope, input, existingBlock);
    const conflicts = upcomingBookings.filter((booking) => isBlockedBy(booking, block, scope.organization.timezone));
    const { bookingIds, shouldCancel } = input.affectedBookings;
    const canCancelAll = shouldCancel && conflicts.every(({ status }) => status !== 'checked_out');
    assertBookingsReviewed(conflicts, canCancelAll ? bookingIds : []);

    cancelAffectedBookings(scope, conflicts, { reason: input.aircraftId ? 'maintenance' : 'schedule_change' });
    setRecord(scope, 'unavailabilities', block);
    return { unavailabilityId: block.id };
  });
}
