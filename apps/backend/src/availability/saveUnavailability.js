import {
  buildWeeklyRule,
  DomainError,
  getDayInterval,
  getUnavailabilityFormValues,
  hasOccurrence,
  INSTRUCTOR_AND_STAFF_ROLES,
  isBlockedBy,
  isStaff,
  mergeEdit,
  UNAVAILABILITY_DEFAULTS,
} from '@ramplight/domain';
import { saveUnavailabilitySchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { notifyBookedMembers, notifyStaffOfMaintenance } from '../aircraft/serviceNotifications.js';
import {
  assertBookingsReviewed,
  queueOperatorCancellation,
  readUpcomingBookings,
} from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { readRecord, saveRecord } from '../firestore/records.js';
import { assertCanManageUnavailability } from './assertCanManageUnavailability.js';

export const inputSchema = saveUnavailabilitySchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;
export const allowsMaintainers = true;

/** Returns an instant after which no occurrence remains. Queries use it to skip finished unavailabilities. */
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

function buildUnavailability({ organization, requestId }, input, existingUnavailability) {
  const { memberId, aircraftId, startAt, endAt, recurrence } = input;
  return {
    ...UNAVAILABILITY_DEFAULTS,
    id: existingUnavailability?.id ?? requestId,
    resourceId: memberId ?? aircraftId,
    memberId,
    aircraftId,
    // Every member can read an unavailability, so an instructor's unavailability carries no text.
    label: aircraftId ? input.label : null,
    startAt,
    endAt,
    rrule: recurrence ? buildWeeklyRule(recurrence, organization.timezone) : null,
    skippedDates: existingUnavailability?.skippedDates ?? [],
    lastEndAt: getLastEndAt(input, organization.timezone),
  };
}

/** Queues the cancellation of `conflicts`. Fails unless `shouldCancel` is set, all are reviewed and none is checked out. */
function cancelConflicts(
  transactionContext,
  conflicts,
  { aircraftId, affectedBookings: { bookingIds, shouldCancel } },
) {
  const canCancelAll = shouldCancel && conflicts.every(({ status }) => status !== 'checked_out');
  assertBookingsReviewed(conflicts, canCancelAll ? bookingIds : []);
  queueOperatorCancellation(transactionContext, conflicts, { reason: aircraftId ? 'maintenance' : 'schedule_change' });
}

/** A maintainer sees only the times of the bookings, and leaves them to staff. */
async function notifyOfConflicts(transactionContext, conflicts, { aircraft, bookingIds }) {
  assertBookingsReviewed(
    conflicts.map((booking) => pick(booking, ['id', 'startAt', 'endAt'])),
    bookingIds,
  );
  await notifyStaffOfMaintenance(transactionContext, aircraft, conflicts);
  notifyBookedMembers(transactionContext, {
    aircraft,
    serviceState: 'blocked',
    bookings: conflicts.filter(({ status }) => status !== 'checked_out'),
  });
}

/** Adds or edits an unavailability. */
export function saveUnavailability(context, input) {
  assertCanManageUnavailability(context.member, input);
  return commitWithCancellations(context, async (transactionContext) => {
    const [aircraft, existingUnavailability, upcomingBookings] = await Promise.all([
      readRecord(transactionContext, 'aircraft', input.aircraftId),
      readRecord(transactionContext, 'unavailabilities', input.unavailabilityId),
      readUpcomingBookings(transactionContext, input),
      readRecord(transactionContext, 'instructors', input.memberId),
    ]);
    if (existingUnavailability) {
      assertCanManageUnavailability(transactionContext.member, existingUnavailability);
    }

    const storedValues = existingUnavailability
      ? getUnavailabilityFormValues(existingUnavailability, context.organization.timezone)
      : {};
    const values = mergeEdit(input, storedValues, inputSchema);
    const unavailability = buildUnavailability(transactionContext, values, existingUnavailability);
    if (!hasOccurrence(values, context)) {
      throw new DomainError('no_occurrence', 'recurrence has no occurrence from now on', values.recurrence);
    }
    // An instructor who falls ill finishes the lesson that is out.
    const conflicts = upcomingBookings
      .filter(({ status }) => aircraft || status !== 'checked_out')
      .filter((booking) => isBlockedBy(booking, unavailability, transactionContext.organization.timezone));
    const isMaintainerBlock = Boolean(aircraft) && !isStaff(context.member);
    if (isMaintainerBlock) {
      await notifyOfConflicts(transactionContext, conflicts, {
        aircraft,
        bookingIds: input.affectedBookings.bookingIds,
      });
    } else {
      cancelConflicts(transactionContext, conflicts, input);
    }
    const hasKeptBookings = isMaintainerBlock && conflicts.length > 0;
    saveRecord(transactionContext, 'unavailabilities', { ...unavailability, hasKeptBookings }, existingUnavailability);
    return { unavailabilityId: unavailability.id };
  });
}
